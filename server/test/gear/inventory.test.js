import { beforeAll, describe, expect, it } from 'vitest';
import { markGearUnreturned } from '../../src/modules/gear/markGearUnreturned.js';
import { setUpServer } from '../support/setUpServer.js';
import { createGearFactories } from './gearFactories.js';

const testServer = setUpServer();
const { server, createCompany, createMember } = testServer;
const { createGearItem, createIssuedItem } = createGearFactories(testServer);

const listNames = ({ body }) => body.items.map(({ name }) => name);

describe('POST /companies/:id/gear', () => {
  it('adds an item to stock', async () => {
    const { id, owner } = await createCompany();

    const { body } = await owner.api
      .post(`/companies/${id}/gear`, { name: 'Pulaski', serial: 'P-7' })
      .expect(201);

    expect(body).toMatchObject({ serial: 'P-7', condition: 'good', status: 'in_stock' });
  });

  it('creates one item for concurrent requests with the same clientRequestId', async () => {
    const { id, owner } = await createCompany();
    const input = { name: 'Pulaski', clientRequestId: 'request-1' };

    await Promise.all([1, 2].map(() => owner.api.post(`/companies/${id}/gear`, input).expect(201)));

    expect(listNames(await owner.api.get(`/companies/${id}/gear`))).toEqual(['Pulaski']);
  });

  it('applies the fields of an edited retry to the first item', async () => {
    const { id, owner } = await createCompany();
    const addItem = (fields) =>
      owner.api.post(`/companies/${id}/gear`, { ...fields, clientRequestId: 'request-1' });
    const { body: item } = await addItem({ name: 'Pulaski', serial: 'P-7' });

    const { body } = await addItem({ name: 'McLeod' }).expect(201);

    expect(body).toMatchObject({ id: item.id, name: 'McLeod', serial: null });
  });

  it('stores a blank serial as null', async () => {
    const { id, owner } = await createCompany();

    const { body } = await owner.api.post(`/companies/${id}/gear`, { name: 'Saw', serial: ' ' });

    expect(body.serial).toBeNull();
  });
});

describe('GET /companies/:id/gear', () => {
  let company;
  let holder;
  const listGear = (query) => company.owner.api.get(`/companies/${company.id}/gear`).query(query);

  beforeAll(async () => {
    company = await createCompany();
    holder = await createMember(company, { displayName: 'Tom Becker' });
    const otherHolder = await createMember(company);
    await createGearItem(company, { name: 'Chainsaw', serial: 'MS_462', condition: 'damaged' });
    await createGearItem(company, { name: 'Helmet', assignedTo: holder.id, dueBack: '2199-01-01' });
    await createGearItem(company, { name: 'Pack', serial: 'MS-1', retired: true });
    await createGearItem(company, {
      name: 'Radio',
      assignedTo: otherHolder.id,
      dueBack: '2020-01-01',
    });
    await createGearItem(await createCompany(), { name: 'Drip torch' });
  });

  it.each([
    [{}, ['Chainsaw', 'Helmet', 'Radio']],
    [{ filter: 'in_stock' }, ['Chainsaw']],
    [{ filter: 'issued' }, ['Helmet', 'Radio']],
    [{ filter: 'overdue' }, ['Radio']],
    [{ filter: 'damaged' }, ['Chainsaw']],
    [{ filter: 'retired' }, ['Pack']],
    [{ search: 'HELM' }, ['Helmet']],
    [{ search: 'ms_4' }, ['Chainsaw']],
    [{ search: 'becker' }, ['Helmet']],
    [{ search: '%' }, []],
  ])('with %j lists %j', async (query, expectedNames) => {
    expect(listNames(await listGear(query).expect(200))).toEqual(expectedNames);
  });

  it('filters by holder', async () => {
    expect(listNames(await listGear({ assignedTo: holder.id }))).toEqual(['Helmet']);
  });

  it('continues from nextCursor', async () => {
    const { body } = await listGear({ limit: 2 });

    expect(listNames(await listGear({ cursor: body.nextCursor }))).toEqual(['Radio']);
  });
});

describe('GET /me/gear', () => {
  it("lists only the user's items, with their company", async () => {
    const { company, member, item } = await createIssuedItem();
    await createGearItem(company, { assignedTo: (await createMember(company)).id });

    const { body } = await member.api.get('/me/gear').expect(200);

    expect(body.items).toMatchObject([{ id: item.id, company: { id: company.id } }]);
  });

  it('keeps an item issued until its due date has ended in Hawaii', async () => {
    const { member } = await createIssuedItem({ dueBack: '2026-08-09' });
    server.context.clock.set('2026-08-09T23:30:00-10:00');

    const { body } = await member.api.get('/me/gear');

    expect(body.items[0].status).toBe('issued');
  });
});

describe('PATCH /gear/:id', () => {
  it('records a change of condition in the history', async () => {
    const { owner, item } = await createIssuedItem();

    const { body } = await owner.api.patch(`/gear/${item.id}`, { condition: 'worn' }).expect(200);

    expect(body.history).toMatchObject([{ type: 'condition_changed', condition: 'worn' }]);
  });

  it('writes off an issued item on retirement and records its last holder', async () => {
    const { owner, member, item } = await createIssuedItem();

    const { body } = await owner.api.patch(`/gear/${item.id}`, { retired: true });

    expect(body).toMatchObject({
      status: 'retired',
      assignedTo: null,
      history: [{ type: 'retired', holder: { id: member.id } }],
    });
  });

  it('restores a retired item to stock', async () => {
    const company = await createCompany();
    const item = await createGearItem(company, { retired: true });

    const { body } = await company.owner.api.patch(`/gear/${item.id}`, { retired: false });

    expect(body.status).toBe('in_stock');
  });

  it('returns 409 for a due date on an item in stock', async () => {
    const company = await createCompany();
    const item = await createGearItem(company);

    const { body } = await company.owner.api
      .patch(`/gear/${item.id}`, { dueBack: '2199-01-01' })
      .expect(409);

    expect(body.error.code).toBe('gear_not_issued');
  });
});

describe('markGearUnreturned', () => {
  it('detaches the holder and marks the item unreturned', async () => {
    const { owner, member, item } = await createIssuedItem();

    await markGearUnreturned(server.context, member.id);

    const { body } = await owner.api.get(`/gear/${item.id}`);
    expect(body).toMatchObject({ status: 'unreturned', holder: null });
  });
});

describe.each([
  ['the holder', async ({ member }) => member],
  ["another company's admin", async () => (await createCompany()).owner],
])('access by %s', (role, getCaller) => {
  it.each([
    ['get', '/companies/:companyId/gear'],
    ['post', '/companies/:companyId/gear'],
    ['post', '/companies/:companyId/gear/issue'],
    ['get', '/gear/:itemId'],
    ['patch', '/gear/:itemId'],
    ['post', '/gear/:itemId/return'],
  ])('returns 403 for %s %s', async (method, template) => {
    const { company, member, item } = await createIssuedItem();
    const caller = await getCaller({ member });
    const path = template.replace(':companyId', company.id).replace(':itemId', item.id);
    const body = { name: 'Saw', condition: 'good', userId: member.id, gearItemIds: [item.id] };

    const response = await caller.api[method](path, method === 'get' ? undefined : body);

    expect(response.status).toBe(403);
  });
});
