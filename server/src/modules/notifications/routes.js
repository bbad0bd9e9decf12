import { idParamsSchema } from '../../http/schemas.js';
import { buildSchemeLink } from './appLinks.js';
import {
  countUnreadNotifications,
  listNotifications,
  markAllNotificationsRead,
  markNotificationRead,
  sendTestAlert,
} from './inbox.js';
import { pollAlerts } from './liveAlerts.js';
import { savePushToken } from './pushTokens.js';
import {
  alertPageSchema,
  alertQuerySchema,
  joinLinkParamsSchema,
  notificationPageSchema,
  notificationQuerySchema,
  pushTokenSchema,
  unreadCountSchema,
} from './schemas.js';

const APP_REDIRECT_RESPONSES = { 302: { description: 'Redirect to the app' } };

async function handleAlertPoll(context, { user, query, response }) {
  const abortController = new AbortController();
  response.once('close', () => abortController.abort());

  const page = await pollAlerts(context, user, query, abortController.signal);
  // The app polls again at once; on a kept-alive socket that would block the shutdown.
  if (context.liveDelivery.isStopped()) response.set('Connection', 'close');
  return page;
}

export const notificationRoutes = [
  {
    method: 'get',
    path: '/notifications',
    operationId: 'listNotifications',
    summary: "List the inbox, newest first, in the account's language",
    query: notificationQuerySchema,
    response: notificationPageSchema,
    handle: (context, { user, query }) => listNotifications(context, user.id, query),
  },
  {
    method: 'get',
    path: '/notifications/unread-count',
    operationId: 'countUnreadNotifications',
    summary: 'Count the unread notifications',
    response: unreadCountSchema,
    handle: (context, { user }) => countUnreadNotifications(context, user.id),
  },
  {
    method: 'get',
    path: '/notifications/live',
    operationId: 'pollAlerts',
    summary: 'Wait for the alerts that follow a cursor (long poll)',
    query: alertQuerySchema,
    response: alertPageSchema,
    handle: handleAlertPoll,
  },
  {
    method: 'post',
    path: '/notifications/read',
    operationId: 'markAllNotificationsRead',
    summary: 'Mark every notification as read',
    response: unreadCountSchema,
    handle: (context, { user }) => markAllNotificationsRead(context, user.id),
  },
  {
    method: 'post',
    path: '/notifications/test',
    operationId: 'sendTestAlert',
    summary: 'Send yourself a test alert',
    handle: (context, { user }) => sendTestAlert(context, user.id),
  },
  {
    method: 'post',
    path: '/notifications/:id/read',
    operationId: 'markNotificationRead',
    summary: 'Mark a notification as read',
    params: idParamsSchema,
    response: unreadCountSchema,
    handle: (context, { user, params }) => markNotificationRead(context, user.id, params.id),
  },
  {
    method: 'put',
    path: '/push-token',
    operationId: 'savePushToken',
    summary: "Store this phone's push token and alert permission, and record that the app opened",
    body: pushTokenSchema,
    handle: (context, { user, body }) => savePushToken(context, user, body),
  },
  {
    method: 'get',
    path: '/open/offers/:id',
    operationId: 'openOfferLink',
    summary: 'Redirect to an offer in the app',
    isPublic: true,
    params: idParamsSchema,
    rawResponses: APP_REDIRECT_RESPONSES,
    handle: (context, { params, response }) =>
      response.redirect(buildSchemeLink(`offers/${params.id}`)),
  },
  {
    method: 'get',
    path: '/open/join/:code',
    operationId: 'openJoinLink',
    summary: 'Redirect to the join request for a code in the app',
    isPublic: true,
    params: joinLinkParamsSchema,
    rawResponses: APP_REDIRECT_RESPONSES,
    handle: (context, { params, response }) =>
      response.redirect(buildSchemeLink(`join/${params.code}`)),
  },
];
