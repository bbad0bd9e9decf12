import { requestPasswordReset, resetPassword } from './passwordReset.js';
import { changePassword } from './passwords.js';
import {
  changePasswordSchema,
  requestPasswordResetSchema,
  resetPasswordSchema,
  sessionSchema,
  signInSchema,
  signUpSchema,
} from './schemas.js';
import { signIn, signUp } from './service.js';
import { revokeSession } from './sessions.js';

export const authRoutes = [
  {
    method: 'post',
    path: '/auth/signup',
    operationId: 'signUp',
    summary: 'Create an account and sign in',
    isPublic: true,
    body: signUpSchema,
    status: 201,
    response: sessionSchema,
    handle: (context, { body, request }) => signUp(context, body, request.ip),
  },
  {
    method: 'post',
    path: '/auth/login',
    operationId: 'signIn',
    summary: 'Sign in',
    isPublic: true,
    body: signInSchema,
    response: sessionSchema,
    handle: (context, { body, request }) => signIn(context, body, request.ip),
  },
  {
    method: 'post',
    path: '/auth/logout',
    operationId: 'signOut',
    summary: 'Revoke the bearer token and its push token',
    handle: (context, { user }) => revokeSession(context, user.sessionId),
  },
  {
    method: 'post',
    path: '/auth/forgot-password',
    operationId: 'requestPasswordReset',
    summary: 'Mail a password reset code, if the address has an account',
    isPublic: true,
    body: requestPasswordResetSchema,
    handle: (context, { body, request }) => requestPasswordReset(context, body, request.ip),
  },
  {
    method: 'post',
    path: '/auth/reset-password',
    operationId: 'resetPassword',
    summary: 'Set a new password with a mailed code, revoke every token and sign in',
    isPublic: true,
    body: resetPasswordSchema,
    response: sessionSchema,
    handle: (context, { body }) => resetPassword(context, body),
  },
  {
    method: 'put',
    path: '/me/password',
    operationId: 'changePassword',
    summary: 'Change the password and revoke the other tokens',
    body: changePasswordSchema,
    handle: (context, { user, body }) => changePassword(context, user, body),
  },
];
