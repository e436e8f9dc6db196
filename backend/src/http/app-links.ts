import { Router } from 'express';

export interface AppLinkConfig {
  bundleId: string;
  appleTeamId?: string;
  androidCertFingerprints: string[];
}

const LINKED_PATHS = ['/invite/*', '/meetings/*', '/availability'];

/** Serves the association files that let https links open the installed app. */
export function createAppLinkRouter(config: AppLinkConfig): Router {
  const { bundleId, appleTeamId, androidCertFingerprints } = config;
  const router = Router();
  router.get('/.well-known/apple-app-site-association', (_request, response) => {
    const appIDs = appleTeamId ? [`${appleTeamId}.${bundleId}`] : [];
    const components = LINKED_PATHS.map((path) => ({ '/': path }));
    response.json({ applinks: { details: [{ appIDs, components }] } });
  });
  router.get('/.well-known/assetlinks.json', (_request, response) => {
    const target = {
      namespace: 'android_app',
      package_name: bundleId,
      sha256_cert_fingerprints: androidCertFingerprints,
    };
    response.json([{ relation: ['delegate_permission/common.handle_all_urls'], target }]);
  });
  return router;
}
