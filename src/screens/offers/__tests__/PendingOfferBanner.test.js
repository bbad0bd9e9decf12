import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { buildOffer } from '../../../../test/support/offerRecords';
import { renderScreen } from '../../../../test/support/renderScreen';
import { createPage } from '../../../../test/support/stubApi';
import { SCREENS } from '../../../constants/screens';
import { storeOffer } from '../../../queries/offerQueries';
import { PendingOfferBanner } from '../components/PendingOfferBanner';

const renderBanner = (offers) =>
  renderScreen(PendingOfferBanner, { responses: { 'GET /me/offers': createPage(offers) } });

it('opens the pending offer', async () => {
  const { getCurrentRoute } = await renderBanner([buildOffer()]);

  await userEvent.press(await screen.findByText('Cedar Butte Fire · 27 min left'));

  expect(getCurrentRoute()).toMatchObject({
    name: SCREENS.OFFER_DETAIL,
    params: { offerId: 'offer-1' },
  });
});

it('shows a pushed offer without another request', async () => {
  const { queryClient, listRequests } = await renderBanner([]);

  act(() => storeOffer(queryClient, buildOffer()));

  expect(await screen.findByText('You have an offer')).toBeOnTheScreen();
  expect(listRequests('GET /me/offers')).toHaveLength(1);
});

it('drops an offer once it is answered', async () => {
  const { queryClient } = await renderBanner([buildOffer()]);
  await screen.findByText('You have an offer');

  act(() => storeOffer(queryClient, buildOffer({ status: 'accepted' })));

  await waitFor(() => expect(screen.queryByText('You have an offer')).toBeNull());
});
