import { writeFile } from 'node:fs/promises';
import { buildOpenApiDocument } from '../src/http/buildOpenApiDocument.js';
import { routes } from '../src/routes.js';

const document = buildOpenApiDocument(routes);
await writeFile(
  new URL('../openapi.json', import.meta.url),
  JSON.stringify(document, null, 2) + '\n',
);
