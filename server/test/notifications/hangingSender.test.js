import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { enqueueJob } from '../../src/jobs/enqueueJob.js';
import { startJobRunner } from '../../src/jobs/jobRunner.js';
import { PUSH_TIMEOUT_MS } from '../../src/modules/notifications/deliverNotifications.js';
import { setUpServer } from '../support/setUpServer.js';
import { createNotification, registerPushToken } from './factories.js';

// More than one worker pool runs at once.
const PUSH_JOB_COUNT = 12;

const pushSender = { send: vi.fn() };
const { server, createUser } = setUpServer({ pushSender });

describe('while the push sender hangs', () => {
  let user;
  let jobRunner;
  let releaseSender;

  beforeEach(async () => {
    const pendingSend = new Promise((resolve) => {
      releaseSender = resolve;
    });
    pushSender.send.mockReset().mockReturnValue(pendingSend);
    user = await createUser();
    await registerPushToken(user);
    for (let index = 0; index < PUSH_JOB_COUNT; index += 1) {
      await createNotification(server.context, user);
    }
    jobRunner = await startJobRunner(server.context);
    await vi.waitUntil(() => pushSender.send.mock.calls.length > 0, { timeout: PUSH_TIMEOUT_MS });
  });

  afterEach(async () => {
    releaseSender();
    await jobRunner.stop();
  });

  it('delivers a live alert', async () => {
    const { nextCursor } = (await user.api.get('/notifications/live')).body;

    await user.api.post('/notifications/test').expect(204);

    const { body } = await user.api.get(`/notifications/live?cursor=${nextCursor}`);
    expect(body.items).toMatchObject([{ event: 'testAlert' }]);
  });

  it('runs another job before the first push times out', async () => {
    const selectSession = () => server.context.database('sessions').where({ userId: user.id });
    await selectSession().update({ expiresAt: new Date(0) });

    await enqueueJob(server.context, 'deleteExpiredCredentials', {});

    await expect.poll(async () => selectSession(), { timeout: PUSH_TIMEOUT_MS / 2 }).toEqual([]);
  });
});
