import type { ApiResponse, EndpointName, ParsedRequest, PublicEndpointName } from '@pora/core/api';
import type { PublicContext, UserContext } from '../context.ts';

/** One handler per endpoint of `Table`. Only public endpoints run without a user. */
export type Routes<Table> = {
  [Name in keyof Table & EndpointName]: (
    context: Name extends PublicEndpointName ? PublicContext : UserContext,
    request: ParsedRequest<Name>,
  ) => ApiResponse<Name> | Promise<ApiResponse<Name>>;
};
