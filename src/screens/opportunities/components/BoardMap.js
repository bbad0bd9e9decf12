import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Badge, Button, Row } from '../../../components';
import { SPACING } from '../../../constants/tokens';
import { usePlatform } from '../../../hooks/usePlatform';
import { calculateViewport } from '../../location/geometry';
import { OpportunityCard } from './OpportunityCard';

// Leaves the edge of the next card visible.
const CARD_INSET = 56;

const getMarkerId = ({ location }) => `${location.lat},${location.lng}`;

/** One pin per location of the loaded pages. A tapped pin shows the cards of that location. */
export function BoardMap({ query }) {
  const { t } = useTranslation('opportunities');
  const { MapView } = usePlatform();
  const { width } = useWindowDimensions();
  const [selectedId, setSelectedId] = useState(null);

  const { items } = query.data;
  const locationById = new Map(items.map((item) => [getMarkerId(item), item.location]));
  const markers = [...locationById].map(([id, location]) => ({ ...location, id }));
  const selectedItems = items.filter((item) => getMarkerId(item) === selectedId);
  const cardWidth = width - (selectedItems.length > 1 ? CARD_INSET : 2 * SPACING.lg);

  return (
    <View style={styles.map}>
      <MapView
        viewport={calculateViewport(markers)}
        markers={markers}
        onPressMarker={setSelectedId}
      />
      <Row justify="center" style={styles.overlay}>
        {query.hasNextPage ? (
          <Button
            variant="secondary"
            isCompact
            icon="add"
            label={t('board.showMore')}
            isLoading={query.isFetchingNextPage}
            onPress={() => query.fetchNextPage()}
          />
        ) : null}
      </Row>
      {selectedItems.length > 0 ? (
        <ScrollView
          key={selectedId}
          horizontal
          showsHorizontalScrollIndicator={false}
          snapToInterval={cardWidth + SPACING.sm}
          decelerationRate="fast"
          style={styles.cards}
          contentContainerStyle={styles.cardRow}
        >
          {selectedItems.map((item) => (
            <View key={item.id} style={{ width: cardWidth }}>
              <OpportunityCard opportunity={item} />
            </View>
          ))}
        </ScrollView>
      ) : (
        <Row justify="center" style={styles.overlay}>
          <Badge icon="location" label={t('board.mapHint')} />
        </Row>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, justifyContent: 'space-between' },
  overlay: { padding: SPACING.lg, pointerEvents: 'box-none' },
  cards: { flexGrow: 0 },
  cardRow: {
    alignItems: 'flex-end',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.lg,
  },
});
