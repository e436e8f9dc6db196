import {
  API_BASE_PATH,
  ApiError,
  endpoints,
  errorBodySchema,
  getSuccessStatus,
  resolvePath,
  type ApiTransport,
  type Endpoint,
} from '@pora/core/api';
import { create, type AxiosResponse, type CreateAxiosDefaults } from 'axios';
import { ConnectionError } from './connection-error';

const REQUEST_TIMEOUT_MS = 15_000;

/** Anything outside the contract, such as a captive portal's page, is a `ConnectionError`. */
function readResponse(
  endpoint: Endpoint,
  { status, data, headers }: AxiosResponse<unknown>,
): unknown {
  if (status === getSuccessStatus(endpoint)) {
    const result = endpoint.response?.safeParse(data);
    if (!result || result.success) return result?.data;
  }
  const errorBody = errorBodySchema.safeParse(data).data;
  if (errorBody) {
    const { error, ...siblings } = errorBody;
    const retryAfterSeconds = Number(headers['retry-after']) || undefined;
    throw new ApiError(error.code, error.message, {
      ...siblings,
      fields: error.fields,
      retryAfterSeconds,
    });
  }
  const description = `${endpoint.method} ${endpoint.path} returned an unexpected ${status} response`;
  throw status >= 500
    ? new ApiError('internal_error', description)
    : new ConnectionError(description);
}

export function createHttpTransport(
  origin: string,
  token: string | null,
  defaults?: CreateAxiosDefaults,
): ApiTransport {
  const client = create({
    baseURL: origin + API_BASE_PATH,
    timeout: REQUEST_TIMEOUT_MS,
    ...defaults,
  });
  return async (name, { params, query, body }) => {
    const endpoint: Endpoint = endpoints[name];
    const response = await client
      .request({
        method: endpoint.method,
        url: resolvePath(endpoint, params),
        params: query,
        data: body,
        headers: token ? { Authorization: `Bearer ${token}` } : {},
        validateStatus: null,
      })
      .catch((cause: unknown) => {
        throw new ConnectionError(`${endpoint.method} ${endpoint.path} got no response`, { cause });
      });
    return readResponse(endpoint, response);
  };
}
