import type { Endpoint } from './endpoint.ts';
import { REQUEST_PARTS, type RawRequest } from './endpoints.ts';
import { assertNoFieldErrors, type FieldErrors } from './errors.ts';

const MAX_REPORTED_ISSUES = 10;

/** Validates and normalizes each request part, or throws `invalid_input` naming the fields. */
export function parseRequest(endpoint: Endpoint, request: RawRequest): RawRequest {
  const parsed: RawRequest = {};
  const fields: FieldErrors = {};
  for (const part of REQUEST_PARTS) {
    const result = endpoint[part]?.safeParse(request[part] ?? {});
    parsed[part] = result?.data;
    for (const issue of result?.error?.issues.slice(0, MAX_REPORTED_ISSUES) ?? []) {
      fields[issue.path.join('.') || part] ??= issue.message;
    }
  }
  assertNoFieldErrors(fields);
  return parsed;
}
