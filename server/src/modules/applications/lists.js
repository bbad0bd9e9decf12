import { keyBy, map } from 'lodash-es';
import { fetchPage } from '../../database/fetchPage.js';
import { selectCompanySummary } from '../companies/summary.js';
import { getAdministeredOpportunity } from '../opportunities/access.js';
import { buildCertificationsSql, checkQualification } from '../opportunities/qualification.js';
import { serializeOpportunitySummary } from '../opportunities/serializeOpportunity.js';
import { selectPhoneForCompany } from '../users/privacy.js';
import { selectUserSummary } from '../users/summary.js';

const NEWEST_FIRST = {
  sortColumn: 'applications.createdAt',
  idColumn: 'applications.id',
  sortField: 'createdAt',
  direction: 'desc',
};

export async function listOwnApplications({ database }, userId, { status, ...page }) {
  const query = database('applications').where({ userId, ...(status && { status }) });
  const { items, nextCursor } = await fetchPage(query, page, NEWEST_FIRST);

  const opportunities = await database('opportunities')
    .join('companies', 'companies.id', 'opportunities.companyId')
    .whereIn('opportunities.id', map(items, 'opportunityId'))
    .select('opportunities.*', selectCompanySummary(database));
  const opportunityById = keyBy(opportunities, 'id');

  function serializeOwnApplication(application) {
    const row = opportunityById[application.opportunityId];
    return { ...application, opportunity: serializeOpportunitySummary(row), company: row.company };
  }
  return { items: items.map(serializeOwnApplication), nextCursor };
}

function queryApplicants({ database }, opportunity) {
  const membershipStatus = database('memberships')
    .where({ companyId: opportunity.companyId, userId: database.ref('users.id') })
    .select('status');

  return database('applications')
    .join('users', 'users.id', 'applications.userId')
    .where({ opportunityId: opportunity.id })
    .select(
      'applications.*',
      'users.yearsExperience',
      selectUserSummary(database),
      selectPhoneForCompany(database, opportunity.companyId),
      membershipStatus.as('membershipStatus'),
      database.raw("users.home_base ->> 'label' as home_base_label"),
      database.raw(`${buildCertificationsSql('users.id')} as certifications`),
    );
}

function serializeApplicant({ certifications, ...applicant }, opportunity) {
  return { ...applicant, qualification: checkQualification(certifications, opportunity) };
}

export async function getApplicant(context, opportunity, applicationId) {
  const row = await queryApplicants(context, opportunity)
    .where('applications.id', applicationId)
    .first();
  return serializeApplicant(row, opportunity);
}

export async function listApplicants(context, userId, opportunityId, { status, ...page }) {
  const opportunity = await getAdministeredOpportunity(context, opportunityId, userId);
  const query = queryApplicants(context, opportunity);
  if (status) query.where('applications.status', status);

  const { items, nextCursor } = await fetchPage(query, page, NEWEST_FIRST);
  return { items: items.map((row) => serializeApplicant(row, opportunity)), nextCursor };
}
