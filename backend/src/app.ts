import { API_BASE_PATH } from '@pora/core/api';
import express from 'express';
import { authRoutes } from './auth/routes.ts';
import { availabilityRoutes } from './availability/routes.ts';
import { calendarRoutes } from './calendars/routes.ts';
import { contactRoutes } from './contacts/routes.ts';
import type { AppContext } from './context.ts';
import { eventRoutes } from './events/routes.ts';
import { healthRoutes } from './health/routes.ts';
import { createApiRouter } from './http/api-router.ts';
import { createAppLinkRouter, type AppLinkConfig } from './http/app-links.ts';
import { createErrorHandler, rejectUnknownPath } from './http/errors.ts';
import {
  createEncryptionGuard,
  createSecurityHeaders,
  disableCaching,
  type ProxyPredicate,
} from './http/security.ts';
import { createWebBuildRouter } from './http/web-build.ts';
import { invitationRoutes } from './invitations/routes.ts';
import { meetingRoutes } from './meetings/routes.ts';
import { notificationRoutes } from './notifications/routes.ts';
import { profileRoutes } from './profiles/routes.ts';

export interface SiteConfig {
  webDirectory?: string;
  appLinks?: AppLinkConfig;
}

const routes = {
  ...healthRoutes,
  ...authRoutes,
  ...profileRoutes,
  ...availabilityRoutes,
  ...contactRoutes,
  ...invitationRoutes,
  ...meetingRoutes,
  ...eventRoutes,
  ...calendarRoutes,
  ...notificationRoutes,
};

export function createApp(
  context: AppContext,
  site: SiteConfig,
  isProxy: ProxyPredicate,
): express.Express {
  const app = express();
  app.set('trust proxy', isProxy);
  app.disable('x-powered-by');
  app.disable('etag');

  app.use(createSecurityHeaders(context.publicUrl));
  app.use('/api', disableCaching);
  app.use(createEncryptionGuard(isProxy));
  app.use(API_BASE_PATH, createApiRouter(context, routes));
  app.use('/api', rejectUnknownPath);
  if (site.appLinks) app.use(createAppLinkRouter(site.appLinks));
  if (site.webDirectory) app.use(createWebBuildRouter(site.webDirectory));
  app.use(rejectUnknownPath);
  app.use(createErrorHandler(context.logger));
  return app;
}
