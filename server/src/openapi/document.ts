import {
  OpenApiGeneratorV31,
  OpenAPIRegistry,
  type RouteConfig,
} from '@asteasolutions/zod-to-openapi';
import { API_CONTRACT } from '@crewdocket/domain/api/contract';
import { API_BASE_PATH, type Endpoint } from '@crewdocket/domain/api/endpoint';
import { errorBodySchema } from '@crewdocket/domain/errors';
import { z } from 'zod';

import { nameSharedSchemas } from './sharedSchemas';

const SECURITY_SCHEME = 'bearerToken';
const BINARY_SCHEMA = { type: 'string', format: 'binary' } as const;

function describeJson(schema: z.ZodType) {
  return { 'application/json': { schema } };
}

function describeParameters(schema: z.ZodType | undefined): z.ZodObject | undefined {
  if (schema !== undefined && !(schema instanceof z.ZodObject)) {
    throw new Error('The params and query schemas of an endpoint must be objects');
  }
  return schema;
}

function describeRequest({ params, query, body, upload }: Endpoint): RouteConfig['request'] {
  const parameters = { params: describeParameters(params), query: describeParameters(query) };
  if (upload) {
    const schema = { type: 'object', properties: { file: BINARY_SCHEMA } } as const;
    const description = `One file of at most ${upload.maxBytes} bytes`;
    const content = { 'multipart/form-data': { schema } };
    return { ...parameters, body: { description, required: true, content } };
  }
  if (body) {
    const required = !body.safeParse(undefined).success;
    return { ...parameters, body: { required, content: describeJson(body) } };
  }
  return parameters;
}

function describeSuccess({ response, download, isWebSocket }: Endpoint): RouteConfig['responses'] {
  if (response) {
    return { '2XX': { description: 'Success', content: describeJson(response) } };
  }
  if (download) {
    const content = { [download.contentType]: { schema: BINARY_SCHEMA } };
    return { 200: { description: 'The file', content } };
  }
  return isWebSocket ? { 101: { description: 'Upgraded' } } : { 204: { description: 'Success' } };
}

function describeRoute(subject: string, name: string, endpoint: Endpoint): RouteConfig {
  return {
    method: endpoint.method.toLowerCase() as Lowercase<Endpoint['method']>,
    path: endpoint.path.replace(/:(\w+)/g, '{$1}'),
    operationId: `${subject}.${name}`,
    tags: [subject],
    summary: endpoint.summary,
    description: `Access: ${endpoint.access}`,
    security: endpoint.access === 'public' ? [] : undefined,
    request: describeRequest(endpoint),
    responses: {
      ...describeSuccess(endpoint),
      default: { description: 'Error', content: describeJson(errorBodySchema) },
    },
  };
}

export function buildOpenApiDocument() {
  nameSharedSchemas();
  const registry = new OpenAPIRegistry();
  registry.registerComponent('securitySchemes', SECURITY_SCHEME, {
    type: 'http',
    scheme: 'bearer',
  });
  for (const [subject, endpoints] of Object.entries(API_CONTRACT)) {
    for (const [name, endpoint] of Object.entries(endpoints)) {
      registry.registerPath(describeRoute(subject, name, endpoint));
    }
  }
  return new OpenApiGeneratorV31(registry.definitions).generateDocument({
    openapi: '3.1.0',
    info: { title: 'Crewdocket API', version: '1' },
    servers: [{ url: API_BASE_PATH }],
    security: [{ [SECURITY_SCHEME]: [] }],
  });
}
