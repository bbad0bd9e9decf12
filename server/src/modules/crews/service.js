import { difference, map, omit, pick, uniq } from 'lodash-es';
import { fetchPage } from '../../database/fetchPage.js';
import { runTransaction } from '../../database/runTransaction.js';
import { ApiError } from '../../http/ApiError.js';
import { requireCompanyAdmin } from '../companies/access.js';
import { getAdministeredCrew } from './access.js';
import { listCrewStatuses } from './crewStatus.js';

function serializePositions(positions) {
  return JSON.stringify(positions.map((position) => pick(position, ['code', 'count'])));
}

/** Runs an insert or update of one `crews` row and returns that row. */
async function writeCrew(query) {
  try {
    const [crew] = await query.returning('*');
    return crew;
  } catch (error) {
    if (error.constraint !== 'crews_unique_name') throw error;
    throw new ApiError(409, 'crew_name_taken', 'name is used by another crew of the company', {
      fields: { name: 'is used by another crew' },
    });
  }
}

async function replaceMembers({ database }, { id: crewId, companyId }, memberIds) {
  const activeMembers = await database('memberships')
    .where({ companyId, status: 'active' })
    .whereIn('userId', memberIds)
    .select('userId');
  const inactiveIds = difference(memberIds, map(activeMembers, 'userId'));
  if (inactiveIds.length > 0) {
    throw new ApiError(
      409,
      'crew_members_inactive',
      `memberIds must be active members, received ${uniq(inactiveIds).join(', ')}`,
    );
  }

  await database('crewMembers').where({ crewId }).delete();
  if (activeMembers.length === 0) return;
  await database('crewMembers').insert(activeMembers.map(({ userId }) => ({ crewId, userId })));
}

async function getCrewStatus(context, crew, dates) {
  const [status] = await listCrewStatuses(context, crew.companyId, [crew], dates);
  return status;
}

export async function listCrews(context, adminId, companyId, { limit, cursor, ...dates }) {
  await requireCompanyAdmin(context, companyId, adminId);
  const { items, nextCursor } = await fetchPage(
    context.database('crews').where({ companyId }),
    { limit, cursor },
    { sortColumn: 'name', idColumn: 'id', sortField: 'name', direction: 'asc' },
  );
  const statuses = await listCrewStatuses(context, companyId, items, dates);
  return { items: statuses.map((status) => omit(status, 'members')), nextCursor };
}

export async function getCrew(context, adminId, crewId, dates) {
  return getCrewStatus(context, await getAdministeredCrew(context, crewId, adminId), dates);
}

export function createCrew(outerContext, adminId, companyId, { name, positions, memberIds = [] }) {
  return runTransaction(outerContext, async (context) => {
    await requireCompanyAdmin(context, companyId, adminId);
    const crew = await writeCrew(
      context.database('crews').insert({
        companyId,
        name,
        positions: serializePositions(positions),
        createdAt: context.clock.now(),
      }),
    );
    await replaceMembers(context, crew, memberIds);
    return getCrewStatus(context, crew);
  });
}

export function updateCrew(outerContext, adminId, crewId, changes) {
  return runTransaction(outerContext, async (context) => {
    const storedCrew = await getAdministeredCrew(context, crewId, adminId, { lock: true });
    const { name, positions } = { ...storedCrew, ...changes };
    const crew = await writeCrew(
      context
        .database('crews')
        .where({ id: crewId })
        .update({ name, positions: serializePositions(positions) }),
    );
    if (changes.memberIds) await replaceMembers(context, crew, changes.memberIds);
    return getCrewStatus(context, crew);
  });
}

export async function deleteCrew(context, adminId, crewId) {
  await getAdministeredCrew(context, crewId, adminId);
  await context.database('crews').where({ id: crewId }).delete();
}
