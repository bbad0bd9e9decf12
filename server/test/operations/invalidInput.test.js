import { cloneDeep, get, set } from 'lodash-es';
import { expect, it } from 'vitest';
import { resolveSchema } from '../../scripts/resolveSchema.js';
import { openApiDocument } from '../support/checkResponse.js';
import { setUpServer } from '../support/setUpServer.js';
import { createScenario } from './createScenario.js';
import { buildOperationTable } from './operationTable.js';
import { operations, sendOperation } from './sendOperation.js';

const factories = setUpServer();
// Longer than any text field and shorter than the limits on the body and on the request line.
const OVERLONG_TEXT_LENGTH = 12_000;
const INVALID_VALUES_BY_FORMAT = {
  uuid: ['not-an-id'],
  date: ['2027-02-30', '0000-01-01'],
  'date-time': ['2027-02-30T10:00:00Z', '0000-01-01T00:00:00Z'],
  email: ['not-an-address'],
};

function listInvalidValues(schema) {
  const [type] = [schema.type].flat();
  if (schema.enum) return ['unlisted'];
  if (schema.format in INVALID_VALUES_BY_FORMAT) return INVALID_VALUES_BY_FORMAT[schema.format];
  if (type === 'string')
    return ['x'.repeat((schema.maxLength ?? OVERLONG_TEXT_LENGTH) + 1), 'nul\0text'];
  if (type === 'number' || type === 'integer') return ['text', 1e15, -1e15];
  return ['text'];
}

/** Lists `{ path, value }` for each field. It descends into the objects that `body` holds. */
function listBodyMutations(unresolvedSchema, body, path) {
  const schema = resolveSchema(openApiDocument, unresolvedSchema);
  const wrongTypeValue = schema.properties ? 7 : { nested: true };
  const values = path.length > 0 ? [...listInvalidValues(schema), wrongTypeValue] : [];
  const children = schema.items ? { 0: schema.items } : (schema.properties ?? {});
  const isPresent = path.length === 0 || get(body, path) !== undefined;

  return [
    ...values.map((value) => ({ path: ['body', ...path], value })),
    ...Object.entries(isPresent ? children : {}).flatMap(([key, child]) =>
      listBodyMutations(child, body, [...path, key]),
    ),
  ];
}

function listMutations({ parameters = [], requestBody }, row) {
  const bodySchema = requestBody?.content['application/json']?.schema;
  const parameterMutations = parameters.flatMap(({ name, schema, in: source }) =>
    listInvalidValues(resolveSchema(openApiDocument, schema)).map((value) => ({
      path: [source === 'path' ? 'params' : 'query', name],
      value,
    })),
  );
  return [
    ...parameterMutations,
    ...(bodySchema ? listBodyMutations(bodySchema, row.body, []) : []),
  ];
}

function isRefused({ status, body }, [, ...fieldPath]) {
  const namesField = Object.keys(body.error?.fields ?? {}).some((name) =>
    name.startsWith(fieldPath.join('.')),
  );
  return status === 413 || (status === 400 && namesField);
}

it.each(operations.filter(({ parameters, requestBody }) => parameters?.length || requestBody))(
  '$operationId refuses each invalid value and names its field',
  async (operation) => {
    const scenario = await createScenario(factories);
    const row = buildOperationTable(scenario)[operation.operationId];
    const { api } = scenario.users[row.allowed[0]];
    const unrefusedInputs = [];

    for (const { path, value } of listMutations(operation, row)) {
      const response = await sendOperation(api, operation, set(cloneDeep(row), path, value));
      if (!isRefused(response, path)) {
        unrefusedInputs.push(
          `${path.join('.')} = ${JSON.stringify(value).slice(0, 30)}: ${response.status}`,
        );
      }
    }

    expect(unrefusedInputs).toEqual([]);
  },
);
