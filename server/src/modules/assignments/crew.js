import { selectPhoneForCompany } from '../users/privacy.js';
import { selectUserSummary } from '../users/summary.js';
import { sortByPosition } from './sortByPosition.js';
import { selectAssignmentFields } from './stages.js';

/** Lists everyone who accepted `opportunity`, with the details that its company may see. */
export async function listCrew(context, opportunity) {
  const { database } = context;
  const activeMembership = database('memberships')
    .where({ companyId: opportunity.companyId, status: 'active' })
    .whereColumn('memberships.userId', 'users.id');

  const crew = await database('offers')
    .join('users', 'users.id', 'offers.userId')
    .where({ opportunityId: opportunity.id, status: 'accepted' })
    .orderBy('offers.id')
    .select(
      ...selectAssignmentFields(context),
      selectUserSummary(database),
      selectPhoneForCompany(database, opportunity.companyId),
      database.raw('case when exists ? then users.emergency_contact end as emergency_contact', [
        activeMembership,
      ]),
    );
  return sortByPosition(crew, opportunity, ({ user }) => user.displayName);
}
