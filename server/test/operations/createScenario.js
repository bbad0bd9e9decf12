import { randomUUID } from 'node:crypto';
import { addDays, subDays } from 'date-fns';
import { uploadTestFile } from '../files/fixtures.js';

async function createUsers(factories, company) {
  const { server, createAdmin, createCompany, createMember, createUser } = factories;
  const removedAdmin = await createAdmin(company);
  await server.context.database('companyAdmins').where({ userId: removedAdmin.id }).delete();
  return {
    owner: company.owner,
    admin: await createAdmin(company),
    // The worker who holds the scenario's certification, offers and application.
    holder: await createMember(company, { certifications: ['FFT2'] }),
    member: await createMember(company, { certifications: ['FFT2'] }),
    invitee: await createUser(),
    stranger: await createUser(),
    otherAdmin: (await createCompany()).owner,
    removedAdmin,
  };
}

async function createWorkRecords(factories, company, holder) {
  const { server, insertRow, createOffer, createOpportunity, createUrgentOpportunity } = factories;
  const now = server.context.clock.now();
  const createUrgentJob = (startsAt) =>
    createUrgentOpportunity(company, {
      startsAt,
      endsAt: addDays(startsAt, 5),
      positionsNeeded: 3,
    });

  const job = await createOpportunity(company, { positionsNeeded: 3 });
  const callout = await createUrgentJob(addDays(now, 30));
  const incident = await createUrgentJob(subDays(now, 1));
  return {
    job,
    callout,
    incident,
    draft: await createOpportunity(company, { status: 'draft' }),
    offer: await createOffer(callout, holder),
    assignment: await createOffer(incident, holder, { status: 'accepted' }),
    application: await insertRow('applications', {
      opportunityId: job.id,
      userId: holder.id,
      type: 'applied',
      status: 'pending',
      createdAt: now,
    }),
    guest: await insertRow('manifestGuests', {
      opportunityId: incident.id,
      name: 'Lee Ortiz',
      createdAt: now,
    }),
  };
}

/** Creates one company with a record of every kind, and a user in every relation to it. */
export async function createScenario(factories) {
  const { server, insertRow, createCertification, createCompany, createMembership, createUser } =
    factories;
  const createdAt = server.context.clock.now();
  const joinCode = randomUUID().replace(/[-01]/g, '').slice(0, 8).toUpperCase();
  const company = await createCompany({ joinCode });
  const companyId = company.id;
  const users = await createUsers(factories, company);
  const { holder, owner, invitee } = users;

  const insertFile = (user, purpose) =>
    insertRow('files', {
      uploaderId: user.id,
      purpose,
      mimeType: 'image/jpeg',
      sizeBytes: 1,
      fileName: 'file.jpg',
      createdAt,
    });
  const insertGearItem = (assignedTo) =>
    insertRow('gearItems', { companyId, name: 'Radio', condition: 'good', assignedTo, createdAt });

  return {
    users,
    company,
    ...(await createWorkRecords(factories, company, holder)),
    invite: await createMembership(company, invitee, { status: 'invited' }),
    joinRequest: await createMembership(company, await createUser(), { status: 'requested' }),
    certification: await createCertification(holder, 'S-130'),
    evaluation: await insertRow('evaluations', {
      userId: holder.id,
      title: 'Flat Top Fire',
      evaluatedOn: '2026-08-01',
      fileKey: await uploadTestFile(holder, 'document'),
    }),
    unattachedDocument: await insertFile(holder, 'document'),
    unattachedVideo: await insertFile(holder, 'video'),
    unattachedPhoto: await insertFile(owner, 'photo'),
    media: await insertRow('media', {
      companyId,
      kind: 'photo',
      fileKey: (await insertFile(owner, 'photo')).key,
      createdAt,
    }),
    crew: await insertRow('crews', {
      companyId,
      name: 'Crew 2',
      positions: JSON.stringify([{ code: 'FFT2', count: 2 }]),
      createdAt,
    }),
    post: await insertRow('posts', {
      authorId: owner.id,
      companyId,
      text: 'Crew 2 is home.',
      createdAt,
    }),
    stockItem: await insertGearItem(null),
    issuedItem: await insertGearItem(holder.id),
    notification: await insertRow('notifications', {
      userId: holder.id,
      type: 'offer',
      event: 'testAlert',
      targetId: holder.id,
      createdAt,
    }),
  };
}
