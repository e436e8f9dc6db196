import { extname } from 'node:path';
import compression from 'compression';
import express from 'express';

// Expo puts a content hash in the name of every file under these paths.
const HASHED_PATH_PATTERN = /^\/(_expo|assets)\//;

/** Serves the single-page web build; any path without an extension is an app route. */
export function createWebBuildRouter(webDirectory: string): express.Router {
  const router = express.Router();
  router.use(compression());
  router.get(HASHED_PATH_PATTERN, express.static(webDirectory, { immutable: true, maxAge: '1y' }));
  router.use(express.static(webDirectory, { redirect: false }));
  router.get('/{*route}', (request, response, next) => {
    if (extname(request.path) || request.path.startsWith('/.well-known/')) next();
    else response.sendFile('index.html', { root: webDirectory });
  });
  return router;
}
