import type { IncomingMessage } from 'node:http';
import { TLSSocket } from 'node:tls';
import { API_BASE_PATH, ApiError, endpoints } from '@pora/core/api';
import type { RequestHandler } from 'express';
import helmet from 'helmet';
import proxyAddress from 'proxy-addr';

const YEAR_SECONDS = 365 * 24 * 60 * 60;
const HEALTH_PATH = API_BASE_PATH + endpoints.getHealth.path;

export type ProxyPredicate = (address: string, hopIndex: number) => boolean;

/** Throws if `trustProxy` is not a comma-separated list of addresses, subnets or named ranges. */
export function compileProxyList(trustProxy: string | undefined): ProxyPredicate {
  return proxyAddress.compile(trustProxy?.split(',').map((entry) => entry.trim()) ?? []);
}

/** A trusted proxy's header describes the client's connection, so it overrides the last hop. */
export function isEncrypted(
  { socket, headers }: IncomingMessage,
  isProxy: ProxyPredicate,
): boolean {
  const forwardedProtocol = headers['x-forwarded-proto'];
  if (forwardedProtocol && isProxy(socket.remoteAddress ?? '', 0)) {
    return /^https(\s*,\s*https)*$/i.test(String(forwardedProtocol));
  }
  return socket instanceof TLSSocket;
}

export function createEncryptionGuard(isProxy: ProxyPredicate): RequestHandler {
  return (request, _response, next) => {
    if (!isEncrypted(request, isProxy) && request.path !== HEALTH_PATH) {
      throw new ApiError('https_required', 'The request did not arrive over HTTPS');
    }
    next();
  };
}

export function createSecurityHeaders(publicUrl: string): RequestHandler {
  return helmet({
    strictTransportSecurity: { maxAge: YEAR_SECONDS },
    referrerPolicy: { policy: 'no-referrer' },
    // The Google consent popup reports its result through window.opener.
    crossOriginOpenerPolicy: false,
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'none'"],
        scriptSrc: ["'self'"],
        // react-native-web and expo-font insert <style> elements at runtime.
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: ["'self'", 'data:'],
        fontSrc: ["'self'"],
        connectSrc: ["'self'", publicUrl.replace(/^http/, 'ws')],
        baseUri: ["'none'"],
        formAction: ["'none'"],
        frameAncestors: ["'none'"],
      },
    },
  });
}

export const disableCaching: RequestHandler = (_request, response, next) => {
  response.setHeader('Cache-Control', 'no-store');
  next();
};
