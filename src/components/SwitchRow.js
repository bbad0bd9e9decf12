import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../constants/tokens';
import { useStyles } from '../hooks/useStyles';
import { ListRow } from './ListRow';

/** The whole row is the switch, which is easier to hit with gloves than the system control. */
export function SwitchRow({ leading, title, subtitle, value, onChange, isDisabled }) {
  const styles = useStyles(createStyles);
  return (
    <ListRow
      role="switch"
      aria-checked={Boolean(value)}
      disabled={isDisabled}
      onPress={() => onChange(!value)}
      leading={leading}
      title={title}
      subtitle={subtitle}
      trailing={
        <View style={[styles.track, value && styles.enabled, isDisabled && styles.disabled]}>
          <View style={styles.thumb} />
        </View>
      }
    />
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    track: {
      width: 50,
      padding: 3,
      borderRadius: RADIUS.round,
      backgroundColor: colors.switchTrack,
    },
    enabled: { alignItems: 'flex-end', backgroundColor: colors.primary },
    disabled: { opacity: 0.5 },
    thumb: { width: 24, height: 24, borderRadius: RADIUS.round, backgroundColor: colors.onPrimary },
  });
