import { waitFor } from '@testing-library/react-native';
import * as BackgroundTask from 'expo-background-task';
import * as Notifications from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';
import { NO_RESPONSE, stubApi } from '../../../test/support/stubApi';
import { buildNotification } from '../../screens/notifications/__tests__/records';
import { endSession, startSession } from '../../store/sessionStore';
import { MAX_ROUTINE_ALERT_COUNT } from '../alertDisplay';
import { alertPermission } from '../alertPermission';
import { createPushGateway } from '../pushGateway';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 'default', HIGH: 'high' },
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: () => {} })),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 'success', Failed: 'failed' },
  registerTaskAsync: jest.fn(),
  unregisterTaskAsync: jest.fn(),
}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));

const OFFER_ALERT = { ...buildNotification(), offer: { id: 'offer-1', pay: null } };
const SESSION = { token: 'stored-token', userId: 'user-1' };

let gateway;
let storedValues;

beforeEach(() => {
  jest.clearAllMocks();
  storedValues = new Map([['session', JSON.stringify(SESSION)]]);
  const secureStore = {
    getItem: async (key) => storedValues.get(key) ?? null,
    setItem: async (key, value) => storedValues.set(key, value),
  };
  gateway = createPushGateway({ apiUrl: 'http://127.0.0.1', secureStore });
});

/** Answers a poll without a cursor with `alerts`, and a later check with none. */
function stubAlerts(alerts) {
  return stubApi({
    'GET /notifications/live': ({ params }) => {
      if (!params.cursor) return { items: alerts, nextCursor: 'next' };
      return params.waitSeconds === 0 ? { items: [], nextCursor: 'next' } : new Promise(() => {});
    },
  });
}

async function receiveAlerts(alerts, handler = () => {}) {
  startSession({ token: SESSION.token, user: { id: SESSION.userId } });
  const requests = stubAlerts(alerts);
  const unsubscribe = gateway.onMessage(handler);
  await waitFor(() => expect(requests).toHaveLength(2));
  unsubscribe();
}

const runInboxCheck = () => defineTask.mock.lastCall[1]();
const listDisplayedRequests = () => Notifications.scheduleNotificationAsync.mock.calls.flat();
const buildTapResponse = () => ({ notification: { request: listDisplayedRequests()[0] } });

describe('register', () => {
  it('returns the same token each time', async () => {
    expect(await gateway.register('user-1')).toBe(await gateway.register('user-1'));
  });

  it('schedules the task that the gateway defined', async () => {
    await gateway.register('user-1');

    expect(BackgroundTask.registerTaskAsync.mock.lastCall[0]).toBe(defineTask.mock.lastCall[0]);
  });

  it('creates a high-importance offer channel on Android only', async () => {
    await gateway.register('user-1');

    const channels = Object.fromEntries(Notifications.setNotificationChannelAsync.mock.calls);
    expect(channels.offers?.importance).toBe(Platform.select({ android: 'high' }));
  });
});

describe('onMessage', () => {
  it('passes an alert to the handler', async () => {
    const handler = jest.fn();

    await receiveAlerts([OFFER_ALERT], handler);

    expect(handler.mock.calls).toEqual([[OFFER_ALERT]]);
  });

  it.each([
    ['offer', 'timeSensitive', 'offers'],
    ['gear', 'active', 'updates'],
  ])('displays type %s as %s on channel %s', async (type, interruptionLevel, channelId) => {
    await receiveAlerts([{ ...OFFER_ALERT, type }]);

    expect(listDisplayedRequests()).toMatchObject([
      { content: { title: OFFER_ALERT.title, interruptionLevel }, trigger: { channelId } },
    ]);
  });

  it('limits the routine alerts of a long batch and displays the offer last', async () => {
    const routineAlerts = Array.from({ length: 10 }, (_, index) =>
      buildNotification({ id: `gear-${index}`, type: 'gear' }),
    );

    await receiveAlerts([OFFER_ALERT, ...routineAlerts]);

    expect(listDisplayedRequests().slice(MAX_ROUTINE_ALERT_COUNT)).toMatchObject([
      { identifier: OFFER_ALERT.id },
    ]);
  });
});

describe('onOpen', () => {
  let handler;

  beforeEach(async () => {
    handler = jest.fn();
    await receiveAlerts([OFFER_ALERT]);
  });

  const emitTap = () =>
    Notifications.addNotificationResponseReceivedListener.mock.lastCall[0](buildTapResponse());

  it('passes the tapped alert with its offer record', () => {
    gateway.onOpen(handler);

    emitTap();

    expect(handler.mock.calls).toEqual([[OFFER_ALERT]]);
  });

  it('passes the tap that launched the app', () => {
    Notifications.getLastNotificationResponse.mockReturnValueOnce(buildTapResponse());

    gateway.onOpen(handler);

    expect(handler.mock.calls).toEqual([[OFFER_ALERT]]);
  });

  it('passes the launching tap once when it also arrives as an event', () => {
    Notifications.getLastNotificationResponse.mockReturnValueOnce(buildTapResponse());
    gateway.onOpen(handler);

    emitTap();

    expect(handler).toHaveBeenCalledTimes(1);
  });
});

describe('the background inbox check', () => {
  it('authenticates with the stored session when the app is not rendered', async () => {
    const requests = stubAlerts([]);

    await runInboxCheck();

    expect(requests[0].headers.Authorization).toBe(`Bearer ${SESSION.token}`);
  });

  it('displays an alert once across two checks', async () => {
    stubAlerts([OFFER_ALERT]);

    await runInboxCheck();
    await runInboxCheck();

    expect(listDisplayedRequests()).toHaveLength(1);
  });

  it('does not repeat an alert of the long poll', async () => {
    await receiveAlerts([OFFER_ALERT]);

    await runInboxCheck();

    expect(listDisplayedRequests()).toHaveLength(1);
  });

  it('makes no request when signed out', async () => {
    storedValues.clear();
    const requests = stubAlerts([OFFER_ALERT]);

    await runInboxCheck();

    expect(requests).toEqual([]);
  });

  it('reports failure when the server is unreachable', async () => {
    stubApi({ 'GET /notifications/live': NO_RESPONSE });

    expect(await runInboxCheck()).toBe(BackgroundTask.BackgroundTaskResult.Failed);
  });
});

it('dismisses the displayed alerts on sign-out', async () => {
  await receiveAlerts([OFFER_ALERT]);

  endSession();

  expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalled();
});

it('reports a blocked alert permission', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: false });

  expect(await alertPermission.get()).toEqual({ isGranted: false, canAskAgain: false });
});
