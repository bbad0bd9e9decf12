import { Image } from 'expo-image';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Button, Column, Icon, RemoteImage, Text } from '../../../components';
import { SPACING } from '../../../constants/tokens';
import { usePlatform } from '../../../hooks/usePlatform';
import { useTheme } from '../../../hooks/useTheme';
import { getFileSource } from '../../../services/getFileSource';
import { ZoomableView } from './ZoomableView';

const FULL_IMAGE_PROPS = { contentFit: 'contain', style: StyleSheet.absoluteFill };

function Thumbnail({ item }) {
  return item.placeholderColor ? (
    <RemoteImage fileKey={item.fileKey} isThumbnail {...FULL_IMAGE_PROPS} />
  ) : null;
}

/** The cached thumbnail shows until the full photo covers it. */
function Photo({ item, label, onError }) {
  const { colors } = useTheme();
  const [isLoaded, setIsLoaded] = useState(false);
  // Downscaling to the view's size would blur a zoomed photo.
  const imageProps = {
    ...FULL_IMAGE_PROPS,
    allowDownscaling: false,
    onError,
    onLoad: () => setIsLoaded(true),
  };

  return (
    <View style={styles.centered}>
      <Thumbnail item={item} />
      {isLoaded ? null : <ActivityIndicator aria-hidden color={colors.onHeader} />}
      {item.localUri ? (
        <Image source={{ uri: item.localUri }} accessibilityLabel={label} {...imageProps} />
      ) : (
        <RemoteImage fileKey={item.fileKey} label={label} {...imageProps} />
      )}
    </View>
  );
}

function Video({ item, ...playerProps }) {
  const { VideoPlayer } = usePlatform();
  const source = useMemo(() => getFileSource(item.fileKey), [item.fileKey]);
  return <VideoPlayer source={source} {...playerProps} />;
}

function LoadFailure({ item, onRetry }) {
  const { t } = useTranslation('media');
  return (
    <Column style={[styles.centered, styles.failure]}>
      <Icon name="cloud-offline-outline" size={40} color="onHeaderSecondary" />
      <Text role="alert" color="onHeader" align="center">
        {t(`viewer.failed.${item.kind}`)}
      </Text>
      <Button isCompact icon="refresh" label={t('actions.retry')} onPress={onRetry} />
    </Column>
  );
}

/** One item of the viewer. A video plays only while `isActive`. */
export function ViewerPage({ item, label, isActive, isZoomed, onZoomChange }) {
  const [hasFailed, setHasFailed] = useState(false);
  const contentProps = { item, label, onError: () => setHasFailed(true) };

  if (hasFailed) return <LoadFailure item={item} onRetry={() => setHasFailed(false)} />;
  if (item.kind === 'video')
    return isActive ? <Video {...contentProps} /> : <Thumbnail item={item} />;
  return (
    <ZoomableView isZoomed={isActive && isZoomed} onZoomChange={onZoomChange}>
      <Photo {...contentProps} />
    </ZoomableView>
  );
}

const styles = StyleSheet.create({
  centered: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  failure: { padding: SPACING.xl },
});
