import { describe, expect, it } from 'vitest';
import { setUpServer } from '../support/setUpServer.js';
import { createScenario } from './createScenario.js';
import { buildOperationTable } from './operationTable.js';
import { operations, sendOperation } from './sendOperation.js';

const factories = setUpServer();
const OUTSIDE_ROLES = ['anonymous', 'stranger', 'member', 'otherAdmin', 'removedAdmin'];

/** Returns the operation's row on a new scenario, and a function that sends it as a role. */
async function prepareOperation(operation) {
  const scenario = await createScenario(factories);
  const row = buildOperationTable(scenario)[operation.operationId];
  if (!row) throw new Error(`operationTable.js has no row for ${operation.operationId}`);

  const getApi = (role) => scenario.users[role]?.api ?? factories.server.anonymousApi;
  return { row, sendAs: (role) => sendOperation(getApi(role), operation, row) };
}

function classifyStatus(status) {
  if (status === 401) return 'unauthenticated';
  if (status === 403 || status === 404) return 'refused';
  return status < 500 ? 'allowed' : 'failed';
}

function getExpectedOutcome(row, role) {
  if (row.allowed.includes(role)) return 'allowed';
  return role === 'anonymous' ? 'unauthenticated' : 'refused';
}

describe.each(operations)('$operationId', (operation) => {
  it('succeeds for its intended caller', async () => {
    const { row, sendAs } = await prepareOperation(operation);

    const { status, body } = await sendAs(row.allowed[0]);

    expect(
      row.expectedStatus ? [row.expectedStatus] : [200, 201, 202, 204],
      body.error?.message,
    ).toContain(status);
  });

  it('admits only the listed roles', async () => {
    let { row, sendAs } = await prepareOperation(operation);
    const outcomes = {};

    for (const role of OUTSIDE_ROLES) {
      outcomes[role] = classifyStatus((await sendAs(role)).status);
      // An admitted write changes the scenario, so the next role gets a new one.
      if (outcomes[role] === 'allowed' && operation.method !== 'get') {
        ({ row, sendAs } = await prepareOperation(operation));
      }
    }

    expect(outcomes).toEqual(
      Object.fromEntries(OUTSIDE_ROLES.map((role) => [role, getExpectedOutcome(row, role)])),
    );
  });
});
