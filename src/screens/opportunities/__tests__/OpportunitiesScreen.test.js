import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { fakeLocation } from '../../../../dev/fakeLocation';
import { buildAccount, buildAdminAccount } from '../../../../test/support/records';
import { renderScreen } from '../../../../test/support/renderScreen';
import { createPage } from '../../../../test/support/stubApi';
import { useConnectionStore } from '../../../store/connectionStore';
import { originKeys } from '../../location/hooks/useOrigin';
import { OpportunitiesScreen } from '../OpportunitiesScreen';
import { BEND, buildBoardItem } from './records';

async function renderBoard({
  items = [buildBoardItem()],
  homeBase = null,
  location,
  MapView,
} = {}) {
  const { listRequests, platform, queryClient } = await renderScreen(OpportunitiesScreen, {
    account: buildAccount({ homeBase }),
    responses: { 'GET /opportunities': createPage(items) },
    platform: { location: { ...fakeLocation, ...location }, ...(MapView === null && { MapView }) },
  });
  await screen.findByText(items[0]?.title ?? /yet$/);
  return {
    platform,
    queryClient,
    getLastParams: () => listRequests('GET /opportunities').at(-1).params,
  };
}

describe('origin of the board', () => {
  const position = { lat: 45.51524, lng: -122.67843 };

  it("is the phone's rounded position when the permission is granted", async () => {
    const { getLastParams } = await renderBoard({
      homeBase: BEND,
      location: { permission: 'granted', position },
    });

    expect(getLastParams()).toMatchObject({ lat: 45.52, lng: -122.68, radiusKm: 250 });
  });

  it.each([
    ['the permission is denied', { permission: 'blocked' }],
    ['the position cannot be read', { permission: 'granted', position: null }],
  ])('is the home base when %s', async (_, location) => {
    const { getLastParams } = await renderBoard({ homeBase: BEND, location });

    expect(getLastParams()).toMatchObject({ lat: BEND.lat, lng: BEND.lng });
  });

  it('can change to the home base offline without losing the cached list', async () => {
    const { platform, queryClient } = await renderBoard({
      homeBase: BEND,
      location: { permission: 'granted', position },
    });
    await act(() => useConnectionStore.setState({ hasNetwork: false }));

    platform.location.position = null;
    await act(() => queryClient.resetQueries({ queryKey: originKeys.position }));

    await userEvent.press(screen.getByRole('button', { name: /^Distance/ }));
    await screen.findByText('Measured from your home base.');
    expect(screen.getByText('Type 6 engine crew', { hidden: true })).toBeOnTheScreen();
  });

  it('can be lost offline without losing the cached list', async () => {
    const { platform, queryClient } = await renderBoard({
      location: { permission: 'granted', position },
    });
    await act(() => useConnectionStore.setState({ hasNetwork: false }));

    platform.location.position = null;
    await act(() => queryClient.resetQueries({ queryKey: originKeys.position }));

    await waitFor(() => expect(screen.queryByRole('button', { name: /^Distance/ })).toBeNull());
    expect(screen.getByText('Type 6 engine crew')).toBeOnTheScreen();
  });

  it('is not requested from the system when the tab opens', async () => {
    const requestPermission = jest.fn();

    await renderBoard({ location: { requestPermission } });

    expect(requestPermission).not.toHaveBeenCalled();
  });
});

describe('OpportunitiesScreen', () => {
  it('sends the chosen kind to the server', async () => {
    const { getLastParams } = await renderBoard();

    await userEvent.press(screen.getByRole('radio', { name: 'Training' }));

    await waitFor(() => expect(getLastParams().kind).toBe('training'));
    await screen.findByText('Type 6 engine crew');
  });

  it('names what the worker is missing', async () => {
    const qualification = {
      qualifies: false,
      missingCerts: [{ name: 'RED-CARD', expiresOn: null }],
      missingPositions: [],
    };

    await renderBoard({ items: [buildBoardItem({ requiredCerts: ['Red card'], qualification })] });

    expect(screen.getByText('Needs Red card')).toBeOnTheScreen();
  });

  it('counts seats for a training', async () => {
    await renderBoard({ items: [buildBoardItem({ kind: 'training' })] });

    expect(screen.getByText('3 seats left')).toBeOnTheScreen();
  });

  it('offers a wider search when nothing is nearby', async () => {
    await renderBoard({ items: [], homeBase: BEND });

    expect(screen.getByRole('button', { name: 'Look everywhere' })).toBeOnTheScreen();
  });

  it('has no map button on a phone without a map', async () => {
    await renderBoard({ MapView: null });

    expect(screen.queryByRole('button', { name: 'Show map' })).toBeNull();
  });

  it("shows an admin the company's postings with the applicants to review", async () => {
    const page = createPage([buildBoardItem({ pendingApplicationCount: 4 })]);

    await renderScreen(OpportunitiesScreen, {
      account: buildAdminAccount(),
      responses: { 'GET /companies/company-1/opportunities': page },
    });

    expect(await screen.findByText('4 to review')).toBeOnTheScreen();
  });
});
