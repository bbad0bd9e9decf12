import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { fakeLocation } from '../../../../dev/fakeLocation';
import { pressButton } from '../../../../test/support/pressElement';
import { renderScreen } from '../../../../test/support/renderScreen';
import { LocationCard } from '../components/LocationCard';
import { LocationField } from '../components/LocationField';

async function openPicker(location) {
  const onChange = jest.fn();
  const result = await renderScreen(() => <LocationField value={null} onChange={onChange} />, {
    platform: { location: { ...fakeLocation, ...location } },
  });
  await pressButton('Location: Choose a location');
  fireEvent.changeText(await screen.findByLabelText('Place name'), ' Bend, OR ');
  return { ...result, onChange };
}

describe('LocationField', () => {
  it('does not accept a positive longitude before the question is answered', async () => {
    const { onChange } = await openPicker();
    fireEvent.changeText(screen.getByLabelText('Coordinates'), '44.0582, 121.3153');

    await pressButton('Done');

    expect(await screen.findByText('Choose west or east.')).toBeOnTheScreen();
    expect(onChange).not.toHaveBeenCalled();
  });

  it.each([
    ['Yes, west', -121.3153],
    ['No, east', 121.3153],
  ])('applies the answer "%s"', async (answer, expectedLng) => {
    const { onChange } = await openPicker();
    fireEvent.changeText(screen.getByLabelText('Coordinates'), '44.0582, 121.3153');

    await pressButton(answer);
    await pressButton('Done');

    expect(onChange).toHaveBeenCalledWith({ lat: 44.0582, lng: expectedLng, label: 'Bend, OR' });
  });

  it("fills in the phone's position", async () => {
    await openPicker({ position: { lat: 44.5, lng: -121.25 } });

    await pressButton('Use my location');

    expect(await screen.findByDisplayValue('44.5, −121.25')).toBeOnTheScreen();
  });

  it('leads to Settings when the permission is blocked', async () => {
    const { platform } = await openPicker({ permission: 'blocked' });

    await pressButton('Use my location');
    await userEvent.press(await screen.findByRole('button', { name: 'Open Settings' }));

    expect(platform.links.requests).toMatchObject([{ action: 'openSettings' }]);
  });

  it('reports a position that cannot be read', async () => {
    await openPicker({ position: null });

    await pressButton('Use my location');

    expect(await screen.findByText(/Couldn't find your location/)).toBeOnTheScreen();
  });
});

describe('LocationCard', () => {
  it('shows the coordinates on a phone without a map', async () => {
    const location = { lat: 44.0582, lng: -121.3153, label: 'Bend, OR' };

    await renderScreen(() => <LocationCard location={location} />, { platform: { MapView: null } });

    expect(await screen.findByText('44.0582, −121.3153')).toBeOnTheScreen();
  });
});
