import { expect, it } from 'vitest';
import { routes } from '../src/routes.js';
import { openApiDocument } from './support/checkResponse.js';

it('gives each operation its own operationId', () => {
  const operationIds = routes.map((route) => route.operationId);

  expect(operationIds).toEqual([...new Set(operationIds)]);
});

it('declares no named schema as nullable', () => {
  const nullableNames = Object.entries(openApiDocument.components.schemas)
    .filter(([, schema]) => [schema.type].flat().includes('null'))
    .map(([name]) => name);

  expect(nullableNames).toEqual([]);
});

it('intersects no named schema with another', () => {
  expect(JSON.stringify(openApiDocument).match(/"allOf".{80}/g)).toBeNull();
});
