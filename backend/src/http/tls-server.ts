import { readFileSync, unwatchFile, watchFile } from 'node:fs';
import { createServer, type Server, type ServerOptions } from 'node:https';
import { SECOND_MS } from '@pora/core/time';
import type { Logger } from 'pino';

export interface TlsFiles {
  certFile: string;
  keyFile: string;
}

function readTlsOptions({ certFile, keyFile }: TlsFiles): ServerOptions {
  return { cert: readFileSync(certFile), key: readFileSync(keyFile), minVersion: 'TLSv1.2' };
}

/** Returns false, leaving the server as it was, unless the files hold a matching pair. */
function loadCertificate(server: Server, files: TlsFiles): boolean {
  try {
    server.setSecureContext(readTlsOptions(files));
    return true;
  } catch {
    return false;
  }
}

/** Creates an HTTPS server that reloads its certificate when either file changes. */
export function createTlsServer(files: TlsFiles, logger: Logger): Server {
  const server = createServer();
  if (!loadCertificate(server, files)) {
    throw new Error('TLS_CERT_FILE and TLS_KEY_FILE must hold a matching PEM pair');
  }

  function reloadCertificate(): void {
    if (loadCertificate(server, files)) logger.info('TLS certificate reloaded');
    else
      logger.warn('TLS files changed but are not a matching pair; keeping the loaded certificate');
  }

  for (const path of [files.certFile, files.keyFile]) {
    // Polling follows the symlink swaps that certbot and Kubernetes use; fs.watch does not.
    watchFile(path, { interval: SECOND_MS, persistent: false }, reloadCertificate);
    server.once('close', () => unwatchFile(path, reloadCertificate));
  }
  return server;
}
