import { describe, expect, it } from 'vitest';
import { setUpServer } from '../support/setUpServer.js';

const {
  server,
  createCertification,
  createCompany,
  createMember,
  createOpportunity,
  createUser,
  insertRow,
} = setUpServer();

async function listDoneSteps(user, path) {
  const { body } = await user.api.get(path).expect(200);
  return body.steps.filter(({ isDone }) => isDone).map(({ code }) => code);
}

describe('GET /me/checklist', () => {
  const path = '/me/checklist?today=2030-07-01';

  it('has no step done for a new worker', async () => {
    expect(await listDoneSteps(await createUser(), path)).toEqual([]);
  });

  it('has every step done for a worker who is ready', async () => {
    const member = await createMember(await createCompany(), {
      certifications: ['FFT2', 'Red card'],
      alertsEnabled: true,
    });
    await insertRow('availability', { userId: member.id, date: '2030-07-02', state: 'available' });

    expect(await listDoneSteps(member, path)).toEqual([
      'position',
      'redCard',
      'roster',
      'availability',
      'alerts',
    ]);
  });

  it('does not count an expired red card', async () => {
    const user = await createUser();
    await createCertification(user, 'Red card', { expiresOn: '2030-06-30' });

    expect(await listDoneSteps(user, path)).toEqual([]);
  });
});

describe('GET /companies/:id/checklist', () => {
  const getPath = (company) => `/companies/${company.id}/checklist`;

  it('has no step done for a new company', async () => {
    const company = await createCompany();

    expect(await listDoneSteps(company.owner, getPath(company))).toEqual([]);
  });

  it('marks the steps that the company has taken', async () => {
    const company = await createCompany();
    await createMember(company);
    await createOpportunity(company);
    await insertRow('crews', {
      companyId: company.id,
      name: 'Crew 2',
      positions: '[]',
      createdAt: server.context.clock.now(),
    });

    expect(await listDoneSteps(company.owner, getPath(company))).toEqual([
      'members',
      'crew',
      'opportunity',
    ]);
  });

  it('returns 403 to a member', async () => {
    const company = await createCompany();
    const member = await createMember(company);

    await member.api.get(getPath(company)).expect(403);
  });
});
