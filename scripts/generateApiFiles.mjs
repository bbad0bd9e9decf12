// Writes the app's API types, form rules, limits and catalog from the server's definitions.
import { copyFile, readFile, writeFile } from 'node:fs/promises';
import generateTypes, { astToString } from 'openapi-typescript';
import { clientLimits } from '../server/scripts/clientLimits.js';
import { resolveSchema } from '../server/scripts/resolveSchema.js';

const CONSTRAINT_NAMES = ['minLength', 'maxLength', 'minimum', 'maximum', 'format', 'pattern'];
const FIELD_TYPES = ['string', 'number', 'integer'];

const resolvePath = (path) => new URL(`../${path}`, import.meta.url);
const document = JSON.parse(await readFile(resolvePath('server/openapi.json'), 'utf8'));

/** Lists `[fieldPath, constraints]` for each constrained field. Array items add no path segment. */
function listFieldRules(unresolvedSchema, path = []) {
  const schema = resolveSchema(document, unresolvedSchema);
  if (schema.items) return listFieldRules(schema.items, path);
  if (schema.properties) {
    return Object.entries(schema.properties).flatMap(([name, property]) =>
      listFieldRules(property, [...path, name]),
    );
  }
  const [type] = [schema.type].flat();
  const constraints = Object.entries(schema).filter(([name]) => CONSTRAINT_NAMES.includes(name));
  if (!FIELD_TYPES.includes(type) || constraints.length === 0) return [];
  return [[path.join('.'), { type, ...Object.fromEntries(constraints) }]];
}

const requestRules = Object.values(document.paths)
  .flatMap(Object.values)
  .flatMap(({ operationId, requestBody }) => {
    const schema = requestBody?.content['application/json']?.schema;
    return schema ? [[operationId, Object.fromEntries(listFieldRules(schema))]] : [];
  });

await writeFile(
  resolvePath('src/services/apiTypes.d.ts'),
  astToString(await generateTypes(document)),
);
await writeFile(
  resolvePath('src/constants/generated/requestRules.json'),
  JSON.stringify(Object.fromEntries(requestRules), null, 2) + '\n',
);
await writeFile(
  resolvePath('src/constants/generated/limits.js'),
  Object.entries(clientLimits)
    .map(([name, value]) => `export const ${name} = ${JSON.stringify(value)};\n`)
    .join(''),
);
await copyFile(
  resolvePath('server/src/modules/catalog/catalog.json'),
  resolvePath('src/constants/generated/catalog.json'),
);
