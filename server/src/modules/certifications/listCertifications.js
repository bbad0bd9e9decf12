import { groupBy } from 'lodash-es';
import { resolveCertification } from '../catalog/matching.js';
import { listVerifications } from '../readiness/verifications.js';

/**
 * Lists the certifications that match `filter`, newest first, as `viewerId` may see them.
 * @param {{ userId: string } | { id: string }} filter
 */
export async function listCertifications(context, filter, { viewerId, includeFiles }) {
  const rows = await context
    .database('certifications')
    .leftJoin('files', 'files.key', 'certifications.fileKey')
    .where(filter)
    .orderBy([{ column: 'issuedOn', order: 'desc' }, 'name', 'id'])
    .select('id', 'userId', 'name', 'issuer', 'issuedOn', 'expiresOn', 'fileKey', 'mimeType');
  const verifications = await listVerifications(context, {
    certificationIds: rows.map(({ id }) => id),
    viewerId,
  });
  const verificationsById = groupBy(verifications, 'certificationId');

  return rows.map((row) => {
    const { code, isTrainee } = resolveCertification(row.name);
    return {
      ...row,
      code,
      isTrainee,
      fileKey: includeFiles ? row.fileKey : null,
      mimeType: includeFiles ? row.mimeType : null,
      verifications: verificationsById[row.id] ?? [],
    };
  });
}
