import { addDays, addMinutes, startOfHour, subHours, subMinutes } from 'date-fns';
import { countBy } from 'lodash-es';
import { createOpportunity } from '../../src/modules/opportunities/service.js';

const SHOP = { lat: 44.0582, lng: -121.3153, label: 'Juniper Ridge shop, Bend' };
const CASCADE_YARD = { lat: 44.0521, lng: -123.0868, label: 'Cascade yard, Eugene' };
const HOURLY_PAY = { CRWB: 42, ENGB: 40, FFT1: 34, FFT2: 28.5 };

/** `startDay` counts from today. Each message is `[hoursAgo, text]`. */
const INCIDENTS = [
  {
    name: 'Dry Canyon Fire',
    incidentNumber: 'OR-PRD-000418',
    requestNumber: 'E-45',
    location: { lat: 44.5693, lng: -120.1536, label: 'Mitchell, OR' },
    startDay: -5,
    dayCount: 14,
    // Carmen's red card expires three days after the end, so an extension lists her.
    crew: { 'Carla Jennings': 'ENGB', 'Carmen Delgado': 'FFT2', 'Nate Sandoval': 'FFT2' },
    messages: [
      [52, 'Camp moves to the Mitchell school tonight. Fuel up before you come in.'],
      [3, 'Dispatch may extend us. Tell Carla by tomorrow if you cannot stay past day 14.'],
    ],
  },
  {
    // Ended yesterday after a full assignment, so Owen is resting.
    name: 'Rimrock Fire',
    requestNumber: 'O-31',
    location: { lat: 43.5863, lng: -119.0541, label: 'Burns, OR' },
    startDay: -15,
    dayCount: 14,
    crew: { 'Owen Takahashi': 'ENGB' },
  },
  {
    name: 'Flat Top Fire',
    incidentNumber: 'OR-FWF-000287',
    requestNumber: 'C-7',
    location: { lat: 42.1888, lng: -120.3458, label: 'Lakeview, OR' },
    startDay: -36,
    dayCount: 14,
    crew: {
      'Ruben Castañeda': 'CRWB',
      'Marisol Reyes': 'FFT1',
      'Ada Whitehorse': 'FFT1',
      'Eli Ortega': 'FFT2',
      'Keisha Monroe': 'FFT2',
      'Anders Holm': 'FFT2',
      'Lucía Barragán': 'FFT2',
      'Caleb Thornton': 'FFT2',
      'Mei Lin Zhao': 'FFT2',
      'Diego Arellano': 'FFT2',
    },
  },
  {
    name: 'Salmon Creek Fire',
    companyKey: 'cascade',
    reportLocation: CASCADE_YARD,
    location: { lat: 43.7465, lng: -122.4617, label: 'Oakridge, OR' },
    startDay: -58,
    dayCount: 9,
    crew: { 'Marisol Reyes': 'FFT1' },
  },
  {
    name: 'Horse Ridge Fire',
    requestNumber: 'C-2',
    location: { lat: 43.8793, lng: -120.9197, label: 'Millican, OR' },
    startDay: -80,
    dayCount: 6,
    crew: {
      'Hannah Lindqvist': 'CRWB',
      'Marisol Reyes': 'FFT1',
      'Tom Becker': 'FFT1',
      'Ada Whitehorse': 'FFT2',
      'Shelby Rasmussen': 'FFT2',
    },
  },
];

async function insertOpportunity(context, company, incident) {
  const { name, location, incidentNumber, requestNumber, reportLocation = SHOP } = incident;
  const startsAt = startOfHour(addDays(context.clock.now(), incident.startDay));
  const positionCodes = Object.values(incident.crew);
  const terms = {
    companyId: company.id,
    kind: 'job',
    urgent: true,
    title: name,
    incidentName: name,
    incidentNumber,
    requestNumber,
    location,
    reportLocation,
    reportAt: startsAt,
    startsAt,
    endsAt: addDays(startsAt, incident.dayCount),
    positionsNeeded: positionCodes.length,
    positions: Object.entries(countBy(positionCodes)).map(([code, count]) => ({
      code,
      count,
      pay: { amount: HOURLY_PAY[code], unit: 'hour' },
    })),
    requiredCerts: ['RED-CARD'],
  };
  const { id } = await createOpportunity(context, company.owner.id, terms, {
    notifiesRoster: false,
  });
  const [opportunity] = await context
    .database('opportunities')
    .where({ id })
    .update({ status: 'filled', createdAt: subHours(startsAt, 2) })
    .returning('*');
  return opportunity;
}

function buildOfferRow(opportunity, worker, positionCode, index) {
  const { startsAt, endsAt, createdAt } = opportunity;
  const answeredAt = addMinutes(createdAt, 2 + index);
  return {
    opportunityId: opportunity.id,
    userId: worker.id,
    positionCode,
    status: 'accepted',
    sentAt: createdAt,
    expiresAt: addMinutes(createdAt, 30),
    seenAt: answeredAt,
    answeredAt,
    startsAt,
    endsAt,
    arrivedAt: subMinutes(startsAt, 25 - index),
    checkedInAt: subMinutes(startsAt, 20 - index),
  };
}

async function insertIncident(context, { companies, workers }, incident) {
  const { database, clock } = context;
  const company = companies[incident.companyKey ?? 'juniperRidge'];
  const opportunity = await insertOpportunity(context, company, incident);

  await database('offers').insert(
    Object.entries(incident.crew).map(([displayName, positionCode], index) => {
      const worker = workers.find((candidate) => candidate.displayName === displayName);
      return buildOfferRow(opportunity, worker, positionCode, index);
    }),
  );
  if (!incident.messages) return;

  await database('crewMessages').insert(
    incident.messages.map(([hoursAgo, text]) => ({
      opportunityId: opportunity.id,
      authorId: company.owner.id,
      text,
      createdAt: subHours(clock.now(), hoursAgo),
    })),
  );
}

/** Adds a message to the callout in progress, which the assigned demo worker has accepted. */
async function insertCalloutMessage({ database, clock }, { companies, users }) {
  const { opportunityId } = await database('offers')
    .where({ userId: users.assigned.id, status: 'accepted' })
    .where('endsAt', '>', clock.now())
    .first('opportunityId');
  await database('crewMessages').insert({
    opportunityId,
    authorId: companies.juniperRidge.owner.id,
    text: 'Park behind the shop. We are spiking out the first three nights, so pack for that.',
    createdAt: subMinutes(clock.now(), 1),
  });
}

export async function seedAssignments(context, people) {
  await insertCalloutMessage(context, people);
  for (const incident of INCIDENTS) await insertIncident(context, people, incident);
}
