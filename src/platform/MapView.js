import Constants from 'expo-constants';
import { useEffect, useMemo, useRef } from 'react';
import { Platform, StyleSheet } from 'react-native';
import NativeMap, { Marker } from 'react-native-maps';
import { useTheme } from '../hooks/useTheme';

/**
 * Fills its parent, and moves when the values of `viewport` change. Without either handler it is
 * a still picture.
 *
 * @param {object} props
 * @param {{ lat: number, lng: number, latSpan: number, lngSpan: number }} props.viewport
 * @param {{ id: string, lat: number, lng: number, label: string }[]} props.markers
 * @param {(point: { lat: number, lng: number }) => void} [props.onPressMap]
 * @param {(id: string) => void} [props.onPressMarker]
 */
function SystemMapView({ viewport, markers, onPressMap, onPressMarker }) {
  const { colors, isDark } = useTheme();
  const mapRef = useRef(null);
  const isInteractive = Boolean(onPressMap || onPressMarker);
  const { lat, lng, latSpan, lngSpan } = viewport;
  const region = useMemo(
    () => ({ latitude: lat, longitude: lng, latitudeDelta: latSpan, longitudeDelta: lngSpan }),
    [lat, lng, latSpan, lngSpan],
  );

  useEffect(() => {
    mapRef.current.animateToRegion(region);
  }, [region]);

  function handlePress({ nativeEvent: { action, coordinate } }) {
    // Android also reports a marker press to the map.
    if (action !== 'marker-press')
      onPressMap?.({ lat: coordinate.latitude, lng: coordinate.longitude });
  }

  return (
    <NativeMap
      ref={mapRef}
      style={[StyleSheet.absoluteFill, !isInteractive && styles.still]}
      initialRegion={region}
      userInterfaceStyle={isDark ? 'dark' : 'light'}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      onPress={handlePress}
      onPoiClick={handlePress}
    >
      {markers.map((marker) => (
        <Marker
          key={marker.id}
          coordinate={{ latitude: marker.lat, longitude: marker.lng }}
          title={onPressMarker ? marker.label : undefined}
          pinColor={colors.brand}
          stopPropagation
          onPress={() => onPressMarker?.(marker.id)}
        />
      ))}
    </NativeMap>
  );
}

const styles = StyleSheet.create({ still: { pointerEvents: 'none' } });

/** Null on Android without a Google Maps key, where mounting the native map crashes the app. */
export const MapView =
  Platform.OS === 'ios' || Constants.expoConfig.extra.hasGoogleMapsKey ? SystemMapView : null;
