import { describe, expect, it } from 'vitest';
import { setUpServer } from '../support/setUpServer.js';

const { server, createCertification, createUser, listNotificationEvents, runJob } = setUpServer();

const EXPIRY_DATE = '2030-07-31';

async function createHolder({ name = 'Red card', ...overrides } = {}) {
  const user = await createUser(overrides);
  await createCertification(user, name, { expiresOn: EXPIRY_DATE });
  return user;
}

function sendRemindersOn(date) {
  server.context.clock.set(`${date}T17:00:00Z`);
  return runJob('sendCertificationReminders');
}

describe('sendCertificationReminders', () => {
  it('reminds once at 30 days and once at 7 days', async () => {
    const user = await createHolder();
    const countByDate = {};

    for (const date of ['06-30', '07-01', '07-23', '07-24', '07-31']) {
      await sendRemindersOn(`2030-${date}`);
      countByDate[date] = (await listNotificationEvents(user)).length;
    }

    expect(countByDate).toEqual({ '06-30': 0, '07-01': 1, '07-23': 1, '07-24': 2, '07-31': 2 });
  });

  it('reminds once when two instances run at the same time', async () => {
    const user = await createHolder();

    await Promise.all([sendRemindersOn('2030-07-01'), sendRemindersOn('2030-07-01')]);

    expect(await listNotificationEvents(user)).toEqual(['certificationExpiring']);
  });

  it('reminds once for two copies of one certification', async () => {
    const user = await createHolder();
    await createCertification(user, 'IQC', { expiresOn: EXPIRY_DATE });

    await sendRemindersOn('2030-07-01');

    expect(await listNotificationEvents(user)).toHaveLength(1);
  });

  it('does not remind when the certification is renewed under an alias', async () => {
    const user = await createHolder();
    await createCertification(user, 'IQC', { expiresOn: '2031-07-31' });

    await sendRemindersOn('2030-07-24');

    expect(await listNotificationEvents(user)).toEqual([]);
  });

  it('does not take another certification for the renewal of a trainee entry', async () => {
    const user = await createHolder({ name: 'CRWB(T)' });
    await createCertification(user, 'FFT1', { expiresOn: '2033-01-01' });

    await sendRemindersOn('2030-07-01');

    expect(await listNotificationEvents(user)).toEqual(['certificationExpiring']);
  });

  it('does not remind after the expiry date', async () => {
    const user = await createHolder();

    await sendRemindersOn('2030-08-01');

    expect(await listNotificationEvents(user)).toEqual([]);
  });
});
