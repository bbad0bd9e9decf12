import { subDays, subHours } from 'date-fns';
import { range } from 'lodash-es';
import { positionCodeSchema } from '../../src/modules/catalog/schemas.js';
import { getSeedDate } from './seedDates.js';

const UNAVAILABLE_MEMBER_COUNT = 3;

function listPositionsOfInterest(worker) {
  return worker.certificationCodes
    .filter((code) => positionCodeSchema.options.includes(code))
    .slice(0, 2);
}

function buildMembershipRows(clock, { companies, users, workers, juniperMembers }) {
  const { juniperRidge, cascade, agency } = companies;
  const [, invitee, formerMember, firstRequester, secondRequester, decliner] = workers.slice(
    juniperMembers.length,
  );

  const buildActiveRow = (company) => (worker, index) => ({
    companyId: company.id,
    userId: worker.id,
    status: 'active',
    positionsOfInterest: listPositionsOfInterest(worker),
    sharePhone: index % 17 !== 16,
    invitedAt: subDays(clock.now(), 120 - index),
    joinedAt: subDays(clock.now(), 119 - index),
  });
  const buildRow = (company, worker, status, ageHours) => ({
    companyId: company.id,
    userId: worker.id,
    status,
    sharePhone: status === 'requested',
    invitedAt: subHours(clock.now(), ageHours),
  });
  const cascadeMembers = [users.squadBoss, ...workers.slice(-4), ...juniperMembers.slice(40, 48)];

  return [
    ...juniperMembers.map(buildActiveRow(juniperRidge)),
    ...cascadeMembers.map(buildActiveRow(cascade)),
    buildRow(juniperRidge, users.firstYear, 'invited', 2),
    buildRow(juniperRidge, invitee, 'invited', 30),
    buildRow(juniperRidge, formerMember, 'removed', 2000),
    buildRow(juniperRidge, firstRequester, 'requested', 3),
    buildRow(juniperRidge, secondRequester, 'requested', 20),
    buildRow(juniperRidge, decliner, 'declined', 300),
    buildRow(agency, users.squadBoss, 'invited', 2),
    {
      companyId: juniperRidge.id,
      invitedEmail: 'rosa.medina@example.com',
      invitedName: 'Rosa Medina',
      status: 'invited',
      invitedAt: subHours(clock.now(), 50),
    },
  ];
}

/** Returns `[state, firstDayOffset, lastDayOffset]` ranges that do not overlap. */
function listAvailabilityRanges(index, memberCount) {
  if (index >= memberCount - UNAVAILABLE_MEMBER_COUNT) {
    return [
      ['unavailable', -1, 5],
      ['available', 6, 40],
    ];
  }
  if (index % 8 === 7) return [];
  return [
    [index % 10 === 5 ? 'tentative' : 'available', -7, 20],
    ['unavailable', 21, 22],
    ['tentative', 23, 25],
    ['available', 26, 40],
  ];
}

function buildAvailabilityRows(clock, members) {
  const dateByOffset = new Map(range(-7, 41).map((offset) => [offset, getSeedDate(clock, offset)]));
  return members.flatMap((member, index) =>
    listAvailabilityRanges(index, members.length).flatMap(([state, firstOffset, lastOffset]) =>
      range(firstOffset, lastOffset + 1).map((offset) => ({
        userId: member.id,
        date: dateByOffset.get(offset),
        state,
      })),
    ),
  );
}

export async function seedRosters({ database, clock }, people) {
  await database('memberships').insert(buildMembershipRows(clock, people));
  await database('availability').insert(buildAvailabilityRows(clock, people.juniperMembers));
}
