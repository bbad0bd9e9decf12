import { describe, expect, it } from 'vitest';
import { setUpServer } from '../support/setUpServer.js';

const { createUser, createCompany, createUrgentOpportunity, createOffer } = setUpServer();

const DATE = '2099-08-09';
const setDays = (user, days) => user.api.put('/me/availability', { days });
const getCalendar = async (user) =>
  (await user.api.get('/me/availability?from=2099-08-01&to=2099-08-31').expect(200)).body;

describe('PUT /me/availability', () => {
  it('replaces the state of a date', async () => {
    const user = await createUser();
    await setDays(user, [{ date: DATE, state: 'available' }]);

    await setDays(user, [{ date: DATE, state: 'tentative' }]).expect(200);

    expect((await getCalendar(user)).days).toMatchObject([{ date: DATE, state: 'tentative' }]);
  });

  it('clears only the dates whose state is null', async () => {
    const user = await createUser();
    await setDays(user, [
      { date: DATE, state: 'available' },
      { date: '2099-08-10', state: 'available' },
    ]);

    await setDays(user, [{ date: DATE, state: null }]).expect(200);

    expect((await getCalendar(user)).days).toMatchObject([{ date: '2099-08-10' }]);
  });

  it("does not change another user's dates", async () => {
    const [user, otherUser] = [await createUser(), await createUser()];
    await setDays(otherUser, [{ date: DATE, state: 'available' }]);

    await setDays(user, [{ date: DATE, state: null }]);

    expect((await getCalendar(otherUser)).days).toHaveLength(1);
  });

  it('returns 400 for a repeated date', async () => {
    const days = ['available', 'unavailable'].map((state) => ({ date: DATE, state }));

    await setDays(await createUser(), days).expect(400);
  });

  it('names an impossible date', async () => {
    const days = [{ date: '2099-02-30', state: 'available' }];

    const { body } = await setDays(await createUser(), days).expect(400);

    expect(Object.keys(body.error.fields)).toEqual(['days.0.date']);
  });
});

describe('GET /me/availability', () => {
  async function createOvernightOffer(user, status) {
    const opportunity = await createUrgentOpportunity(await createCompany(), {
      startsAt: '2099-08-09T23:00:00-07:00',
      endsAt: '2099-08-10T07:00:00-07:00',
    });
    await createOffer(opportunity, user, { status });
  }

  it("lists an accepted offer's dates in the opportunity's time zone", async () => {
    const user = await createUser();
    await createOvernightOffer(user, 'accepted');

    expect((await getCalendar(user)).assignments).toEqual([
      { firstDate: '2099-08-09', lastDate: '2099-08-10', isElsewhere: false },
    ]);
  });

  it('omits an offer that is not accepted', async () => {
    const user = await createUser();
    await createOvernightOffer(user, 'sent');

    expect((await getCalendar(user)).assignments).toEqual([]);
  });

  it('returns 400 for a range of more than 800 days', async () => {
    const user = await createUser();

    await user.api.get('/me/availability?from=2090-01-01&to=2099-01-01').expect(400);
  });
});
