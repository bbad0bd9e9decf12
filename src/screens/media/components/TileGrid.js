import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../../../constants/tokens';
import { useOpenViewer } from '../hooks/useOpenViewer';
import { MediaTile } from './MediaTile';

const COLUMN_COUNT = 3;
const CELL_PADDING = SPACING.xs / 2;

/** Square tiles for the first `maxTileCount` items. `onRemove(item)` gives each a remove button. */
export function TileGrid({ items, maxTileCount = items.length, onRemove }) {
  const openViewer = useOpenViewer(items);
  if (items.length === 0) return null;

  return (
    <View style={styles.grid}>
      {items.slice(0, maxTileCount).map((item, index) => (
        <View key={item.fileKey} style={styles.cell}>
          <MediaTile
            item={item}
            index={index}
            count={items.length}
            hiddenCount={index === maxTileCount - 1 ? items.length - maxTileCount : 0}
            onPress={() => openViewer(index)}
            onRemove={onRemove && (() => onRemove(item))}
            style={styles.tile}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -CELL_PADDING },
  // Rounded down, because three exact thirds can exceed the row by a fraction of a point and wrap.
  cell: {
    width: `${Math.floor(10_000 / COLUMN_COUNT) / 100}%`,
    aspectRatio: 1,
    padding: CELL_PADDING,
  },
  tile: { flex: 1, borderRadius: RADIUS.chip },
});
