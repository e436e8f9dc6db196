import { ApiError, LIMITS, type ErrorBody } from '@pora/core/api';
import type { ErrorRequestHandler, RequestHandler } from 'express';
import type { Logger } from 'pino';
import * as z from 'zod';

// The shape of the errors that Express and its body parser raise for a malformed request.
const requestErrorSchema = z.object({
  status: z.int().min(400).max(499),
  type: z.string().optional(),
});

function toApiError(error: unknown, logger: Logger): ApiError {
  if (error instanceof ApiError) return error;
  const requestError = requestErrorSchema.safeParse(error).data;
  if (requestError?.status === 413) {
    return new ApiError('payload_too_large', `body: must be at most ${LIMITS.bodyBytes} bytes`);
  }
  if (requestError) {
    const cause = requestError.type ? 'body: must be a UTF-8 JSON object' : 'path: is malformed';
    return new ApiError('invalid_input', cause);
  }
  logger.error({ error }, 'Request failed');
  return new ApiError('internal_error', 'Unexpected server error');
}

export const rejectUnknownPath: RequestHandler = () => {
  throw new ApiError('not_found', 'No route matches this method and path');
};

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error, _request, response, _next) => {
    const { status, code, message, details } = toApiError(error, logger);
    const { fields, retryAfterSeconds, ...siblings } = details;
    if (retryAfterSeconds) response.set('Retry-After', String(retryAfterSeconds));
    response
      .status(status)
      .json({ error: { code, message, fields }, ...siblings } satisfies ErrorBody);
  };
}
