import { ApiError } from '@pora/core/api';
import * as z from 'zod';

const tokenRefusalSchema = z.object({
  status: z.literal(400),
  data: z.object({ error: z.enum(['invalid_grant', 'invalid_token']) }),
});

// Other 403 reasons are rate limits and quotas, which must not disable the link.
const missingScopeSchema = z.object({
  status: z.literal(403),
  data: z.object({
    error: z.object({
      errors: z.tuple([z.object({ reason: z.literal('insufficientPermissions') })], z.unknown()),
    }),
  }),
});

const refusalSchema = z.object({ response: z.union([tokenRefusalSchema, missingScopeSchema]) });

export function isRefusal(error: unknown): boolean {
  return refusalSchema.safeParse(error).success;
}

/** Replaces the SDK's error, whose message and fields can contain tokens. */
export function rethrowAsApiError(error: unknown): never {
  const apiError = isRefusal(error)
    ? new ApiError('google_refused', 'Google refused the grant or lacks a required scope')
    : new ApiError('google_unavailable', 'The request to Google failed');
  apiError.cause = error;
  throw apiError;
}
