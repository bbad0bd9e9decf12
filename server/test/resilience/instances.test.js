import { countBy } from 'lodash-es';
import { expect, it } from 'vitest';
import { createDeployment, sendOffers, startAlertPoll } from './createDeployment.js';

async function startTwoInstances() {
  const deployment = await createDeployment();
  const instances = await Promise.all([deployment.startInstance(), deployment.startInstance()]);
  return { ...deployment, instances };
}

it('delivers an offer sent through one instance to a worker on the other', async () => {
  const { createUrgentJob, instances } = await startTwoInstances();
  const job = await createUrgentJob({ memberCount: 1 });
  const { alerts } = await startAlertPoll(instances[1], job.members[0]);

  await sendOffers(instances[0], job, job.members);

  expect(await alerts).toEqual(['offerSent']);
});

it('fills exactly 20 openings from 50 accepts split across two instances', async () => {
  const { createUrgentJob, instances } = await startTwoInstances();
  const job = await createUrgentJob({ memberCount: 50, positionsNeeded: 20 });
  const offers = await sendOffers(instances[0], job, job.members);

  const responses = await Promise.all(
    offers.map((offer, index) =>
      instances[index % 2].getApi(job.members[index]).post(`/offers/${offer.id}/accept`),
    ),
  );

  expect(countBy(responses, ({ body }) => body.error?.code ?? body.status)).toEqual({
    accepted: 20,
    position_filled: 30,
  });
});

it('counts failed sign-ins across instances', async () => {
  const { createUser, instances } = await startTwoInstances();
  const { email } = await createUser();
  const failSignIn = (attempt) =>
    instances[attempt % 2].getApi().post('/auth/login', { email, password: 'wrong password' });
  for (let attempt = 0; attempt < 10; attempt += 1) await failSignIn(attempt).expect(401);

  expect((await failSignIn(10)).status).toBe(429);
});
