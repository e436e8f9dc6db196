import * as z from 'zod';
import type { EndpointTable } from './endpoint.ts';
import { authEndpoints } from './subjects/auth.ts';
import { availabilityEndpoints } from './subjects/availability.ts';
import { calendarEndpoints } from './subjects/calendars.ts';
import { contactEndpoints } from './subjects/contacts.ts';
import { eventEndpoints } from './subjects/events.ts';
import { invitationEndpoints } from './subjects/invitations.ts';
import { meetingEndpoints } from './subjects/meetings.ts';
import { notificationEndpoints } from './subjects/notifications.ts';
import { profileEndpoints } from './subjects/profiles.ts';
import { schedulingEndpoints } from './subjects/scheduling.ts';

export const API_BASE_PATH = '/api/v1';

/** The wire contract. The router, the client and the OpenAPI document are derived from it. */
export const endpoints = {
  getHealth: {
    method: 'GET',
    path: '/health',
    summary: 'Check that the database answers',
    isPublic: true,
    response: z.object({ status: z.literal('ok') }),
  },
  ...authEndpoints,
  ...profileEndpoints,
  ...availabilityEndpoints,
  ...contactEndpoints,
  ...invitationEndpoints,
  ...schedulingEndpoints,
  ...meetingEndpoints,
  ...eventEndpoints,
  ...calendarEndpoints,
  ...notificationEndpoints,
} as const satisfies EndpointTable;

type Endpoints = typeof endpoints;
export type EndpointName = keyof Endpoints;
export const endpointNames = Object.keys(endpoints) as EndpointName[];

export const REQUEST_PARTS = ['params', 'query', 'body'] as const;
type RequestPart = (typeof REQUEST_PARTS)[number];
export type RawRequest = Partial<Record<RequestPart, unknown>>;

export type PublicEndpointName = {
  [Name in EndpointName]: Endpoints[Name] extends { isPublic: true } ? Name : never;
}[EndpointName];

/** A request as the caller writes it. */
export type ApiRequest<Name extends EndpointName> = {
  -readonly [Part in RequestPart & keyof Endpoints[Name]]: z.input<Endpoints[Name][Part]>;
};

/** A request after validation and normalization. */
export type ParsedRequest<Name extends EndpointName> = {
  [Part in RequestPart & keyof Endpoints[Name]]: z.output<Endpoints[Name][Part]>;
};

export type ApiResponse<Name extends EndpointName> = Endpoints[Name] extends {
  response: infer Schema;
}
  ? z.output<Schema>
  : void;

export type ApiArguments<Name extends EndpointName> = keyof ApiRequest<Name> extends never
  ? []
  : [request: ApiRequest<Name>];

export type Api = {
  [Name in EndpointName]: (...args: ApiArguments<Name>) => Promise<ApiResponse<Name>>;
};

/** Sends one request by endpoint name and resolves to its validated response. */
export type ApiTransport = (name: EndpointName, request: RawRequest) => Promise<unknown>;

export function createApi(transport: ApiTransport): Api {
  const methods = endpointNames.map((name) => [
    name,
    (request: RawRequest = {}) => transport(name, request),
  ]);
  return Object.fromEntries(methods) as Api;
}
