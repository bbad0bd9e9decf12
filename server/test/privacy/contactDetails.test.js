import { describe, expect, it } from 'vitest';
import { setUpServer } from '../support/setUpServer.js';

const PHONE = '541-555-0111';

const { createUser, createCompany, createMember, createOpportunity } = setUpServer();

async function getProfile(viewer, user) {
  return (await viewer.api.get(`/users/${user.id}`).expect(200)).body;
}

async function applyToJob(user, company) {
  const { id } = await createOpportunity(company);
  const { body } = await user.api
    .post(`/opportunities/${id}/applications`, { type: 'applied', sharePhone: true })
    .expect(201);
  return body;
}

describe('phone', () => {
  it('is visible to any signed-in user when phoneVisible is true', async () => {
    const user = await createUser({ phone: PHONE, phoneVisible: true });

    expect((await getProfile(await createUser(), user)).phone).toBe(PHONE);
  });

  it('is hidden from an active company that it is not shared with', async () => {
    const company = await createCompany();
    const member = await createMember(company, { phone: PHONE });

    expect((await getProfile(company.owner, member)).phone).toBeNull();
  });

  it('is visible to a company that an application shares it with', async () => {
    const [user, company] = await Promise.all([createUser({ phone: PHONE }), createCompany()]);
    await applyToJob(user, company);

    expect((await getProfile(company.owner, user)).phone).toBe(PHONE);
  });

  it('is hidden after the application is withdrawn', async () => {
    const [user, company] = await Promise.all([createUser({ phone: PHONE }), createCompany()]);
    const application = await applyToJob(user, company);

    await user.api.post(`/applications/${application.id}/withdraw`).expect(200);

    expect((await getProfile(company.owner, user)).phone).toBeNull();
  });
});

describe('email', () => {
  it('stays visible to a former company that typed it', async () => {
    const [user, company] = await Promise.all([createUser(), createCompany()]);
    const { body: membership } = await company.owner.api.post(`/companies/${company.id}/invites`, {
      email: user.email,
    });
    await user.api.post(`/memberships/${membership.id}/accept`).expect(200);

    await company.owner.api.delete(`/memberships/${membership.id}`).expect(204);

    expect((await getProfile(company.owner, user)).email).toBe(user.email);
  });

  it('is hidden from a company that the user applied to', async () => {
    const [user, company] = await Promise.all([createUser(), createCompany()]);
    await applyToJob(user, company);

    expect((await getProfile(company.owner, user)).email).toBeNull();
  });
});
