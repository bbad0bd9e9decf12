import { z } from 'zod';
import { dateSchema } from '../../http/schemas.js';
import { findUnmetRequirements } from '../catalog/matching.js';

// `expiresOn` is null when the worker holds no such certification.
const unmetRequirementSchema = z.strictObject({
  name: z.string(),
  expiresOn: dateSchema.nullable(),
});

export const qualificationSchema = z
  .strictObject({
    qualifies: z.boolean(),
    missingCerts: z.array(unmetRequirementSchema),
    missingPositions: z.array(unmetRequirementSchema),
  })
  .meta({ id: 'Qualification' });

/** Builds a subquery for the certifications, as checkQualification takes them, of one user. */
export function buildCertificationsSql(userIdSql) {
  return `(
    select coalesce(json_agg(json_build_object('matchKeys', match_keys, 'expiresOn', expires_on)), '[]')
    from certifications where certifications.user_id = ${userIdSql})`;
}

/** A worker qualifies with every required certification and, if there are positions, one of them. */
export function checkQualification(certifications, { requiredCerts, positions, lastDate }) {
  const positionCodes = positions.map(({ code }) => code);
  const missingCerts = findUnmetRequirements(certifications, requiredCerts, lastDate);
  const missingPositions = findUnmetRequirements(certifications, positionCodes, lastDate);
  const holdsPosition = positions.length === 0 || missingPositions.length < positions.length;
  return { qualifies: missingCerts.length === 0 && holdsPosition, missingCerts, missingPositions };
}

export function listRequirementNames({ requiredCerts, lastDate }) {
  return findUnmetRequirements([], requiredCerts, lastDate).map(({ name }) => name);
}
