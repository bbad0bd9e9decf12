import { beforeAll, describe, expect, it } from 'vitest';
import { setUpServer } from '../support/setUpServer.js';
import { createPrivacyScenario } from './createPrivacyScenario.js';

const factories = setUpServer();
const { createMember, createOffer, createUrgentOpportunity } = factories;
let scenario;
let crewMate;
let assignmentPath;

beforeAll(async () => {
  scenario = await createPrivacyScenario(factories);
  const opportunity = await createUrgentOpportunity(scenario.activeCompany, {
    positions: [{ code: 'FAL2', count: 2 }],
  });
  const acceptance = { status: 'accepted', positionCode: 'FAL2' };
  await createOffer(opportunity, scenario.worker, acceptance);
  crewMate = await createMember(scenario.activeCompany);
  assignmentPath = `/assignments/${(await createOffer(opportunity, crewMate, acceptance)).id}`;
});

describe('name and position on an assignment', () => {
  it('are all that a crew mate sees', async () => {
    const { id, displayName } = scenario.worker;

    const { body } = await crewMate.api.get(assignmentPath).expect(200);

    expect(body.crewMates).toContainEqual({
      user: { id, displayName, photoKey: null },
      positionCode: 'FAL2',
    });
  });

  it.each([
    ['activeAdmin', 200],
    ['invitingAdmin', 403],
    ['formerAdmin', 403],
    ['otherWorker', 403],
    ['anonymous', 401],
  ])('answers the incident request of %s with %i', async (viewer, expectedStatus) => {
    const { body } = await crewMate.api.get(assignmentPath);

    const response = await scenario.viewerApis[viewer].get(
      `/opportunities/${body.opportunityId}/incident`,
    );

    expect(response.status).toBe(expectedStatus);
  });

  it.each([
    ['invitingAdmin', 403],
    ['formerAdmin', 403],
    ['otherWorker', 403],
    ['anonymous', 401],
  ])('answers the assignment request of %s with %i', async (viewer, expectedStatus) => {
    expect((await scenario.viewerApis[viewer].get(assignmentPath)).status).toBe(expectedStatus);
  });
});
