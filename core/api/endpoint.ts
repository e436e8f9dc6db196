import type * as z from 'zod';

export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  summary: string;
  /** True if the endpoint needs no bearer token. */
  isPublic?: true;
  /** Defaults to 200, or to 204 without a `response`. */
  status?: 201 | 202 | 302;
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  response?: z.ZodType;
}

export type EndpointTable = Record<string, Endpoint>;

export function getSuccessStatus(endpoint: Endpoint): number {
  return endpoint.status ?? (endpoint.response ? 200 : 204);
}

/** Substitutes `params` for the `:name` segments of the endpoint's path. */
export function resolvePath(endpoint: Endpoint, params: unknown): string {
  const values = params as Record<string, string>;
  return endpoint.path.replace(/:(\w+)/g, (_, name: string) =>
    encodeURIComponent(values[name] ?? ''),
  );
}
