import addFormats from 'ajv-formats';
import Ajv from 'ajv/dist/2020.js';
import { buildOpenApiDocument } from '../../src/http/buildOpenApiDocument.js';
import { routes } from '../../src/routes.js';

export const openApiDocument = buildOpenApiDocument(routes);

const ajv = addFormats(new Ajv({ strict: false }));
ajv.addSchema(openApiDocument, 'openapi');

function findPathTemplate(method, path) {
  return Object.keys(openApiDocument.paths).find(
    (template) =>
      openApiDocument.paths[template][method] &&
      new RegExp(`^${template.replace(/\{\w+\}/g, '[^/]+')}$`).test(path),
  );
}

/** Throws when a supertest response does not conform to the OpenAPI document. */
export function checkResponse(response) {
  const method = response.request.method.toLowerCase();
  const template = findPathTemplate(method, new URL(response.request.url).pathname);
  if (!template || response.status === 304) return;

  const { responses } = openApiDocument.paths[template][method];
  const responseKey = response.status >= 400 ? 'default' : response.status;
  const label = `${method} ${template} returned ${response.status}`;
  if (!responses[responseKey]) throw new Error(`${label}, which is not documented`);
  if (!responses[responseKey].content?.['application/json']) return;

  const pathPointer = encodeURIComponent(template.replaceAll('/', '~1'));
  const validate = ajv.getSchema(
    `openapi#/paths/${pathPointer}/${method}/responses/${responseKey}/content/application~1json/schema`,
  );
  if (!validate(response.body)) {
    throw new Error(`${label} with an invalid body: ${JSON.stringify(validate.errors)}`);
  }
}
