import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { listVerifications } from '../../src/modules/readiness/verifications.js';
import { setUpServer } from '../support/setUpServer.js';

const { server, createAdmin, createCertification, createCompany, createMembership, createUser } =
  setUpServer();

async function createMemberCertification(membershipOverrides) {
  const company = await createCompany();
  const member = await createUser();
  await createMembership(company, member, membershipOverrides);
  const certification = await createCertification(member, 'FFT1');
  const path = `/companies/${company.id}/verifications/${certification.id}`;
  const listVisibleTo = (viewer) =>
    listVerifications(server.context, {
      certificationIds: [certification.id],
      viewerId: viewer.id,
    });
  return { company, member, path, listVisibleTo };
}

describe('PUT /companies/:id/verifications/:certificationId', () => {
  it('records the admin who verified', async () => {
    const { company, path } = await createMemberCertification();

    const { body } = await company.owner.api.put(path).expect(200);

    expect(body).toMatchObject({ companyId: company.id, verifiedBy: { id: company.owner.id } });
  });

  it('keeps the first verification on a repeat by another admin', async () => {
    const { company, path } = await createMemberCertification();
    const secondAdmin = await createAdmin(company);
    const first = await company.owner.api.put(path).expect(200);

    const second = await secondAdmin.api.put(path).expect(200);

    expect(second.body).toEqual(first.body);
  });

  it.each(['invited', 'removed'])('returns 403 when the membership is %s', async (status) => {
    const { company, path } = await createMemberCertification({ status });

    await company.owner.api.put(path).expect(403);
  });

  it('returns 403 to the holder', async () => {
    const { member, path } = await createMemberCertification();

    await member.api.put(path).expect(403);
  });

  it("returns 403 to another company's admin", async () => {
    const { path } = await createMemberCertification();
    const otherCompany = await createCompany();

    await otherCompany.owner.api.put(path).expect(403);
  });

  it('returns 404 for an unknown certification', async () => {
    const { id, owner } = await createCompany();

    await owner.api.put(`/companies/${id}/verifications/${randomUUID()}`).expect(404);
  });
});

describe('DELETE /companies/:id/verifications/:certificationId', () => {
  it('removes the verification', async () => {
    const { company, member, path, listVisibleTo } = await createMemberCertification();
    await company.owner.api.put(path).expect(200);

    await company.owner.api.delete(path).expect(204);

    expect(await listVisibleTo(member)).toEqual([]);
  });

  it('returns 403 to the holder', async () => {
    const { member, path } = await createMemberCertification();

    await member.api.delete(path).expect(403);
  });
});

describe('listVerifications', () => {
  it('shows a verification to the holder', async () => {
    const { company, member, path, listVisibleTo } = await createMemberCertification();
    await company.owner.api.put(path).expect(200);

    expect(await listVisibleTo(member)).toMatchObject([{ companyId: company.id }]);
  });

  it("hides a verification from the holder's other company", async () => {
    const { company, member, path, listVisibleTo } = await createMemberCertification();
    const otherCompany = await createCompany();
    await createMembership(otherCompany, member);
    await company.owner.api.put(path).expect(200);

    expect(await listVisibleTo(otherCompany.owner)).toEqual([]);
  });
});
