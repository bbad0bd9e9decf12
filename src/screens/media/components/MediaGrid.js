import { StyleSheet, View } from 'react-native';
import { useOpenViewer } from '../hooks/useOpenViewer';
import { MediaTile } from './MediaTile';

const MAX_TILE_COUNT = 3;
const TILE_GAP = 2;
const MOSAIC_ASPECT_RATIO = 3 / 2;
const MIN_ASPECT_RATIO = 4 / 5;
const MAX_ASPECT_RATIO = 16 / 9;

function getAspectRatio(items) {
  if (items.length > 1) return MOSAIC_ASPECT_RATIO;
  const [{ width, height }] = items;
  return Math.min(MAX_ASPECT_RATIO, Math.max(MIN_ASPECT_RATIO, width / height));
}

/** A full-width mosaic of Media records with square corners. A tile opens the viewer. */
export function MediaGrid({ items }) {
  const openViewer = useOpenViewer(items);
  if (items.length === 0) return null;

  const [firstTile, ...otherTiles] = items
    .slice(0, MAX_TILE_COUNT)
    .map((item, index) => (
      <MediaTile
        key={item.fileKey}
        item={item}
        index={index}
        count={items.length}
        hiddenCount={index === MAX_TILE_COUNT - 1 ? items.length - MAX_TILE_COUNT : 0}
        onPress={() => openViewer(index)}
        style={styles.tile}
      />
    ));

  return (
    <View style={[styles.grid, { aspectRatio: getAspectRatio(items) }]}>
      <View style={{ flex: Math.max(1, otherTiles.length) }}>{firstTile}</View>
      {otherTiles.length > 0 ? <View style={styles.column}>{otherTiles}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { width: '100%', flexDirection: 'row', gap: TILE_GAP },
  column: { flex: 1, gap: TILE_GAP },
  tile: { flex: 1 },
});
