import type { notificationEndpoints } from '@pora/core/api';
import type { Routes } from '../http/handlers.ts';
import { countBadges } from './badges.ts';
import { registerDevice, unregisterDevice } from './devices.ts';
import { listNotices, markNoticesRead } from './inbox.ts';

export const notificationRoutes: Routes<typeof notificationEndpoints> = {
  listNotices: (context, { query }) => listNotices(context, query),
  markNoticesRead: (context, { body }) => markNoticesRead(context, body),
  getBadges: (context) => countBadges(context, context.user),
  registerDevice: (context, { body }) => registerDevice(context, body),
  unregisterDevice,
};
