import { groupBy, omit, sortBy } from 'lodash-es';
import { buildContainsPattern } from '../../database/searchPatterns.js';
import { fetchPage } from '../../database/fetchPage.js';
import { getCalendar } from '../availability/calendar.js';
import { summarizeAvailability } from '../availability/summarizeAvailability.js';
import { resolveCertification, resolveKeys } from '../catalog/matching.js';
import { positionCodeSchema } from '../catalog/schemas.js';
import { requireCompanyAdmin } from '../companies/access.js';
import { getCurrentDate } from '../readiness/calendarDates.js';
import { getMembershipRow } from './access.js';
import {
  buildFoldedName,
  EMAIL_SQL,
  getRosterRow,
  queryRosterMembers,
  selectWhenActive,
} from './rosterQuery.js';

const CURRENT_STATUSES = ['active', 'invited'];
const MAX_SEARCH_WORD_COUNT = 8;
const POSITION_CODES = new Set(positionCodeSchema.options);

function resolveRange(clock, { from, to } = {}) {
  const firstDate = from ?? to ?? getCurrentDate({ clock });
  return { from: firstDate, to: to ?? firstDate };
}

function queryValidCertifications(database, lastDate) {
  return database('certifications').where((conditions) =>
    conditions.whereNull('expiresOn').orWhere('expiresOn', '>=', lastDate),
  );
}

/** Lists each position once, qualified ones first; a qualified entry replaces a trainee one. */
function listPositions(certifications = []) {
  const entries = certifications
    .map(({ name }) => resolveCertification(name))
    .filter(({ code }) => POSITION_CODES.has(code));
  return sortBy(entries, 'isTrainee', 'code')
    .filter(({ code }, index, sorted) => sorted.findIndex((entry) => entry.code === code) === index)
    .map(({ code, isTrainee }) => ({ code, isTrainee }));
}

/** Completes rows of queryRosterMembers to RosterMember records. */
async function describeMembers(context, companyId, rows, range) {
  const userIds = rows.map(({ userId }) => userId).filter(Boolean);
  const activeUserIds = rows.filter((row) => row.status === 'active').map(({ userId }) => userId);

  const availabilityByUserId = await summarizeAvailability(
    context,
    companyId,
    activeUserIds,
    range,
  );
  const certifications = await queryValidCertifications(context.database, range.to)
    .whereIn('userId', userIds)
    .select('userId', 'name');
  const certificationsByUserId = groupBy(certifications, 'userId');

  return rows.map((row) => ({
    ...omit(row, 'foldedName'),
    positions: listPositions(certificationsByUserId[row.userId]),
    availability: availabilityByUserId.get(row.userId) ?? null,
  }));
}

function applyFilters(database, query, { search, status, certification }, range) {
  if (status) {
    query.whereIn('memberships.status', status === 'current' ? CURRENT_STATUSES : [status]);
  }
  for (const word of search ? search.split(/\s+/, MAX_SEARCH_WORD_COUNT) : []) {
    const pattern = buildContainsPattern(word);
    query.whereRaw(`(? like normalize_search_text(?) or ${EMAIL_SQL} ilike ?)`, [
      buildFoldedName(database),
      pattern,
      pattern,
    ]);
  }
  for (const key of certification ? resolveKeys(certification) : []) {
    query.whereExists(
      queryValidCertifications(database, range.to)
        .whereColumn('certifications.userId', 'memberships.userId')
        .whereRaw('? = any(match_keys)', [key]),
    );
  }
}

export async function listRoster(context, adminId, companyId, options) {
  await requireCompanyAdmin(context, companyId, adminId);

  const { database, clock } = context;
  const range = resolveRange(clock, options);
  const members = queryRosterMembers(database, companyId).select({
    foldedName: buildFoldedName(database),
  });
  applyFilters(database, members, options, range);

  const page = await fetchPage(database.from(members.as('members')), options, {
    sortColumn: 'foldedName',
    idColumn: 'id',
    sortField: 'foldedName',
    direction: 'asc',
  });
  const [{ count: joinRequestCount }] = await database('memberships')
    .where({ companyId, status: 'requested' })
    .count();
  const items = await describeMembers(context, companyId, page.items, range);
  return { items, nextCursor: page.nextCursor, joinRequestCount };
}

async function describeMember(context, row) {
  const range = resolveRange(context.clock);
  const [member] = await describeMembers(context, row.companyId, [row], range);
  return member;
}

export async function getRosterMember(context, membership) {
  return describeMember(context, await getRosterRow(context, membership));
}

export async function getRosterMemberDetail(context, adminId, membershipId) {
  const { database } = context;
  const { companyId, userId, status } = await getMembershipRow(context, membershipId, adminId);
  await requireCompanyAdmin(context, companyId, adminId);

  const row = await queryRosterMembers(database, companyId)
    .where('memberships.id', membershipId)
    .first('memberships.joinedAt', 'users.yearsExperience', {
      homeBaseLabel: database.raw(`users.home_base ->> 'label'`),
      emergencyContact: selectWhenActive(database, 'users.emergencyContact'),
    });
  const issuedGear = await database('gearItems')
    .where({ companyId })
    .whereIn('assignedTo', [userId])
    .orderBy('name')
    .select('id', 'name');

  return {
    ...(await describeMember(context, row)),
    calendar: status === 'active' ? await getCalendar(context, userId, { companyId }) : null,
    issuedGear,
  };
}
