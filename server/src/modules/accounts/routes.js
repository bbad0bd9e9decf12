import { deleteAccount } from './deleteAccount.js';
import { accountSchema, updateAccountSchema } from './schemas.js';
import { getAccount, updateAccount } from './service.js';

export const accountRoutes = [
  {
    method: 'get',
    path: '/me',
    operationId: 'getAccount',
    summary: 'Get the signed-in account and the companies that it administers',
    response: accountSchema,
    handle: (context, { user }) => getAccount(context, user.id),
  },
  {
    method: 'patch',
    path: '/me',
    operationId: 'updateAccount',
    summary: 'Update the profile and settings',
    body: updateAccountSchema,
    response: accountSchema,
    handle: (context, { user, body }) => updateAccount(context, user.id, body),
  },
  {
    method: 'delete',
    path: '/me',
    operationId: 'deleteAccount',
    summary: "Delete the account and its records; 409 for a company's sole owner",
    handle: (context, { user }) => deleteAccount(context, user.id),
  },
];
