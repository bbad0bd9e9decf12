import { describe, expect, it } from 'vitest';
import { notifyCompanyAdmins } from '../../src/modules/notifications/createNotifications.js';
import { NOTIFICATION_RETENTION_DAYS } from '../../src/modules/notifications/deleteOldNotifications.js';
import { setUpServer } from '../support/setUpServer.js';
import { createNotification } from './factories.js';

const { server, createUser, createCompany, createAdmin, advanceClock, runJob } = setUpServer();

async function listInbox(user, query = '') {
  return (await user.api.get(`/notifications${query}`).expect(200)).body;
}

async function getUnreadCount(user) {
  return (await user.api.get('/notifications/unread-count').expect(200)).body.unreadCount;
}

async function createNotifiedUser(companyNames, overrides) {
  const user = await createUser(overrides);
  for (const companyName of companyNames) {
    advanceClock({ seconds: 1 });
    await createNotification(server.context, user, { companyName });
  }
  return user;
}

describe('GET /notifications', () => {
  it('pages newest first', async () => {
    const user = await createNotifiedUser(['First', 'Second', 'Third']);

    const firstPage = await listInbox(user, '?limit=2');
    const secondPage = await listInbox(user, `?limit=2&cursor=${firstPage.nextCursor}`);

    const titles = [...firstPage.items, ...secondPage.items].map(
      ({ title }) => title.split(' ')[0],
    );
    expect(titles).toEqual(['Third', 'Second', 'First']);
  });

  it("renders earlier notifications in the account's current language", async () => {
    const user = await createNotifiedUser(['Cascade']);

    await user.api.patch('/me', { language: 'es' }).expect(200);

    expect((await listInbox(user)).items[0].title).toBe('Cascade te entregó equipo');
  });

  it("omits other users' notifications", async () => {
    await createNotifiedUser(['Cascade']);

    expect((await listInbox(await createUser())).items).toEqual([]);
  });

  it('keeps notifications of a muted type', async () => {
    const user = await createNotifiedUser(['Cascade'], { mutedNotificationTypes: ['gear'] });

    expect((await listInbox(user)).items).toHaveLength(1);
  });

  it('gives each admin the company in whose context the target opens', async () => {
    const company = await createCompany();
    const admin = await createAdmin(company);

    await notifyCompanyAdmins(server.context, company.id, {
      event: 'testAlert',
      targetId: company.id,
    });

    expect((await listInbox(admin)).items).toMatchObject([{ companyId: company.id }]);
  });
});

describe('marking as read', () => {
  it('lowers the unread count by one', async () => {
    const user = await createNotifiedUser(['First', 'Second']);
    const [notification] = (await listInbox(user)).items;

    const { body } = await user.api.post(`/notifications/${notification.id}/read`).expect(200);

    expect(body.unreadCount).toBe(1);
  });

  it("returns 404 for another user's notification", async () => {
    const [notification] = (await listInbox(await createNotifiedUser(['First']))).items;
    const stranger = await createUser();

    expect((await stranger.api.post(`/notifications/${notification.id}/read`)).status).toBe(404);
  });

  it("marks all of the caller's notifications and no others", async () => {
    const user = await createNotifiedUser(['First', 'Second']);
    const otherUser = await createNotifiedUser(['First']);

    await user.api.post('/notifications/read').expect(200);

    expect([await getUnreadCount(user), await getUnreadCount(otherUser)]).toEqual([0, 1]);
  });
});

describe('POST /notifications/test', () => {
  it('creates a notification of the offer type', async () => {
    const user = await createUser();

    await user.api.post('/notifications/test').expect(204);

    expect((await listInbox(user)).items).toMatchObject([{ type: 'offer', title: 'Test alert' }]);
  });

  it('returns 429 after 10 test alerts', async () => {
    const user = await createUser();
    await Promise.all(Array.from({ length: 10 }, () => user.api.post('/notifications/test')));

    expect((await user.api.post('/notifications/test')).status).toBe(429);
  });
});

describe('deleteOldNotifications', () => {
  it('deletes only the notifications past NOTIFICATION_RETENTION_DAYS', async () => {
    const user = await createNotifiedUser(['Older']);
    advanceClock({ days: 2 });
    await createNotification(server.context, user, { companyName: 'Newer' });
    advanceClock({ days: NOTIFICATION_RETENTION_DAYS - 1 });

    await runJob('deleteOldNotifications');

    expect((await listInbox(user)).items).toMatchObject([{ title: 'Newer issued you gear' }]);
  });
});
