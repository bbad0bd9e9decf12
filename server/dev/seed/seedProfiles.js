import { getSeedDate } from './seedDates.js';
import { storeSeedDocument, storeSeedPhoto } from './seedFiles.js';

const MEMBER_COUNT_WITH_DOCUMENTS = 10;
const WORKERS_PER_PHOTO = 9;

const EVALUATIONS = [
  { title: 'Flat Top Fire evaluation', dayOffset: -24 },
  { title: 'End-of-season crew review', dayOffset: -290 },
];

async function attachRedCard(context, worker) {
  const selectRedCard = () =>
    context.database('certifications').where({ userId: worker.id, name: 'RED-CARD' });
  if (!(await selectRedCard().first('id'))) return;

  const title = `Red card, ${worker.displayName}`;
  const fileKey = await storeSeedDocument(context, { userId: worker.id, title });
  await selectRedCard().update({ fileKey });
}

async function addEvaluations(context, worker) {
  for (const { title, dayOffset } of EVALUATIONS.slice(0, worker.yearsExperience)) {
    await context.database('evaluations').insert({
      userId: worker.id,
      title,
      evaluatedOn: getSeedDate(context.clock, dayOffset),
      fileKey: await storeSeedDocument(context, { userId: worker.id, title }),
    });
  }
}

async function addPhoto(context, worker, variant) {
  const photoKey = await storeSeedPhoto(context, { userId: worker.id, variant });
  await context.database('users').where({ id: worker.id }).update({ photoKey });
}

/** Gives some workers a card file, evaluations or a photo. The others show their initials. */
export async function seedProfiles(context, { users, workers, juniperMembers }) {
  const documentOwners = new Set([
    users.squadBoss,
    users.assigned,
    ...juniperMembers.slice(0, MEMBER_COUNT_WITH_DOCUMENTS),
  ]);
  for (const worker of documentOwners) {
    await attachRedCard(context, worker);
    await addEvaluations(context, worker);
  }

  const photoOwners = workers.filter((worker, index) => (index + 1) % WORKERS_PER_PHOTO === 0);
  for (const [variant, worker] of photoOwners.entries()) await addPhoto(context, worker, variant);
}
