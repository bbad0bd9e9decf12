import { addDays, addHours, addMinutes, startOfHour, subMinutes } from 'date-fns';
import { listCandidates } from '../../src/modules/offers/candidates.js';
import { notifyOfferHolders } from '../../src/modules/offers/notifyOfferHolders.js';
import { createOpportunity } from '../../src/modules/opportunities/service.js';

const WINDOW_MINUTES = 720;
const SENT_MINUTES_AGO = 9;

const repeat = (state, count) => Array(count).fill(state);

/** The offers to members other than the demo accounts: 13 accepted, 4 waiting and 2 declined. */
const STATES_BY_POSITION = {
  FFT2: [...repeat('accepted', 11), 'seen', ...repeat('unseen', 3), ...repeat('declined', 2)],
  FFT1: ['accepted'],
  CRWB: ['accepted'],
};

function createCallout(context, company) {
  const reportAt = startOfHour(addHours(context.clock.now(), 14));
  const terms = {
    companyId: company.id,
    kind: 'job',
    urgent: true,
    title: 'Cedar Butte Fire',
    description:
      'Bring your red card, boots and a 14-day bag. Trucks leave 30 minutes after the report time.',
    incidentName: 'Cedar Butte Fire',
    incidentNumber: 'OR-UPF-000123',
    requestNumber: 'C-12',
    location: { lat: 43.2541, lng: -122.6218, label: 'Umpqua National Forest, OR' },
    reportLocation: { lat: 44.0582, lng: -121.3153, label: 'Juniper Ridge shop, Bend' },
    reportAt,
    startsAt: reportAt,
    endsAt: addDays(reportAt, 14),
    positionsNeeded: 20,
    positions: [
      { code: 'CRWB', count: 1, pay: { amount: 42, unit: 'hour' } },
      { code: 'FFT1', count: 3, pay: { amount: 34, unit: 'hour' } },
      { code: 'FFT2', count: 16, pay: { amount: 28.5, unit: 'hour' } },
    ],
    requiredCerts: ['RED-CARD'],
    offerWindowMinutes: WINDOW_MINUTES,
  };
  return createOpportunity(context, company.owner.id, terms, { notifiesRoster: false });
}

/** Offers each position to members who hold no higher one, which keeps leaders free. */
async function selectRecipients(context, opportunity, { users, juniperMembers }) {
  const candidates = await listCandidates(context, opportunity);
  const members = juniperMembers.filter(
    ({ id }) => id !== users.squadBoss.id && id !== users.assigned.id,
  );

  return Object.entries(STATES_BY_POSITION).flatMap(([positionCode, states]) => {
    const qualifiedMembers = members.filter(({ id, certificationCodes }) => {
      const { eligible, qualifiedPositionCodes } = candidates.find(({ userId }) => userId === id);
      return (
        eligible &&
        qualifiedPositionCodes[0] === positionCode &&
        !certificationCodes.includes('ENGB')
      );
    });
    return states.map((state, index) => ({ user: qualifiedMembers[index], positionCode, state }));
  });
}

function buildOfferRow(opportunity, sentAt, { user, positionCode, state }, index) {
  const isAnswered = state === 'accepted' || state === 'declined';
  const seenAt = addMinutes(sentAt, 1 + (index % 7));
  const hasArrivalTime = state === 'accepted' && index % 3 === 2;
  return {
    opportunityId: opportunity.id,
    userId: user.id,
    positionCode,
    status: isAnswered ? state : 'sent',
    sentAt,
    expiresAt: addMinutes(sentAt, WINDOW_MINUTES),
    seenAt: state === 'unseen' ? null : seenAt,
    answeredAt: isAnswered ? addMinutes(seenAt, 1) : null,
    expectedArrivalAt: hasArrivalTime ? subMinutes(opportunity.reportAt, 20) : null,
    startsAt: opportunity.reportAt,
    endsAt: opportunity.endsAt,
  };
}

export async function seedOffers(context, people) {
  const { companies, users } = people;
  const opportunity = await createCallout(context, companies.juniperRidge);
  const recipients = [
    { user: users.squadBoss, positionCode: 'FFT1', state: 'unseen' },
    { user: users.assigned, positionCode: 'FFT1', state: 'accepted' },
    ...(await selectRecipients(context, opportunity, people)),
  ];

  const sentAt = subMinutes(context.clock.now(), SENT_MINUTES_AGO);
  const offers = await context
    .database('offers')
    .insert(recipients.map((entry, index) => buildOfferRow(opportunity, sentAt, entry, index)))
    .returning('*');
  const pendingOffers = offers.filter(({ status }) => status === 'sent');
  await notifyOfferHolders(context, 'offerSent', pendingOffers);
}
