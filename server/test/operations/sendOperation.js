import sharp from 'sharp';
import { openApiDocument } from '../support/checkResponse.js';

const photo = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'orange' } })
  .jpeg()
  .toBuffer();

/** Every operation of the OpenAPI document, with its `method` and `path` template. */
export const operations = Object.entries(openApiDocument.paths).flatMap(([path, pathItem]) =>
  Object.entries(pathItem).map(([method, operation]) => ({ ...operation, method, path })),
);

/** Sends `operation` through `api` with the `{ params, query, body, hasPhoto }` of a table row. */
export function sendOperation(api, { method, path }, { params, query = {}, body, hasPhoto }) {
  const url = path.replace(/\{(\w+)\}/g, (_match, name) => encodeURIComponent(params[name]));
  const request = api[method](url, body).query(query);
  return hasPhoto ? request.attach('file', photo, 'photo.jpg') : request;
}
