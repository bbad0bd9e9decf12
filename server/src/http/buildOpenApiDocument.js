import { OpenAPIRegistry, OpenApiGeneratorV31 } from '@asteasolutions/zod-to-openapi';
import { getSuccessStatus } from './createRouter.js';
import { errorSchema } from './schemas.js';

function buildJsonContent(schema) {
  return schema && { 'application/json': { schema } };
}

function buildOperation(route) {
  const requestContent = route.requestContent ?? buildJsonContent(route.body);
  const successResponses = route.rawResponses ?? {
    [getSuccessStatus(route)]: {
      description: 'Success',
      content: buildJsonContent(route.response),
    },
  };
  return {
    method: route.method,
    path: route.path.replace(/:(\w+)/g, '{$1}'),
    operationId: route.operationId,
    summary: route.summary,
    security: route.isPublic ? [] : [{ bearerToken: [] }],
    request: {
      params: route.params,
      query: route.query,
      body: requestContent && { content: requestContent },
    },
    responses: {
      ...successResponses,
      default: { description: 'Error', content: buildJsonContent(errorSchema) },
    },
  };
}

export function buildOpenApiDocument(routes) {
  const registry = new OpenAPIRegistry();
  registry.registerComponent('securitySchemes', 'bearerToken', { type: 'http', scheme: 'bearer' });
  routes.forEach((route) => registry.registerPath(buildOperation(route)));

  return new OpenApiGeneratorV31(registry.definitions).generateDocument({
    openapi: '3.1.0',
    info: { title: 'Handline API', version: '1.0.0' },
  });
}
