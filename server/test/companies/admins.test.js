import { beforeEach, describe, expect, it } from 'vitest';
import { setUpServer } from '../support/setUpServer.js';

const { createUser, createCompany, createAdmin, createMember, listNotificationEvents } =
  setUpServer();

let company;
let admin;
beforeEach(async () => {
  company = await createCompany();
  admin = await createAdmin(company, { displayName: 'Ada Whitehorse' });
});

const getPath = () => `/companies/${company.id}/admins`;
const getRole = async (user) => (await user.api.get(`/companies/${company.id}`)).body.role;

describe('GET /companies/:id/admins', () => {
  it('lists the owner first', async () => {
    const { body } = await admin.api.get(getPath()).expect(200);

    expect(body.items.map(({ userId }) => userId)).toEqual([company.owner.id, admin.id]);
  });

  it('continues from a cursor', async () => {
    const firstPage = await admin.api.get(getPath()).query({ limit: 1 });

    const { body } = await admin.api.get(getPath()).query({ cursor: firstPage.body.nextCursor });

    expect(body).toMatchObject({ items: [{ userId: admin.id }], nextCursor: null });
  });

  it('returns 403 to a member', async () => {
    const member = await createMember(company);

    expect((await member.api.get(getPath())).status).toBe(403);
  });
});

describe('POST /companies/:id/admins', () => {
  const addAdmin = (target, viewer = company.owner) => viewer.api.post(getPath(), target);

  it('adds an account by id', async () => {
    const user = await createUser();

    await addAdmin({ userId: user.id }).expect(201);

    expect(await getRole(user)).toBe('admin');
  });

  it('adds an account by email in any case', async () => {
    const user = await createUser();

    const { body } = await addAdmin({ email: user.email.toUpperCase() }).expect(201);

    expect(body.userId).toBe(user.id);
  });

  it('notifies the new admin', async () => {
    const user = await createUser();

    await addAdmin({ userId: user.id });

    expect(await listNotificationEvents(user)).toEqual(['adminAdded']);
  });

  it('returns 404 for an email without an account', async () => {
    const { body } = await addAdmin({ email: 'nobody@example.com' }).expect(404);

    expect(body.error.code).toBe('account_not_found');
  });

  it('returns 409 for an existing admin', async () => {
    expect((await addAdmin({ userId: admin.id })).status).toBe(409);
  });

  it('returns 403 to an admin who is not the owner', async () => {
    const user = await createUser();

    expect((await addAdmin({ userId: user.id }, admin)).status).toBe(403);
  });
});

describe('DELETE /companies/:id/admins/:userId', () => {
  const removeAdmin = (viewer, target) => viewer.api.delete(`${getPath()}/${target.id}`);

  it("ends the admin's access", async () => {
    await removeAdmin(company.owner, admin).expect(204);

    expect(await getRole(admin)).toBeNull();
  });

  it('notifies the removed admin', async () => {
    await removeAdmin(company.owner, admin);

    expect(await listNotificationEvents(admin)).toEqual(['adminRemoved']);
  });

  it('lets an admin step down', async () => {
    await removeAdmin(admin, admin).expect(204);

    expect(await getRole(admin)).toBeNull();
  });

  it('returns 403 when an admin removes another admin', async () => {
    expect((await removeAdmin(await createAdmin(company), admin)).status).toBe(403);
  });

  it('returns 409 when the owner removes themselves', async () => {
    const { body } = await removeAdmin(company.owner, company.owner).expect(409);

    expect(body.error.code).toBe('owner_must_transfer');
  });
});

describe('PUT /companies/:id/owner', () => {
  const transferOwnership = (target, viewer = company.owner) =>
    viewer.api.put(`/companies/${company.id}/owner`, { userId: target.id });

  it('swaps the roles of the owner and the admin', async () => {
    await transferOwnership(admin).expect(200);

    expect([await getRole(admin), await getRole(company.owner)]).toEqual(['owner', 'admin']);
  });

  it('notifies the new owner', async () => {
    await transferOwnership(admin);

    expect(await listNotificationEvents(admin)).toEqual(['ownershipTransferred']);
  });

  it('applies one of two concurrent transfers', async () => {
    const otherAdmin = await createAdmin(company);

    const responses = await Promise.all([transferOwnership(admin), transferOwnership(otherAdmin)]);

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 403]);
  });

  it.each([
    ['a user who is not an admin', () => createUser()],
    ['the owner', () => company.owner],
  ])('returns 409 for a transfer to %s', async (_, getTarget) => {
    expect((await transferOwnership(await getTarget())).status).toBe(409);
  });

  it('returns 403 to an admin', async () => {
    expect((await transferOwnership(admin, admin)).status).toBe(403);
  });
});
