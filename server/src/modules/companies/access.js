import { createForbiddenError } from '../../http/ApiError.js';

/** Returns 'owner', 'admin' or undefined. */
export async function findAdminRole({ database }, companyId, userId) {
  const admin = await database('companyAdmins').where({ companyId, userId }).first('role');
  return admin?.role;
}

export async function requireCompanyAdmin(context, companyId, userId) {
  if (!(await findAdminRole(context, companyId, userId))) {
    throw createForbiddenError(`user is not an admin of company ${companyId}`);
  }
}

export async function requireCompanyOwner(context, companyId, userId) {
  if ((await findAdminRole(context, companyId, userId)) !== 'owner') {
    throw createForbiddenError(`user is not an owner of company ${companyId}`);
  }
}
