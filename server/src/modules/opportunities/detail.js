import { z } from 'zod';
import { createNotFoundError } from '../../http/ApiError.js';
import { allowNull, idSchema } from '../../http/schemas.js';
import { PENDING_APPLICATION_COUNT_SQL } from '../applications/pendingCount.js';
import { applicationSchema } from '../applications/schemas.js';
import { findAdminRole } from '../companies/access.js';
import { companySummarySchema, selectCompanySummary } from '../companies/summary.js';
import { ACCEPTED_COUNT_SQL } from './acceptedCount.js';
import {
  buildCertificationsSql,
  checkQualification,
  listRequirementNames,
  qualificationSchema,
} from './qualification.js';
import { opportunitySchema } from './schemas.js';
import { serializeOpportunity } from './serializeOpportunity.js';

export const opportunityDetailSchema = z
  .strictObject({
    ...opportunitySchema.shape,
    company: companySummarySchema,
    openingCount: z.int(),
    // `requiredCerts` under the names that `qualification` uses: 'S130/190' is S-130 and S-190.
    requirementNames: z.array(z.string()),
    isAdmin: z.boolean(),
    // Null unless the viewer is an admin of the company.
    pendingApplicationCount: z.int().nullable(),
    // The viewer's own qualification, application and most recent offer.
    qualification: qualificationSchema,
    application: allowNull(applicationSchema),
    offerId: idSchema.nullable(),
  })
  .meta({ id: 'OpportunityDetail' });

function findDetailRow({ database }, viewerId, opportunityId) {
  const latestOfferId = database('offers')
    .where({ opportunityId, userId: viewerId })
    .orderBy('sentAt', 'desc')
    .first('id');

  return database('opportunities')
    .join('companies', 'companies.id', 'opportunities.companyId')
    .where('opportunities.id', opportunityId)
    .first(
      'opportunities.*',
      selectCompanySummary(database),
      latestOfferId.as('offerId'),
      database.raw(`${ACCEPTED_COUNT_SQL} as accepted_count`),
      database.raw(`${PENDING_APPLICATION_COUNT_SQL} as pending_application_count`),
      database.raw(`${buildCertificationsSql('?')} as certifications`, [viewerId]),
    );
}

export async function getOpportunityDetail(context, viewerId, opportunityId) {
  const row = await findDetailRow(context, viewerId, opportunityId);
  const isAdmin = Boolean(row && (await findAdminRole(context, row.companyId, viewerId)));
  if (!row || (row.status === 'draft' && !isAdmin)) {
    throw createNotFoundError('opportunity', opportunityId);
  }
  const application = await context
    .database('applications')
    .where({ opportunityId, userId: viewerId })
    .first();

  return {
    ...serializeOpportunity(row, { includeReportDetails: isAdmin || row.offerId !== null }),
    company: row.company,
    openingCount: row.positionsNeeded - row.acceptedCount,
    requirementNames: listRequirementNames(row),
    isAdmin,
    pendingApplicationCount: isAdmin ? row.pendingApplicationCount : null,
    qualification: checkQualification(row.certifications, row),
    application: application ?? null,
    offerId: row.offerId,
  };
}
