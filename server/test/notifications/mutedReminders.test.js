import { beforeEach, describe, expect, it } from 'vitest';
import { createGearFactories } from '../gear/gearFactories.js';
import { setUpServer } from '../support/setUpServer.js';
import { registerPushToken } from './factories.js';

const testServer = setUpServer();
const { server, createCertification, createCompany, createMember, runJob, runQueuedJobs } =
  testServer;
const { createGearItem } = createGearFactories(testServer);

async function sendExpiryReminder(company, member) {
  await createCertification(member, 'Red card', { expiresOn: '2030-07-20' });
  await runJob('sendCertificationReminders');
}

async function sendReadinessReminder(company) {
  await company.owner.api.post(`/companies/${company.id}/readiness/reminders`).expect(200);
}

async function sendGearReminder(company, member) {
  await createGearItem(company, { assignedTo: member.id, dueBack: '2030-06-20' });
  await runJob('sendOverdueGearReminders');
}

/** Sends a reminder to a new member and returns the number of messages on each channel. */
async function countDeliveries(sendReminder, mutedNotificationTypes) {
  const { pushSender, mailSender } = server.context;
  const company = await createCompany();
  const member = await createMember(company, { mutedNotificationTypes });
  const pushToken = await registerPushToken(member);
  const { nextCursor: cursor } = (await member.api.get('/notifications/live')).body;

  await sendReminder(company, member);
  await runQueuedJobs();

  const alerts = await member.api.get('/notifications/live').query({ cursor, waitSeconds: 0 });
  return {
    inbox: (await member.api.get('/notifications')).body.items.length,
    liveAlerts: alerts.body.items.length,
    pushes: pushSender.sentMessages.filter(({ token }) => token === pushToken).length,
    mails: mailSender.sentMessages.filter(({ to }) => to === member.email).length,
  };
}

beforeEach(() => server.context.clock.set('2030-07-01T17:00:00Z'));

describe.each([
  ['an expiry reminder', 'certification', sendExpiryReminder],
  ['a readiness reminder', 'certification', sendReadinessReminder],
  ['an overdue gear reminder', 'gear', sendGearReminder],
])('%s', (description, type, sendReminder) => {
  it(`reaches only the inbox when ${type} is muted`, async () => {
    expect(await countDeliveries(sendReminder, [type])).toEqual({
      inbox: 1,
      liveAlerts: 0,
      pushes: 0,
      mails: 0,
    });
  });

  it('alerts once when only another type is muted', async () => {
    expect(await countDeliveries(sendReminder, ['invite'])).toMatchObject({
      liveAlerts: 1,
      pushes: 1,
    });
  });
});
