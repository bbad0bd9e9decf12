import { randomUUID } from 'node:crypto';
import { createNotifications } from '../../src/modules/notifications/createNotifications.js';

/** Notifies `user` that `companyName` issued gear, in the transaction of `context` if it has one. */
export function createNotification(context, user, { companyName = 'Juniper Ridge Fire' } = {}) {
  return createNotifications(context, [
    {
      userId: user.id,
      event: 'gearIssued',
      targetId: randomUUID(),
      params: { companyName, itemNames: 'Fire shelter' },
    },
  ]);
}

/** Registers a new push token for the session of `user` and returns it. */
export async function registerPushToken(user, fields) {
  const body = { token: randomUUID(), platform: 'android', ...fields };
  await user.api.put('/push-token', body).expect(204);
  return body.token;
}
