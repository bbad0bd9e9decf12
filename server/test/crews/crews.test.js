import { describe, expect, it } from 'vitest';
import { setUpServer } from '../support/setUpServer.js';

const { server, createCompany, createMember, createOffer, createUrgentOpportunity, insertRow } =
  setUpServer();

const DATES = { firstDate: '2030-07-01', lastDate: '2030-07-14' };
const ENGINE_POSITIONS = [
  { code: 'ENGB', count: 1 },
  { code: 'FFT2', count: 1 },
];

const postCrew = (company, overrides, user = company.owner) =>
  user.api.post(`/companies/${company.id}/crews`, {
    name: 'Engine 61',
    positions: ENGINE_POSITIONS,
    ...overrides,
  });

async function createEngineCrew() {
  const company = await createCompany();
  const engineBoss = await createMember(company, {
    displayName: 'Ana',
    certifications: ['ENGB', 'FFT2', 'Red card'],
  });
  const firefighter = await createMember(company, {
    displayName: 'Ben',
    certifications: ['FFT2', 'Red card'],
  });
  const memberIds = [engineBoss.id, firefighter.id];
  const { body: crew } = await postCrew(company, { memberIds }).expect(201);
  return { company, crew, engineBoss, firefighter, path: `/crews/${crew.id}` };
}

async function listCrews(company, query = DATES) {
  const path = `/companies/${company.id}/crews`;
  return (await company.owner.api.get(path).query(query).expect(200)).body.items;
}

describe('POST /companies/:id/crews', () => {
  it('returns the crew with the position of each member', async () => {
    const { crew, engineBoss, firefighter } = await createEngineCrew();

    expect(crew.members).toMatchObject([
      { userId: engineBoss.id, positionCode: 'ENGB' },
      { userId: firefighter.id, positionCode: 'FFT2' },
    ]);
  });

  it('returns 409 for a name that differs only in case', async () => {
    const { company } = await createEngineCrew();

    const { body } = await postCrew(company, { name: 'engine 61' }).expect(409);

    expect(body.error.code).toBe('crew_name_taken');
  });

  it('stores nothing when a member is not on the roster', async () => {
    const company = await createCompany();
    const stranger = await createMember(await createCompany());

    await postCrew(company, { memberIds: [stranger.id] }).expect(409);

    expect(await listCrews(company)).toEqual([]);
  });

  it('returns 403 to a member', async () => {
    const { company, engineBoss } = await createEngineCrew();

    await postCrew(company, { name: 'Crew 2' }, engineBoss).expect(403);
  });
});

describe('GET /companies/:id/crews', () => {
  it('reports that a complete crew can go', async () => {
    const { company } = await createEngineCrew();

    expect(await listCrews(company)).toMatchObject([{ name: 'Engine 61', canGo: true }]);
  });

  it('names the position that is short on the chosen dates', async () => {
    const { company, engineBoss } = await createEngineCrew();
    await insertRow('availability', {
      userId: engineBoss.id,
      date: DATES.lastDate,
      state: 'unavailable',
    });

    const [crew] = await listCrews(company);

    expect(crew).toMatchObject({
      canGo: false,
      positions: [
        { code: 'ENGB', coveredCount: 0 },
        { code: 'FFT2', coveredCount: 1 },
      ],
    });
  });

  it('reads the dates in the given time zone', async () => {
    const { company, engineBoss } = await createEngineCrew();
    // This assignment ends on the evening of June 30 in Oregon.
    const opportunity = await createUrgentOpportunity(company, {
      startsAt: '2030-06-25T00:00:00Z',
      endsAt: '2030-07-01T03:00:00Z',
    });
    await createOffer(opportunity, engineBoss, { status: 'accepted' });

    const [crew] = await listCrews(company, { ...DATES, timeZone: 'America/Los_Angeles' });

    expect(crew.canGo).toBe(true);
  });

  it('leaves out a member who was removed from the roster', async () => {
    const { company, engineBoss, firefighter } = await createEngineCrew();
    await server.context
      .database('memberships')
      .where({ id: firefighter.membership.id })
      .update({ status: 'removed' });

    expect(await listCrews(company)).toMatchObject([{ memberIds: [engineBoss.id], canGo: false }]);
  });

  it.each([
    ['lastDate', { ...DATES, lastDate: '2030-06-30' }],
    ['timeZone', { timeZone: 'Oregon' }],
  ])('returns 400 for an invalid %s', async (field, query) => {
    const { id, owner } = await createCompany();

    const { body } = await owner.api.get(`/companies/${id}/crews`).query(query).expect(400);

    expect(body.error.fields).toHaveProperty(field);
  });

  it('returns 403 to a member', async () => {
    const { company, engineBoss } = await createEngineCrew();

    await engineBoss.api.get(`/companies/${company.id}/crews`).expect(403);
  });
});

describe('/crews/:id', () => {
  it('gives the reason why a member cannot go', async () => {
    const { company, engineBoss, path } = await createEngineCrew();
    const date = DATES.firstDate;
    await insertRow('availability', { userId: engineBoss.id, date, state: 'unavailable' });

    const { body } = await company.owner.api.get(path).query(DATES).expect(200);

    expect(body.members[0].reasons).toEqual([{ code: 'unavailable', dates: [date] }]);
  });

  it('replaces the members', async () => {
    const { company, firefighter, path } = await createEngineCrew();

    const { body } = await company.owner.api
      .patch(path, { memberIds: [firefighter.id] })
      .expect(200);

    expect(body.memberIds).toEqual([firefighter.id]);
  });

  it('keeps the members on a rename', async () => {
    const { company, crew, path } = await createEngineCrew();

    const { body } = await company.owner.api.patch(path, { name: 'Engine 62' }).expect(200);

    expect(body).toEqual({ ...crew, name: 'Engine 62' });
  });

  it('deletes the crew', async () => {
    const { company, path } = await createEngineCrew();

    await company.owner.api.delete(path).expect(204);

    await company.owner.api.get(path).expect(404);
  });

  it.each(['get', 'patch', 'delete'])("refuses %s by another company's admin", async (method) => {
    const { path } = await createEngineCrew();
    const otherCompany = await createCompany();

    await otherCompany.owner.api[method](path).expect(403);
  });
});
