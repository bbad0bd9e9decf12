import { requireCompanyAdmin } from '../companies/access.js';
import { RED_CARD_CODE } from '../readiness/memberReadiness.js';

export const STANDARD_TERMS = {
  durationDays: 14,
  reportLeadMinutes: 120,
  requiredCerts: [RED_CARD_CODE],
  windowMinutes: 30,
  backfill: true,
};

/** Returns the standard terms and the report location that the company used last. */
export async function getCalloutDefaults(context, adminId, companyId) {
  await requireCompanyAdmin(context, companyId, adminId);
  const lastOpportunity = await context
    .database('opportunities')
    .where({ companyId })
    .whereNotNull('reportLocation')
    .orderBy('createdAt', 'desc')
    .first('reportLocation', 'reportTimeZone');

  return { ...STANDARD_TERMS, reportLocation: null, reportTimeZone: null, ...lastOpportunity };
}
