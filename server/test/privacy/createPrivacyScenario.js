import { subDays } from 'date-fns';
import { uploadTestFile } from '../files/fixtures.js';

export const AVAILABILITY_DATE = '2030-08-01';

async function createWorker({ createUser }) {
  const worker = await createUser({
    displayName: 'Ines Carvalho',
    bio: 'Sawyer on a hand crew.',
    yearsExperience: 17,
    homeBase: { lat: 43.123456, lng: -120.654321, label: 'Fort Rock, OR' },
    phone: '541-555-0111',
    emergencyContact: { name: 'Rui Carvalho', phone: '541-555-0122', relationship: 'Father' },
  });
  const { body: certification } = await worker.api
    .post('/me/certifications', {
      name: 'FAL2',
      issuedOn: '2024-03-09',
      expiresOn: '2039-03-09',
      fileKey: await uploadTestFile(worker, 'document'),
    })
    .expect(201);
  const { body: evaluation } = await worker.api
    .post('/me/evaluations', {
      title: 'Flat Top Fire evaluation',
      evaluatedOn: '2025-07-18',
      fileKey: await uploadTestFile(worker, 'document'),
    })
    .expect(201);
  const days = [{ date: AVAILABILITY_DATE, state: 'tentative' }];
  await worker.api.put('/me/availability', { days }).expect(200);
  return { ...worker, certification, evaluation };
}

/** Returns a company with the `membership` that its invite to `worker` created. */
async function createInvitingCompany({ createCompany }, worker) {
  const company = await createCompany();
  const { body: membership } = await company.owner.api
    .post(`/companies/${company.id}/invites`, { userId: worker.id })
    .expect(201);
  return { ...company, membership };
}

async function createEmployer(factories, worker) {
  const company = await createInvitingCompany(factories, worker);
  await worker.api
    .post(`/memberships/${company.membership.id}/accept`, { sharePhone: true })
    .expect(200);
  return company;
}

async function createFinishedAssignment(factories, company, worker) {
  const now = factories.server.context.clock.now();
  const opportunity = await factories.createUrgentOpportunity(company, {
    startsAt: subDays(now, 40),
    endsAt: subDays(now, 26),
  });
  return factories.createOffer(opportunity, worker, { status: 'accepted' });
}

/**
 * Creates a worker who has every kind of private data, and one viewer for each relationship to
 * that worker. The verification and the finished assignment belong to the active company.
 *
 * @param {object} factories The result of setUpServer.
 */
export async function createPrivacyScenario(factories) {
  const worker = await createWorker(factories);
  const activeCompany = await createEmployer(factories, worker);
  const invitingCompany = await createInvitingCompany(factories, worker);
  const formerCompany = await createEmployer(factories, worker);
  await formerCompany.owner.api.delete(`/memberships/${formerCompany.membership.id}`).expect(204);

  await activeCompany.owner.api
    .put(`/companies/${activeCompany.id}/verifications/${worker.certification.id}`)
    .expect(200);

  return {
    worker,
    activeCompany,
    invitingCompany,
    formerCompany,
    finishedAssignment: await createFinishedAssignment(factories, activeCompany, worker),
    viewerApis: {
      owner: worker.api,
      activeAdmin: activeCompany.owner.api,
      invitingAdmin: invitingCompany.owner.api,
      formerAdmin: formerCompany.owner.api,
      otherWorker: (await factories.createMember(activeCompany)).api,
      anonymous: factories.server.anonymousApi,
    },
  };
}
