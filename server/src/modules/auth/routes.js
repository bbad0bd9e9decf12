import { sessionSchema, signInSchema, signUpSchema } from './schemas.js';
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
];
