import { findUnmetRequirements } from '../catalog/matching.js';
import { positionCodeSchema } from '../catalog/schemas.js';
import { requireCompanyAdmin } from '../companies/access.js';
import { getCurrentDate } from './calendarDates.js';
import { queryUpcomingAvailability, RED_CARD_CODE } from './memberReadiness.js';

function buildChecklist(isDoneByCode) {
  return { steps: Object.entries(isDoneByCode).map(([code, isDone]) => ({ code, isDone })) };
}

/** Returns the steps that make a worker eligible for offers and able to notice them. */
export async function getWorkerChecklist(context, userId, { today = getCurrentDate(context) }) {
  const { database } = context;
  const certifications = await database('certifications')
    .where({ userId })
    .select('matchKeys', 'expiresOn');
  const isHeld = (code) => findUnmetRequirements(certifications, [code], today).length === 0;

  const accountSteps = await database('users')
    .where({ id: userId })
    .first(
      database.raw('exists ? as roster', [
        database('memberships').where({ userId, status: 'active' }),
      ]),
      database.raw('exists ? as availability', [queryUpcomingAvailability(database, today)]),
      'alertsEnabled as alerts',
    );

  return buildChecklist({
    position: positionCodeSchema.options.some(isHeld),
    redCard: isHeld(RED_CARD_CODE),
    ...accountSteps,
  });
}

/** Returns a new company's first steps. */
export async function getCompanyChecklist(context, adminId, companyId) {
  const { database } = context;
  await requireCompanyAdmin(context, companyId, adminId);

  const isDoneByCode = await database('companies')
    .where({ id: companyId })
    .first(
      database.raw('exists ? as members', [database('memberships').where({ companyId })]),
      database.raw('exists ? as crew', [database('crews').where({ companyId })]),
      database.raw('exists ? as opportunity', [
        database('opportunities').where({ companyId }).whereNot({ status: 'draft' }),
      ]),
      database.raw('(logo_key is not null or exists ?) as page', [
        database('media').where({ companyId }),
      ]),
    );
  return buildChecklist(isDoneByCode);
}
