import {
  ApiError,
  endpointNames,
  endpoints,
  getSuccessStatus,
  LIMITS,
  parseRequest,
  type Endpoint,
  type EndpointName,
  type RawRequest,
} from '@pora/core/api';
import { json, Router, type Request, type RequestHandler } from 'express';
import { authenticateToken } from '../auth/sessions.ts';
import type { AppContext, PublicContext, UserContext } from '../context.ts';
import { getClientAddress } from './client-address.ts';
import type { Routes } from './handlers.ts';

type UntypedHandler = (context: AppContext, request: RawRequest) => unknown;

// Every content type is parsed, because a skipped body would be validated as an empty one.
const parseJsonBody = json({ type: () => true, limit: LIMITS.bodyBytes, inflate: false });

async function createUserContext(context: AppContext, request: Request): Promise<UserContext> {
  const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  const session = token && (await authenticateToken(context, token));
  if (!session)
    throw new ApiError('unauthorized', 'The bearer token is missing, revoked or expired');
  await context.rateLimiter.consumePoint('request', session.user.id);
  return { ...context, ...session };
}

function createPublicContext(context: AppContext, request: Request): PublicContext {
  return { ...context, clientAddress: getClientAddress(request.ip) };
}

/** Logs the endpoint name instead of the URL, which can contain an invitation token. */
function createRequestLogger({ logger }: AppContext, endpoint: EndpointName): RequestHandler {
  return (_request, response, next) => {
    const startMs = performance.now();
    response.once('finish', () => {
      const durationMs = Math.round(performance.now() - startMs);
      logger.info({ endpoint, status: response.statusCode, durationMs }, 'Request handled');
    });
    next();
  };
}

function bindHandler(
  context: AppContext,
  endpoint: Endpoint,
  handler: UntypedHandler,
): RequestHandler {
  return async (request, response) => {
    const requestContext = endpoint.isPublic
      ? createPublicContext(context, request)
      : await createUserContext(context, request);
    const result = await handler(requestContext, parseRequest(endpoint, request));

    response.status(getSuccessStatus(endpoint));
    if (endpoint.status === 302) response.location((result as { location: string }).location);
    if (endpoint.response) response.json(result);
    else response.end();
  };
}

export function createApiRouter(context: AppContext, routes: Routes<typeof endpoints>): Router {
  const router = Router();
  for (const name of endpointNames) {
    const endpoint: Endpoint = endpoints[name];
    const method = endpoint.method.toLowerCase() as Lowercase<Endpoint['method']>;
    router[method](
      endpoint.path,
      createRequestLogger(context, name),
      parseJsonBody,
      bindHandler(context, endpoint, routes[name] as UntypedHandler),
    );
  }
  return router;
}
