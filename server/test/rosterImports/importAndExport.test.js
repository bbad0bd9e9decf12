import { parse } from 'csv-parse/sync';
import { describe, expect, it } from 'vitest';
import { consumeRateLimit } from '../../src/http/rateLimits.js';
import { INVITE_LIMIT } from '../../src/modules/memberships/invites.js';
import { setUpServer } from '../support/setUpServer.js';
import { buildCsv, importFile } from './importRequests.js';

const { server, createCompany, createUser, createMember, createCertification } = setUpServer();

const CONFIRM = { confirm: true };

const listMembershipRows = (company) =>
  server.context.database('memberships').where({ companyId: company.id }).orderBy('id');
const exportCsv = async (company) =>
  (await company.owner.api.get(`/companies/${company.id}/roster-export`).expect(200)).text;
const exportRecords = async (company) =>
  parse(await exportCsv(company), { bom: true, columns: true });

describe('POST /companies/:id/roster-imports', () => {
  it('classifies each row', async () => {
    const company = await createCompany();
    const { email } = await createMember(company);
    const content = `Name,Email\nA,a@example.com\nB,${email}\nC,A@example.com\nD,d@\nE,`;

    const { body } = await importFile(company, content);

    expect(body.rows).toMatchObject([
      { rowNumber: 2, status: 'new' },
      { rowNumber: 3, status: 'existing', membershipStatus: 'active' },
      { rowNumber: 4, status: 'duplicate', firstRowNumber: 2 },
      { rowNumber: 5, status: 'invalid', reason: 'invalid_email' },
      { rowNumber: 6, status: 'invalid', reason: 'missing_email' },
    ]);
  });

  it('invites nobody without confirm', async () => {
    const company = await createCompany();

    await importFile(company, buildCsv(3)).expect(200);

    expect(await listMembershipRows(company)).toEqual([]);
  });

  it('invites 2,000 rows', async () => {
    const company = await createCompany();

    const { body } = await importFile(company, buildCsv(2000), CONFIRM).expect(200);

    expect(body.invitedCount).toBe(2000);
    expect(await listMembershipRows(company)).toHaveLength(2000);
  });

  it('changes nothing when the same file is imported again', async () => {
    const company = await createCompany();
    await importFile(company, buildCsv(80), CONFIRM);
    const expectedRows = await listMembershipRows(company);

    await importFile(company, buildCsv(80), CONFIRM).expect(200);

    expect(await listMembershipRows(company)).toEqual(expectedRows);
  });

  it('invites each row once when two imports run together', async () => {
    const company = await createCompany();

    const responses = await Promise.all(
      [1, 2].map(() => importFile(company, buildCsv(5), CONFIRM).expect(200)),
    );

    expect(responses.map(({ body }) => body.invitedCount).sort()).toEqual([0, 5]);
  });

  it('does not invite a removed member again', async () => {
    const [company, worker] = [await createCompany(), await createUser()];
    const invite = await company.owner.api.post(`/companies/${company.id}/invites`, {
      userId: worker.id,
    });
    await worker.api.post(`/memberships/${invite.body.id}/accept`);
    await company.owner.api.delete(`/memberships/${invite.body.id}`);

    const { body } = await importFile(company, `Email\n${worker.email}`, CONFIRM);

    expect(body.rows).toMatchObject([{ status: 'existing', membershipStatus: 'removed' }]);
  });

  it('counts each invite toward the daily limit', async () => {
    const company = await createCompany();
    await consumeRateLimit(server.context, INVITE_LIMIT, company.owner.id, INVITE_LIMIT.points - 2);

    await importFile(company, buildCsv(3), CONFIRM).expect(429);
  });

  it('returns 403 for a member', async () => {
    const company = await createCompany();
    const member = await createMember(company);

    await member.api.post(`/companies/${company.id}/roster-imports`, { text: 'a' }).expect(403);
  });
});

describe('GET /companies/:id/roster-export', () => {
  it("has a column with each certification's latest expiry date", async () => {
    const company = await createCompany();
    const member = await createMember(company, { certifications: ['S130/190', 'CRWB(T)'] });
    await createCertification(member, 'Red card', { expiresOn: '2031-05-01' });
    await createCertification(member, 'Red card', { expiresOn: '2030-05-01' });

    expect(await exportRecords(company)).toMatchObject([
      {
        Name: 'Marisol Reyes',
        Email: member.email,
        'RED-CARD expires': '2031-05-01',
        'S-190 expires': 'No expiry',
        'Other certifications': 'CRWB(T) (No expiry)',
      },
    ]);
  });

  it('keeps a formula as text', async () => {
    const company = await createCompany();
    await createMember(company, { displayName: '=1+1' });

    expect(await exportRecords(company)).toMatchObject([{ Name: "'=1+1" }]);
  });

  it('omits a phone number that is not shared', async () => {
    const company = await createCompany();
    await createMember(company, { phone: '5415550142' });

    expect(await exportRecords(company)).toMatchObject([{ Phone: '' }]);
  });

  it.each(['en', 'es'])('imports back when the language is %s', async (language) => {
    const company = await createCompany();
    await company.owner.api.patch('/me', { language });
    const { email } = await createMember(company, { displayName: '=Muñoz, "José"' });

    const { body } = await importFile(await createCompany(), await exportCsv(company));

    expect(body.rows).toMatchObject([{ name: '=Muñoz, "José"', email, status: 'new' }]);
  });

  it("returns 403 for another company's admin", async () => {
    const [company, otherCompany] = [await createCompany(), await createCompany()];

    await otherCompany.owner.api.get(`/companies/${company.id}/roster-export`).expect(403);
  });
});
