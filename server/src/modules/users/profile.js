import { z } from 'zod';
import { createNotFoundError } from '../../http/ApiError.js';
import { allowNull, latitudeSchema, longitudeSchema, timestampSchema } from '../../http/schemas.js';
import { emergencyContactSchema } from '../accounts/schemas.js';
import { listCertifications } from '../certifications/listCertifications.js';
import { certificationSchema } from '../certifications/schemas.js';
import { evaluationSchema } from '../evaluations/schemas.js';
import { fetchEvaluationPage } from '../evaluations/service.js';
import { canViewPrivateRecords, selectEmailForViewer, selectPhoneForViewer } from './privacy.js';
import { MAX_PROFILE_RECORD_COUNT } from './recordLimit.js';
import { userSummarySchema } from './summary.js';

export const profileSchema = z
  .strictObject({
    ...userSummarySchema.shape,
    bio: z.string(),
    yearsExperience: z.int(),
    languages: z.array(z.string()),
    isWorker: z.boolean(),
    createdAt: timestampSchema,
    homeBase: z
      .strictObject({
        label: z.string(),
        lat: latitudeSchema.optional(),
        lng: longitudeSchema.optional(),
      })
      .nullable(),
    email: z.string().nullable(),
    phone: z.string().nullable(),
    phoneVisible: z.boolean(),
    emergencyContact: allowNull(emergencyContactSchema),
    certifications: z.array(certificationSchema),
    evaluations: z.array(evaluationSchema).nullable(),
  })
  .meta({ id: 'Profile', description: 'A value that the viewer may not see is null' });

const PUBLIC_COLUMNS = [
  'id',
  'displayName',
  'photoKey',
  'bio',
  'yearsExperience',
  'languages',
  'isWorker',
  'phoneVisible',
  'createdAt',
];

function selectRestrictedColumns(database, viewerId, userId) {
  if (viewerId === userId) return ['email', 'phone', 'homeBase'];
  return [
    selectEmailForViewer(database, viewerId),
    selectPhoneForViewer(database, viewerId),
    database.raw(`home_base - 'lat' - 'lng' as home_base`),
  ];
}

export async function getProfile(context, viewerId, userId) {
  const { database } = context;
  const user = await database('users')
    .where({ id: userId })
    .first(
      ...PUBLIC_COLUMNS,
      ...selectRestrictedColumns(database, viewerId, userId),
      'emergencyContact',
    );
  if (!user) throw createNotFoundError('user', userId);

  const hasPrivateAccess = await canViewPrivateRecords(context, viewerId, userId);
  const certifications = await listCertifications(
    context,
    { userId },
    { viewerId, includeFiles: hasPrivateAccess },
  );
  if (!hasPrivateAccess) {
    return { ...user, certifications, emergencyContact: null, evaluations: null };
  }

  const { items } = await fetchEvaluationPage(context, userId, { limit: MAX_PROFILE_RECORD_COUNT });
  return { ...user, certifications, evaluations: items };
}
