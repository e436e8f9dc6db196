import type { availabilityEndpoints } from '@pora/core/api';
import type { Routes } from '../http/handlers.ts';
import { getWeek, saveWeek } from './weeks.ts';

export const availabilityRoutes: Routes<typeof availabilityEndpoints> = {
  getWeek: (context, { params }) => getWeek(context, params.weekStart),
  saveWeek: (context, { params, body }) =>
    saveWeek(context, { ...params, ...body, timeZone: body.timeZone ?? context.user.timeZone }),
};
