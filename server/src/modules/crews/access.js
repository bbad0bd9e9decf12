import { map } from 'lodash-es';
import { createNotFoundError } from '../../http/ApiError.js';
import { requireCompanyAdmin } from '../companies/access.js';

/** Returns the `crews` row when `userId` administers its company. */
export async function getAdministeredCrew(context, crewId, userId, { lock = false } = {}) {
  const query = context.database('crews').where({ id: crewId }).first();
  const crew = await (lock ? query.forNoKeyUpdate() : query);
  if (!crew) throw createNotFoundError('crew', crewId);
  await requireCompanyAdmin(context, crew.companyId, userId);
  return crew;
}

/** Lists the user ids in a crew of `companyId`. The list is empty when there is no such crew. */
export async function listCrewMemberIds({ database }, { companyId, crewId }) {
  if (!crewId) return [];

  const members = await database('crewMembers')
    .join('crews', 'crews.id', 'crewMembers.crewId')
    .where({ companyId, crewId })
    .select('userId');
  return map(members, 'userId');
}
