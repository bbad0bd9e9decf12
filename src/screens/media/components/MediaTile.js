import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Contours, Icon, RemoteImage, Text, Touchable } from '../../../components';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '../../../constants/tokens';
import { useStyles } from '../../../hooks/useStyles';

const REMOVE_ICON_SIZE = 28;

function formatVideoDuration(durationSeconds) {
  const totalSeconds = Math.round(durationSeconds);
  return `${Math.floor(totalSeconds / 60)}:${String(totalSeconds % 60).padStart(2, '0')}`;
}

function Thumbnail({ item }) {
  if (item.previewUri) {
    return (
      <Image
        source={{ uri: item.previewUri }}
        accessibilityLabel=""
        style={StyleSheet.absoluteFill}
      />
    );
  }
  if (item.placeholderColor) {
    return <RemoteImage fileKey={item.fileKey} isThumbnail style={StyleSheet.absoluteFill} />;
  }
  return <Contours x={60} y={50} scale={0.8} />;
}

function VideoMarks({ durationSeconds }) {
  const styles = useStyles(createStyles);
  return (
    <>
      <View style={styles.playMark}>
        <Icon name="play" size={22} color="onHeader" />
      </View>
      {durationSeconds ? (
        <View style={styles.duration}>
          <Text variant="badge" color="onHeader">
            {formatVideoDuration(durationSeconds)}
          </Text>
        </View>
      ) : null}
    </>
  );
}

/**
 * The thumbnail of a Media record, or of an upload with a `previewUri`, at `index` among `count`.
 * `hiddenCount` covers it with the number of items that have no tile.
 */
export function MediaTile({ item, index, count, hiddenCount, onPress, onRemove, style }) {
  const { t } = useTranslation('media');
  const styles = useStyles(createStyles);
  const position = { number: index + 1, total: count };
  const placeholderStyle = item.placeholderColor && { backgroundColor: item.placeholderColor };

  return (
    <View style={[styles.tile, placeholderStyle, style]}>
      <Touchable
        aria-label={t(`item.${item.kind}`, position)}
        onPress={onPress}
        style={styles.content}
      >
        <Thumbnail item={item} />
        {item.kind === 'video' ? <VideoMarks durationSeconds={item.durationSeconds} /> : null}
        {hiddenCount ? (
          <View style={[StyleSheet.absoluteFill, styles.content, styles.cover]}>
            <Text variant="heading" color="onHeader">{`+${hiddenCount}`}</Text>
          </View>
        ) : null}
      </Touchable>
      {onRemove ? (
        <Touchable
          aria-label={t(`removeItem.${item.kind}`, position)}
          onPress={onRemove}
          style={styles.removeButton}
        >
          <View style={styles.removeIcon}>
            <Icon name="close" size={18} color="onHeader" />
          </View>
        </Touchable>
      ) : null}
    </View>
  );
}

const createStyles = ({ colors }) => {
  const centered = { alignItems: 'center', justifyContent: 'center' };
  return StyleSheet.create({
    tile: { overflow: 'hidden', backgroundColor: colors.header },
    content: { flex: 1, ...centered },
    cover: { backgroundColor: colors.scrim },
    playMark: {
      ...centered,
      width: TOUCH_TARGET_SIZE,
      height: TOUCH_TARGET_SIZE,
      paddingLeft: 2,
      borderRadius: RADIUS.round,
      backgroundColor: colors.scrim,
    },
    duration: {
      position: 'absolute',
      right: 6,
      bottom: 6,
      paddingHorizontal: SPACING.sm,
      paddingVertical: 2,
      borderRadius: RADIUS.round,
      backgroundColor: colors.viewer,
    },
    removeButton: {
      ...centered,
      position: 'absolute',
      top: 0,
      right: 0,
      width: TOUCH_TARGET_SIZE,
      height: TOUCH_TARGET_SIZE,
    },
    removeIcon: {
      ...centered,
      width: REMOVE_ICON_SIZE,
      height: REMOVE_ICON_SIZE,
      borderRadius: RADIUS.round,
      borderWidth: 1.5,
      borderColor: colors.onHeader,
      backgroundColor: colors.header,
    },
  });
};
