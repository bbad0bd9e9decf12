import { randomUUID } from 'node:crypto';
import { hashSync } from '@node-rs/argon2';
import { addDays, addHours } from 'date-fns';
import { createSession } from '../../src/modules/auth/sessions.js';
import { resolveCertification } from '../../src/modules/catalog/matching.js';
import { createApiClient } from './apiClient.js';

export const TEST_PASSWORD = 'correct horse battery';
const passwordHash = hashSync(TEST_PASSWORD);

/**
 * Factories that insert rows directly and take column overrides. They arrange a test; the
 * behavior under test goes through `user.api`.
 *
 * @param {{ context: object, url: string }} server
 */
export function createFactories(server) {
  const getNow = () => server.context.clock.now();

  async function insertRow(table, row) {
    const [insertedRow] = await server.context.database(table).insert(row).returning('*');
    return insertedRow;
  }

  /** Returns the `users` row with its `token` and a signed-in `api` client. */
  async function createUser(overrides) {
    const user = await insertRow('users', {
      email: `${randomUUID()}@example.com`,
      passwordHash,
      displayName: 'Marisol Reyes',
      isWorker: true,
      createdAt: getNow(),
      ...overrides,
    });
    const token = await createSession(server.context, user.id);
    return { ...user, token, api: createApiClient(server.url, token) };
  }

  async function createAdmin(company, { role = 'admin', ...overrides } = {}) {
    const admin = await createUser({ displayName: 'Dale Whitaker', isWorker: false, ...overrides });
    await insertRow('companyAdmins', { companyId: company.id, userId: admin.id, role });
    return admin;
  }

  /** Returns the `companies` row with its `owner`. */
  async function createCompany(overrides) {
    const company = await insertRow('companies', {
      name: 'Juniper Ridge Fire',
      type: 'company',
      region: 'NWCC',
      createdAt: getNow(),
      ...overrides,
    });
    return { ...company, owner: await createAdmin(company, { role: 'owner' }) };
  }

  function createMembership(company, user, overrides) {
    return insertRow('memberships', {
      companyId: company.id,
      userId: user.id,
      status: 'active',
      invitedAt: getNow(),
      ...overrides,
    });
  }

  function createCertification(user, name, overrides) {
    return insertRow('certifications', {
      userId: user.id,
      name,
      matchKeys: resolveCertification(name).matchKeys,
      issuer: 'NWCG',
      issuedOn: '2020-04-01',
      ...overrides,
    });
  }

  /** Returns a user with an active `membership` and the named `certifications`. */
  async function createMember(company, { certifications = [], ...overrides } = {}) {
    const user = await createUser(overrides);
    await Promise.all(certifications.map((name) => createCertification(user, name)));
    return { ...user, membership: await createMembership(company, user) };
  }

  function createOpportunity(company, { positions = [], ...overrides } = {}) {
    return insertRow('opportunities', {
      companyId: company.id,
      createdBy: company.owner.id,
      kind: 'job',
      title: 'Cedar Butte Fire',
      region: company.region,
      lat: 44.0582,
      lng: -121.3153,
      locationLabel: 'Bend, OR',
      timeZone: 'America/Los_Angeles',
      startsAt: addDays(getNow(), 1),
      endsAt: addDays(getNow(), 15),
      positionsNeeded: positions.reduce((total, { count }) => total + count, 0) || 1,
      positions: JSON.stringify(positions),
      status: 'open',
      createdAt: getNow(),
      ...overrides,
    });
  }

  function createUrgentOpportunity(company, overrides) {
    return createOpportunity(company, { urgent: true, ...overrides });
  }

  function createOffer(opportunity, user, overrides) {
    return insertRow('offers', {
      opportunityId: opportunity.id,
      userId: user.id,
      status: 'sent',
      sentAt: getNow(),
      expiresAt: addHours(getNow(), 2),
      startsAt: opportunity.reportAt ?? opportunity.startsAt,
      endsAt: opportunity.endsAt,
      ...overrides,
    });
  }

  return {
    insertRow,
    createUser,
    createAdmin,
    createCompany,
    createMembership,
    createCertification,
    createMember,
    createOpportunity,
    createUrgentOpportunity,
    createOffer,
  };
}
