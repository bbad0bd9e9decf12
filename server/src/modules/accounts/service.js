import { isEmpty } from 'lodash-es';
import { accountSchema } from './schemas.js';

const ACCOUNT_COLUMNS = Object.keys(accountSchema.shape).filter((field) => field !== 'companies');

export async function getAccount({ database }, userId) {
  const user = await database('users').where({ id: userId }).first(ACCOUNT_COLUMNS);
  const companies = await database('companyAdmins')
    .join('companies', 'companies.id', 'companyAdmins.companyId')
    .where({ userId })
    .orderBy('name')
    .select('companies.id', 'name', 'type', 'region', 'logoKey', 'role');
  return { ...user, companies };
}

export async function updateAccount(context, userId, changes) {
  if (!isEmpty(changes)) await context.database('users').where({ id: userId }).update(changes);
  return getAccount(context, userId);
}
