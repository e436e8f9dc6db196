import * as z from 'zod';
import { weekSchema } from './subjects/availability.ts';

const ERROR_STATUSES = {
  invalid_input: 400,
  invalid_code: 400,
  undeliverable_address: 400,
  google_refused: 400,
  google_scope_missing: 400,
  unauthorized: 401,
  invalid_id_token: 401,
  forbidden: 403,
  https_required: 403,
  not_found: 404,
  not_a_contact: 404,
  version_conflict: 409,
  invalid_state: 409,
  slot_unavailable: 409,
  already_reminded: 409,
  email_code_required: 409,
  own_invite: 409,
  already_connected: 409,
  revoked: 409,
  exhausted: 409,
  expired: 409,
  payload_too_large: 413,
  rate_limited: 429,
  internal_error: 500,
  google_unavailable: 503,
  mail_unavailable: 503,
  database_unavailable: 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUSES;

export const errorBodySchema = z.object({
  error: z.object({
    code: z.enum(Object.keys(ERROR_STATUSES) as ErrorCode[]),
    message: z.string(),
    fields: z.record(z.string(), z.string()).optional(),
  }),
  week: weekSchema.optional().describe('With version_conflict: the current week'),
  email: z.string().optional().describe('With email_code_required: the address to verify'),
});

export type ErrorBody = z.output<typeof errorBodySchema>;
export type FieldErrors = Record<string, string>;

interface ErrorDetails extends Omit<ErrorBody, 'error'> {
  fields?: FieldErrors;
  retryAfterSeconds?: number;
}

export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly code: ErrorCode;
  readonly status: number;
  readonly details: ErrorDetails;

  constructor(code: ErrorCode, message: string, details: ErrorDetails = {}) {
    super(message);
    this.code = code;
    this.status = ERROR_STATUSES[code];
    this.details = details;
  }
}

export function hasErrorCode(error: unknown, ...codes: ErrorCode[]): boolean {
  return error instanceof ApiError && codes.includes(error.code);
}

export function assertNoFieldErrors(fields: FieldErrors): void {
  const causes = Object.entries(fields).map(([path, message]) => `${path}: ${message}`);
  if (causes.length > 0) throw new ApiError('invalid_input', causes.join('; '), { fields });
}

/** Returns `value`, or throws `not_found` naming `resourceName`. */
export function requireResource<Value>(
  value: Value | null | undefined,
  resourceName: string,
): Value {
  if (value === null || value === undefined) {
    throw new ApiError('not_found', `${resourceName} not found`);
  }
  return value;
}
