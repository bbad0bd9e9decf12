import { z } from 'zod';
import { runTransaction } from '../../database/runTransaction.js';
import { createForbiddenError, createNotFoundError } from '../../http/ApiError.js';
import { allowNull, idSchema, timestampSchema } from '../../http/schemas.js';
import { requireCompanyAdmin } from '../companies/access.js';
import { companySummarySchema, selectCompanySummary } from '../companies/summary.js';
import { selectUserSummary, userSummarySchema } from '../users/summary.js';

export const verificationSchema = z
  .strictObject({
    certificationId: idSchema,
    companyId: idSchema,
    company: companySummarySchema,
    verifiedBy: allowNull(userSummarySchema),
    verifiedAt: timestampSchema,
  })
  .meta({ id: 'Verification' });

/** Lists the verifications that `viewerId` may see: as the holder, or as the verifying company. */
export function listVerifications({ database }, { certificationIds, viewerId }) {
  const administeredCompanyIds = database('companyAdmins')
    .where({ userId: viewerId })
    .select('companyId');

  return database('verifications')
    .join('certifications', 'certifications.id', 'verifications.certificationId')
    .join('companies', 'companies.id', 'verifications.companyId')
    .leftJoin('users', 'users.id', 'verifications.verifiedBy')
    .whereIn('verifications.certificationId', certificationIds)
    .where((query) =>
      query
        .where('certifications.userId', viewerId)
        .orWhereIn('verifications.companyId', administeredCompanyIds),
    )
    .orderBy(['verifications.verifiedAt', 'verifications.companyId'])
    .select(
      'verifications.certificationId',
      'verifications.companyId',
      'verifications.verifiedAt',
      selectCompanySummary(database),
      selectUserSummary(database, { field: 'verifiedBy' }),
    );
}

async function requireMemberCertification({ database }, { companyId, certificationId }) {
  // The lock makes a concurrent edit, which clears verifications, wait for this transaction.
  const certification = await database('certifications')
    .where({ id: certificationId })
    .forShare()
    .first('userId');
  if (!certification) throw createNotFoundError('certification', certificationId);

  const membership = await database('memberships')
    .where({ companyId, userId: certification.userId, status: 'active' })
    .first('id');
  if (!membership) {
    throw createForbiddenError(`certification ${certificationId} is not held by an active member`);
  }
}

/** Records the verification. A repeat keeps the first admin and time. */
export function verifyCertification(outerContext, adminId, { companyId, certificationId }) {
  return runTransaction(outerContext, async (context) => {
    await requireCompanyAdmin(context, companyId, adminId);
    await requireMemberCertification(context, { companyId, certificationId });
    await context
      .database('verifications')
      .insert({ companyId, certificationId, verifiedBy: adminId, verifiedAt: context.clock.now() })
      .onConflict()
      .ignore();

    return listVerifications(context, {
      certificationIds: [certificationId],
      viewerId: adminId,
    })
      .where('verifications.companyId', companyId)
      .first();
  });
}

export async function deleteVerification(context, adminId, { companyId, certificationId }) {
  await requireCompanyAdmin(context, companyId, adminId);
  await context.database('verifications').where({ companyId, certificationId }).delete();
}
