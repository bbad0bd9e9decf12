import { fireEvent, render, screen } from '@testing-library/react-native';
import { MapView } from '../MapView';

let mockHasGoogleMapsKey;

jest.mock('expo-constants', () => ({
  expoConfig: { extra: { hasGoogleMapsKey: mockHasGoogleMapsKey ?? true } },
}));
jest.mock('react-native-maps', () => {
  const { useImperativeHandle } = require('react');
  const { View } = require('react-native');
  function MockMap({ ref, ...props }) {
    useImperativeHandle(ref, () => ({ animateToRegion: () => {} }));
    return <View testID="map" {...props} />;
  }
  return { __esModule: true, default: MockMap, Marker: View };
});

const VIEWPORT = { lat: 44, lng: -121, latSpan: 1, lngSpan: 1 };
const coordinate = { latitude: 44.2, longitude: -121.2 };

function pressMap(nativeEvent) {
  const onPressMap = jest.fn();
  render(<MapView viewport={VIEWPORT} markers={[]} onPressMap={onPressMap} />);
  fireEvent.press(screen.getByTestId('map'), { nativeEvent });
  return onPressMap;
}

describe('MapView', () => {
  it('reports a tapped point', () => {
    expect(pressMap({ coordinate })).toHaveBeenCalledWith({ lat: 44.2, lng: -121.2 });
  });

  it('does not report a marker press as a tapped point', () => {
    expect(pressMap({ coordinate, action: 'marker-press' })).not.toHaveBeenCalled();
  });

  it('exists without a Google Maps key only on iOS', () => {
    mockHasGoogleMapsKey = false;
    jest.resetModules();

    const hasMap = require('../MapView').MapView !== null;

    expect(hasMap).toBe(require('react-native').Platform.OS === 'ios');
  });
});
