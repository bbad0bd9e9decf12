import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { downloadFile, uploadTestFile } from '../files/fixtures.js';
import { setUpServer } from '../support/setUpServer.js';

const { createUser, createCompany, createAdmin, createMember } = setUpServer();

const FIELDS = {
  name: 'Cascade Wildland',
  type: 'company',
  region: 'NWCC',
  description: 'Hand crews and engines.',
};

describe('POST /companies', () => {
  it('returns the company with its creator as the owner', async () => {
    const user = await createUser();

    const { body } = await user.api.post('/companies', FIELDS).expect(201);

    expect(body).toMatchObject({ ...FIELDS, createdBy: user.id, role: 'owner', media: [] });
  });

  it('creates one company for a retried request', async () => {
    const user = await createUser();
    const request = { ...FIELDS, clientRequestId: randomUUID() };

    await user.api.post('/companies', request).expect(201);
    await user.api.post('/companies', request).expect(201);

    expect((await user.api.get('/me')).body.companies).toHaveLength(1);
  });

  it('applies the fields of an edited retry to the first company', async () => {
    const user = await createUser();
    const request = { ...FIELDS, clientRequestId: randomUUID() };
    const { body: company } = await user.api.post('/companies', request);
    const edits = { name: 'Cascade Fire', logoKey: await uploadTestFile(user, 'photo') };

    const { body } = await user.api.post('/companies', { ...request, ...edits }).expect(201);

    expect(body).toMatchObject({ id: company.id, ...edits });
  });

  it("creates nothing when the logo is another user's file", async () => {
    const user = await createUser();
    const logoKey = await uploadTestFile(await createUser(), 'photo');

    await user.api.post('/companies', { ...FIELDS, logoKey }).expect(403);

    expect((await user.api.get('/me')).body.companies).toEqual([]);
  });

  it.each([
    ['name', '  '],
    ['type', 'club'],
    ['region', 'Northwest'],
    ['description', 'a'.repeat(2001)],
  ])('returns 400 for an invalid %s', async (field, value) => {
    const user = await createUser();

    const { body } = await user.api.post('/companies', { ...FIELDS, [field]: value }).expect(400);

    expect(Object.keys(body.error.fields)).toEqual([field]);
  });
});

describe('GET /companies/:id', () => {
  it('returns the page without a role to a stranger', async () => {
    const company = await createCompany(FIELDS);
    const stranger = await createUser();

    const { body } = await stranger.api.get(`/companies/${company.id}`).expect(200);

    expect(body).toMatchObject({ ...FIELDS, role: null });
  });

  it('returns 404 for an unknown id', async () => {
    const user = await createUser();

    expect((await user.api.get(`/companies/${randomUUID()}`)).status).toBe(404);
  });
});

describe('PATCH /companies/:id', () => {
  let company;
  beforeEach(async () => {
    company = await createCompany(FIELDS);
  });
  const patchCompany = (user, changes) => user.api.patch(`/companies/${company.id}`, changes);

  async function setNewLogo() {
    const logoKey = await uploadTestFile(company.owner, 'photo');
    await patchCompany(company.owner, { logoKey }).expect(200);
    return logoKey;
  }

  it('changes only the given fields for an admin', async () => {
    const { body } = await patchCompany(await createAdmin(company), { name: 'Cascade Fire' });

    expect(body).toMatchObject({ ...FIELDS, name: 'Cascade Fire' });
  });

  it("keeps another admin's logo when its key is sent again", async () => {
    const logoKey = await setNewLogo();

    const { body } = await patchCompany(await createAdmin(company), { logoKey }).expect(200);

    expect(body.logoKey).toBe(logoKey);
  });

  it('deletes the replaced logo', async () => {
    const previousLogoKey = await setNewLogo();

    await setNewLogo();

    expect((await downloadFile(company.owner, previousLogoKey)).status).toBe(404);
  });

  it('removes the logo for a null logoKey', async () => {
    await setNewLogo();

    expect((await patchCompany(company.owner, { logoKey: null })).body.logoKey).toBeNull();
  });

  it.each([
    ['a stranger', () => createUser()],
    ['a member', () => createMember(company)],
    ["another company's owner", async () => (await createCompany()).owner],
  ])('returns 403 to %s', async (_, createViewer) => {
    expect((await patchCompany(await createViewer(), { name: 'Renamed' })).status).toBe(403);
  });
});
