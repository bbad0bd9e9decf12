import { map } from 'lodash-es';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { PUSH_TIMEOUT_MS } from '../../src/modules/notifications/deliverNotifications.js';
import { setUpServer } from '../support/setUpServer.js';
import { createNotification, registerPushToken } from './factories.js';

const { server, createUser, runQueuedJobs, runJob } = setUpServer();

afterEach(() => {
  vi.useRealTimers();
  vi.restoreAllMocks();
});

const getUserRow = (user) => server.context.database('users').where({ id: user.id }).first();
const listPushes = (token) =>
  server.context.pushSender.sentMessages.filter((push) => push.token === token);

async function createRegisteredUser(overrides) {
  const user = await createUser(overrides);
  return { ...user, pushToken: await registerPushToken(user) };
}

async function notifyAndDeliver(user) {
  await createNotification(server.context, user);
  await runQueuedJobs();
}

/** Notifies `users` and returns a deliverNotifications payload for them. */
async function createJobPayload(users) {
  await Promise.all(users.map((user) => createNotification(server.context, user)));
  const query = server.context.database('notifications').whereIn('userId', map(users, 'id'));
  return { notificationIds: await query.pluck('id') };
}

describe('PUT /push-token', () => {
  it('records that alerts are enabled and when the app was opened', async () => {
    const user = await createRegisteredUser();

    expect(await getUserRow(user)).toMatchObject({
      alertsEnabled: true,
      lastOpenedAt: expect.any(Date),
    });
  });

  it.each([{ alertsEnabled: false }, { token: null }])(
    'records alerts off for %o',
    async (body) => {
      const user = await createRegisteredUser();

      await registerPushToken(user, body);

      expect((await getUserRow(user)).alertsEnabled).toBe(false);
    },
  );

  it("replaces the session's previous token", async () => {
    const user = await createRegisteredUser();
    await registerPushToken(user);

    await notifyAndDeliver(user);

    expect(listPushes(user.pushToken)).toEqual([]);
  });

  it('takes a token from the account that registered it before', async () => {
    const previousUser = await createRegisteredUser();
    await registerPushToken(await createUser(), { token: previousUser.pushToken });

    await notifyAndDeliver(previousUser);

    expect(listPushes(previousUser.pushToken)).toEqual([]);
  });
});

describe('deliverNotifications', () => {
  it("pushes the notification in the user's language", async () => {
    const user = await createRegisteredUser({ language: 'es' });

    await notifyAndDeliver(user);

    expect(listPushes(user.pushToken)).toMatchObject([
      { platform: 'android', message: { title: 'Juniper Ridge Fire te entregó equipo' } },
    ]);
  });

  it('pushes nothing of a muted type', async () => {
    const user = await createRegisteredUser({ mutedNotificationTypes: ['gear'] });

    await notifyAndDeliver(user);

    expect(listPushes(user.pushToken)).toEqual([]);
  });

  it('pushes nothing after sign-out', async () => {
    const user = await createRegisteredUser();
    await user.api.post('/auth/logout').expect(204);

    await notifyAndDeliver(user);

    expect(listPushes(user.pushToken)).toEqual([]);
  });

  it('repeats only the failed push on a retry', async () => {
    const users = [await createRegisteredUser(), await createRegisteredUser()];
    const payload = await createJobPayload(users);
    vi.spyOn(server.context.pushSender, 'send').mockRejectedValueOnce(new Error('unavailable'));
    await expect(runJob('deliverNotifications', payload)).rejects.toThrow('unavailable');

    await runJob('deliverNotifications', payload);

    expect(users.map((user) => listPushes(user.pushToken).length)).toEqual([1, 1]);
  });

  it('fails with a timeout when the sender hangs', async () => {
    const payload = await createJobPayload([await createRegisteredUser()]);
    vi.useFakeTimers({ toFake: ['setTimeout'] });
    vi.spyOn(server.context.pushSender, 'send').mockImplementation(() => {
      vi.advanceTimersByTime(PUSH_TIMEOUT_MS);
      vi.useRealTimers();
      return new Promise(() => {});
    });

    await expect(runJob('deliverNotifications', payload)).rejects.toThrow(/exceeded/);
  });
});
