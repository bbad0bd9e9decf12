import { AppState } from 'react-native';
import { NO_RESPONSE, stubApi } from '../../../test/support/stubApi';
import { startSession } from '../../store/sessionStore';
import { fetchNewAlerts, RETRY_DELAY_MS, startAlertPolling } from '../alertPolling';

const ALERT = { id: 'notification-1' };
const FIRST_PAGE = { items: [], nextCursor: 'first' };
const SECOND_PAGE = { items: [ALERT], nextCursor: 'second' };

/** Answers successive polls with `responses` and leaves later ones pending. */
function stubPolls(...responses) {
  return stubApi({ 'GET /notifications/live': () => responses.shift() ?? new Promise(() => {}) });
}

const listCursors = (requests) => requests.map(({ params }) => params.cursor);

beforeEach(() => startSession({ token: 'test-token', user: { id: 'user-1' } }));

describe('fetchNewAlerts', () => {
  it('returns an alert to only one of two simultaneous callers', async () => {
    let answerSlowPoll;
    stubPolls(new Promise((resolve) => (answerSlowPoll = resolve)), SECOND_PAGE);
    const slowAlerts = fetchNewAlerts();
    const fastAlerts = await fetchNewAlerts();

    answerSlowPoll(SECOND_PAGE);

    expect([...fastAlerts, ...(await slowAlerts)]).toEqual([ALERT]);
  });

  it("does not send another account's cursor", async () => {
    const requests = stubPolls(FIRST_PAGE, FIRST_PAGE);
    await fetchNewAlerts();
    startSession({ token: 'other-token', user: { id: 'user-2' } });

    await fetchNewAlerts();

    expect(listCursors(requests)).toEqual([null, null]);
  });
});

describe('startAlertPolling', () => {
  let changeAppState;
  let stopPolling;

  beforeEach(() => {
    jest.useFakeTimers();
    jest.spyOn(AppState, 'addEventListener').mockImplementation((_type, listener) => {
      changeAppState = listener;
      return { remove: () => {} };
    });
  });

  afterEach(() => {
    stopPolling();
    jest.useRealTimers();
  });

  it('sends each nextCursor with the next poll', async () => {
    const requests = stubPolls(FIRST_PAGE, SECOND_PAGE);

    stopPolling = startAlertPolling(() => {});
    await jest.advanceTimersByTimeAsync(0);

    expect(listCursors(requests)).toEqual([null, 'first', 'second']);
  });

  it('receives the alert after a failed poll', async () => {
    stubPolls(FIRST_PAGE, NO_RESPONSE, SECOND_PAGE);
    const onAlerts = jest.fn();

    stopPolling = startAlertPolling(onAlerts);
    await jest.advanceTimersByTimeAsync(RETRY_DELAY_MS);

    expect(onAlerts).toHaveBeenLastCalledWith([ALERT]);
  });

  it('makes no request while the app is in the background', async () => {
    const requests = stubPolls(NO_RESPONSE);
    stopPolling = startAlertPolling(() => {});
    await jest.advanceTimersByTimeAsync(0);

    changeAppState('background');
    await jest.advanceTimersByTimeAsync(10 * RETRY_DELAY_MS);

    expect(requests).toHaveLength(1);
  });

  it('resumes from the stored cursor when the app returns', async () => {
    const requests = stubPolls(FIRST_PAGE);
    stopPolling = startAlertPolling(() => {});
    await jest.advanceTimersByTimeAsync(0);
    changeAppState('background');

    changeAppState('active');
    await jest.advanceTimersByTimeAsync(0);

    expect(listCursors(requests)).toEqual([null, 'first', 'first']);
  });
});
