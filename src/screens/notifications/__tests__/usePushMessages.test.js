import { act, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { createFakePushGateway } from '../../../../dev/fakePushGateway';
import { buildCompany } from '../../../../test/support/records';
import { renderScreen } from '../../../../test/support/renderScreen';
import { settleUpdates } from '../../../../test/support/settleUpdates';
import { SCREENS } from '../../../constants/screens';
import { offerKeys } from '../../../queries/offerQueries';
import { usePushMessages } from '../hooks/usePushMessages';

const OFFER = {
  id: 'offer-1',
  userId: 'user-1',
  status: 'sent',
  sentAt: '2027-08-09T20:00:00.000Z',
  company: buildCompany(),
  opportunity: { title: 'Cedar Butte Fire' },
};
const OFFER_KEY = offerKeys.detail(OFFER.id);

let pushGateway;

beforeEach(() => {
  pushGateway = createFakePushGateway();
});

function PushSubscriber() {
  usePushMessages();
  return null;
}

const renderSubscriber = () =>
  renderScreen(PushSubscriber, {
    platform: { pushGateway },
    responses: { [`POST /notifications/${OFFER.id}/read`]: { unreadCount: 0 } },
  });
const runAction = (action) => act(async () => action());

it('sends the token with the state of the permission', async () => {
  const { listRequests } = await renderSubscriber();

  await waitFor(() =>
    expect(listRequests('PUT /push-token')).toMatchObject([
      { body: { token: 'fake.user-1', platform: Platform.OS, alertsEnabled: false } },
    ]),
  );
});

it('caches the offer that a message carries', async () => {
  const { queryClient } = await renderSubscriber();

  await runAction(() => pushGateway.emitOffer(OFFER));

  expect(queryClient.getQueryData(OFFER_KEY)).toEqual(OFFER);
});

it('opens Offer detail for the tap that launched the app', async () => {
  pushGateway.openAlert(pushGateway.emitOffer(OFFER));

  const { getCurrentRoute } = await renderSubscriber();
  await settleUpdates();

  expect(getCurrentRoute()).toMatchObject({
    name: SCREENS.OFFER_DETAIL,
    params: { offerId: OFFER.id },
  });
});

it('keeps a cached answer when an older alert is tapped', async () => {
  const alert = pushGateway.emitOffer(OFFER);
  const { queryClient } = await renderSubscriber();
  queryClient.setQueryData(OFFER_KEY, { ...OFFER, status: 'accepted' });

  await runAction(() => pushGateway.openAlert(alert));
  await settleUpdates();

  expect(queryClient.getQueryData(OFFER_KEY).status).toBe('accepted');
});

it("ignores a tap on another account's alert", async () => {
  pushGateway.openAlert(pushGateway.emitOffer({ ...OFFER, userId: 'user-2' }));

  const { getCurrentRoute } = await renderSubscriber();

  expect(getCurrentRoute().name).not.toBe(SCREENS.OFFER_DETAIL);
});
