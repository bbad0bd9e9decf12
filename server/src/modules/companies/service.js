import { isEmpty } from 'lodash-es';
import { runTransaction } from '../../database/runTransaction.js';
import { createNotFoundError } from '../../http/ApiError.js';
import { deleteFiles, requireAttachableFile } from '../files/attachments.js';
import { listMedia } from '../files/mediaItems.js';
import { findAdminRole, requireCompanyAdmin } from './access.js';

const COMPANY_COLUMNS = [
  'id',
  'name',
  'type',
  'region',
  'description',
  'logoKey',
  'createdBy',
  'createdAt',
];

/** With `lock: true`, changes to one company's page and admins run one at a time. */
export async function getCompanyRow({ database }, companyId, { lock = false } = {}) {
  const query = database('companies').where({ id: companyId }).first(COMPANY_COLUMNS);
  const company = await (lock ? query.forNoKeyUpdate() : query);
  if (!company) throw createNotFoundError('company', companyId);
  return company;
}

export async function getCompany(context, viewerId, companyId) {
  const company = await getCompanyRow(context, companyId);
  const media = await listMedia(context, { companyId });
  const role = await findAdminRole(context, companyId, viewerId);
  return { ...company, media, role: role ?? null };
}

async function replaceLogo(context, userId, company, logoKey) {
  if (logoKey === undefined || logoKey === company.logoKey) return;

  if (logoKey) await requireAttachableFile(context, { fileKey: logoKey, userId, purpose: 'photo' });
  await context.database('companies').where({ id: company.id }).update({ logoKey });
  await deleteFiles(context, [company.logoKey]);
}

/** A retry with the same `clientRequestId` applies its fields to the first company. */
export function createCompany(
  outerContext,
  userId,
  { clientRequestId, logoKey = null, ...fields },
) {
  return runTransaction(outerContext, async (context) => {
    const { database, clock } = context;
    const [company] = await database('companies')
      .insert({ ...fields, clientRequestId, createdBy: userId, createdAt: clock.now() })
      .onConflict(['createdBy', 'clientRequestId'])
      .ignore()
      .returning(COMPANY_COLUMNS);
    if (!company) {
      const { id } = await database('companies')
        .where({ createdBy: userId, clientRequestId })
        .first('id');
      return updateCompany(context, userId, id, { description: '', ...fields, logoKey });
    }

    await database('companyAdmins').insert({ companyId: company.id, userId, role: 'owner' });
    await replaceLogo(context, userId, company, logoKey);
    return getCompany(context, userId, company.id);
  });
}

export function updateCompany(outerContext, userId, companyId, { logoKey, ...fields }) {
  return runTransaction(outerContext, async (context) => {
    const company = await getCompanyRow(context, companyId, { lock: true });
    await requireCompanyAdmin(context, companyId, userId);

    if (!isEmpty(fields))
      await context.database('companies').where({ id: companyId }).update(fields);
    await replaceLogo(context, userId, company, logoKey);
    return getCompany(context, userId, companyId);
  });
}
