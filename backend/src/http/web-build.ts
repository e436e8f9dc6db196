import { extname } from 'node:path';
import { constants } from 'node:zlib';
import compression from 'compression';
import express from 'express';

// Expo puts a content hash in the name of every file under these paths.
const HASHED_PATH_PATTERN = /^\/(_expo|assets)\//;
// The default of 4 leaves the script 10% larger, at a similar cost in time.
const BROTLI_QUALITY = 5;

/** Serves the single-page web build; any path without an extension is an app route. */
export function createWebBuildRouter(webDirectory: string): express.Router {
  const router = express.Router();
  router.use(
    compression({ brotli: { params: { [constants.BROTLI_PARAM_QUALITY]: BROTLI_QUALITY } } }),
  );
  router.get(HASHED_PATH_PATTERN, express.static(webDirectory, { immutable: true, maxAge: '1y' }));
  router.use(express.static(webDirectory, { redirect: false }));
  router.get('/{*route}', (request, response, next) => {
    if (extname(request.path) || request.path.startsWith('/.well-known/')) next();
    else response.sendFile('index.html', { root: webDirectory });
  });
  return router;
}
