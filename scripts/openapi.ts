import {
  API_BASE_PATH,
  endpoints,
  errorBodySchema,
  getSuccessStatus,
  type Endpoint,
} from '@pora/core/api';
import * as z from 'zod';

function toJsonSchema(schema: z.ZodType, io: 'input' | 'output') {
  const { $schema: _dialect, ...jsonSchema } = z.toJSONSchema(schema, {
    io,
    // `format` already says what zod's long generated pattern would.
    override: ({ jsonSchema: node }) => void (node.format && delete node.pattern),
  });
  return jsonSchema;
}

function describeContent(schema: object) {
  return { 'application/json': { schema } };
}

function listParameters(location: 'path' | 'query', schema: z.ZodType | undefined) {
  if (!schema) return [];
  const { properties = {}, required = [] } = toJsonSchema(schema, 'input');
  return Object.entries(properties).map(([name, property]) => ({
    name,
    in: location,
    required: required.includes(name),
    schema: property,
  }));
}

function describeOperation(operationId: string, endpoint: Endpoint) {
  const { summary, isPublic, params, query, body, response } = endpoint;
  return {
    operationId,
    summary,
    security: isPublic ? [] : undefined,
    parameters: [...listParameters('path', params), ...listParameters('query', query)],
    requestBody: body && { required: true, content: describeContent(toJsonSchema(body, 'input')) },
    responses: {
      [getSuccessStatus(endpoint)]: {
        description: 'Success',
        content: response && describeContent(toJsonSchema(response, 'output')),
      },
      default: { $ref: '#/components/responses/Error' },
    },
  };
}

export function createOpenApiDocument() {
  const paths: Record<string, Record<string, object>> = {};
  for (const [name, endpoint] of Object.entries(endpoints)) {
    const operations = (paths[endpoint.path.replace(/:(\w+)/g, '{$1}')] ??= {});
    operations[endpoint.method.toLowerCase()] = describeOperation(name, endpoint);
  }
  return {
    openapi: '3.1.0',
    info: { title: 'Pora API', version: '1' },
    servers: [{ url: API_BASE_PATH }],
    security: [{ bearerToken: [] }],
    paths,
    components: {
      securitySchemes: { bearerToken: { type: 'http', scheme: 'bearer' } },
      responses: {
        Error: {
          description: 'Failure',
          content: describeContent(toJsonSchema(errorBodySchema, 'output')),
        },
      },
    },
  };
}
