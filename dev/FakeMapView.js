import { useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Contours, Icon, Touchable } from '../src/components';
import { TOUCH_TARGET_SIZE } from '../src/constants/tokens';
import { useTheme } from '../src/hooks/useTheme';

const PIN_SIZE = 34;

function Pin({ marker, viewport, onPress }) {
  const Container = onPress ? Touchable : View;
  const position = {
    left: `${50 + (100 * (marker.lng - viewport.lng)) / viewport.lngSpan}%`,
    top: `${50 - (100 * (marker.lat - viewport.lat)) / viewport.latSpan}%`,
  };
  const buttonProps = onPress && { 'aria-label': marker.label, onPress: () => onPress(marker.id) };
  return (
    <Container style={[styles.pin, position]} {...buttonProps}>
      <Icon name="location" size={PIN_SIZE} color="primary" />
    </Container>
  );
}

/** Drawn terrain with pins, with the props of src/platform/MapView. It does not pan or zoom. */
export function FakeMapView({ viewport, markers, onPressMap, onPressMarker }) {
  const { colors } = useTheme();
  const [size, setSize] = useState({ width: 1, height: 1 });

  function handlePress({ nativeEvent: { offsetX, offsetY } }) {
    onPressMap({
      lat: viewport.lat - (offsetY / size.height - 0.5) * viewport.latSpan,
      lng: viewport.lng + (offsetX / size.width - 0.5) * viewport.lngSpan,
    });
  }

  return (
    <View
      testID="map"
      style={[StyleSheet.absoluteFill, styles.map, { backgroundColor: colors.terrain }]}
      onLayout={(event) => setSize(event.nativeEvent.layout)}
    >
      <Contours
        x={size.width / 4}
        y={size.height * 0.6}
        scale={Math.max(1, size.height / 400)}
        color="terrainLine"
        opacity={0.7}
      />
      {markers.map((marker) => (
        <Pin key={marker.id} marker={marker} viewport={viewport} onPress={onPressMarker} />
      ))}
      {onPressMap ? (
        <Pressable
          aria-hidden
          tabIndex={-1}
          style={StyleSheet.absoluteFill}
          onPress={handlePress}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { overflow: 'hidden' },
  pin: {
    position: 'absolute',
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    marginLeft: -TOUCH_TARGET_SIZE / 2,
    marginTop: -PIN_SIZE,
    alignItems: 'center',
  },
});
