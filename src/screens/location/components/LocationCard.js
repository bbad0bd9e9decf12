import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, IconButton, IconTile, ListRow } from '../../../components';
import { useFormat } from '../../../hooks/useFormat';
import { useLinks } from '../../../hooks/useLinks';
import { usePlatform } from '../../../hooks/usePlatform';
import { joinDetails } from '../../../utils/text';
import { formatCoordinates } from '../coordinates';
import { calculateDistanceKm, calculateViewport } from '../geometry';
import { useOrigin } from '../hooks/useOrigin';

const SHOWN_DECIMAL_COUNT = 4;

/** A `{ lat, lng, label }` with its distance and a button that opens the phone's maps app. */
export function LocationCard({ location }) {
  const { t } = useTranslation('location');
  const { MapView } = usePlatform();
  const { openMaps } = useLinks();
  const { formatDistance } = useFormat();
  const { source, point } = useOrigin();
  const distanceText =
    point &&
    t(`distanceFrom.${source}`, { distance: formatDistance(calculateDistanceKm(point, location)) });

  return (
    <Card isPadded={false}>
      {MapView ? (
        <View aria-hidden style={styles.map}>
          <MapView
            viewport={calculateViewport([location])}
            markers={[{ ...location, id: 'location' }]}
          />
        </View>
      ) : null}
      <ListRow
        leading={MapView ? null : <IconTile icon="location-outline" />}
        title={location.label}
        subtitle={joinDetails(formatCoordinates(location, SHOWN_DECIMAL_COUNT), distanceText)}
        action={
          <IconButton
            icon="navigate-outline"
            label={t('openInMaps', { label: location.label })}
            color="accent"
            isOutlined
            onPress={() => openMaps(location)}
          />
        }
      />
    </Card>
  );
}

const styles = StyleSheet.create({ map: { height: 124 } });
