import { afterEach, describe, expect, it, vi } from 'vitest';
import { buildAppLink } from '../../src/modules/notifications/appLinks.js';
import { setUpServer } from '../support/setUpServer.js';

const { server, createCompany, createMember, createUrgentOpportunity, createOffer, ...controls } =
  setUpServer();
const { advanceClock, runJob } = controls;

afterEach(() => vi.restoreAllMocks());

async function createOfferedWorker({ worker: workerOverrides, offer: offerOverrides } = {}) {
  const company = await createCompany();
  const worker = await createMember(company, workerOverrides);
  const offer = await createOffer(await createUrgentOpportunity(company), worker, offerOverrides);
  return { ...worker, offer };
}

async function runMailJobAfter(duration) {
  advanceClock(duration);
  await runJob('mailUnseenOffers');
}

const listMails = (user) =>
  server.context.mailSender.sentMessages.filter(({ to }) => to === user.email);

describe('mailUnseenOffers', () => {
  it('mails a link to the offer after two minutes', async () => {
    const worker = await createOfferedWorker();

    await runMailJobAfter({ minutes: 2 });

    expect(listMails(worker)).toMatchObject([
      { text: expect.stringContaining(`handline://offers/${worker.offer.id}`) },
    ]);
  });

  it('mails nothing after one minute', async () => {
    const worker = await createOfferedWorker();

    await runMailJobAfter({ minutes: 1 });

    expect(listMails(worker)).toEqual([]);
  });

  it('mails once across simultaneous and later runs', async () => {
    const worker = await createOfferedWorker();
    advanceClock({ minutes: 2 });

    await Promise.all([1, 2, 3].map(() => runJob('mailUnseenOffers')));
    await runMailJobAfter({ minutes: 1 });

    expect(listMails(worker)).toHaveLength(1);
  });

  it('mails on the next run after the sender fails', async () => {
    const worker = await createOfferedWorker();
    const send = vi
      .spyOn(server.context.mailSender, 'send')
      .mockRejectedValue(new Error('refused'));
    await runMailJobAfter({ minutes: 2 });
    send.mockRestore();

    await runMailJobAfter({ minutes: 1 });

    expect(listMails(worker)).toHaveLength(1);
  });

  it("writes in the worker's language", async () => {
    const worker = await createOfferedWorker({ worker: { language: 'es' } });

    await runMailJobAfter({ minutes: 2 });

    expect(listMails(worker)[0].subject).toBe('Oferta de Juniper Ridge Fire: Cedar Butte Fire');
  });

  it("gives the deadline in the opportunity's time zone", async () => {
    server.context.clock.set('2027-08-09T20:00:00Z');
    const worker = await createOfferedWorker();

    await runMailJobAfter({ minutes: 2 });

    expect(listMails(worker)[0].text).toMatch(/3:00\sPM PDT/);
  });

  it.each([
    ['the offer was seen', { offer: { seenAt: new Date() } }],
    ['the offer was declined', { offer: { status: 'declined' } }],
    ['the offer is past expiresAt', { offer: { expiresAt: new Date() } }],
    ['offers are muted', { worker: { mutedNotificationTypes: ['offer'] } }],
  ])('mails nothing when %s', async (description, overrides) => {
    const worker = await createOfferedWorker(overrides);

    await runMailJobAfter({ minutes: 2 });

    expect(listMails(worker)).toEqual([]);
  });
});

describe('links with PUBLIC_URL set', () => {
  const buildLink = (path) => buildAppLink({ config: { publicUrl: `${server.url}/` } }, path);

  it.each(['offers/0b0e7a52-6c1d-4a5e-9d53-2f6f0d1c7e11', 'join/K7RM4WXP'])(
    'redirects %s to the app',
    async (path) => {
      const response = await fetch(buildLink(path), { redirect: 'manual' });

      expect(response.headers.get('location')).toBe(`handline://${path}`);
    },
  );

  it('returns 400 for a join code with other characters', async () => {
    expect((await server.anonymousApi.get('/open/join/a%2F..%2Fb')).status).toBe(400);
  });
});
