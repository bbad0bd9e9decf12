import { useEventListener } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { StyleSheet } from 'react-native';

/** Fills its parent and plays `source` (`{ uri, headers }`) while it is mounted. */
export function VideoPlayer({ source, label, onError }) {
  const player = useVideoPlayer(source, (createdPlayer) => createdPlayer.play());
  useEventListener(player, 'statusChange', ({ status }) => {
    if (status === 'error') onError();
  });

  return (
    <VideoView
      player={player}
      aria-label={label}
      contentFit="contain"
      nativeControls
      style={styles.video}
    />
  );
}

const styles = StyleSheet.create({ video: { flex: 1 } });
