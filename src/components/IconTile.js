import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../constants/tokens';
import { useTheme } from '../hooks/useTheme';
import { Icon } from './Icon';

/** An icon on a tinted square. `tone` is a Badge tone, or 'brand' for a solid fill. */
export function IconTile({ icon, tone = 'accent', size = 40 }) {
  const { colors } = useTheme();
  const isBrand = tone === 'brand';
  const backgroundColor = isBrand ? colors.brand : colors[`${tone}Background`];
  return (
    <View style={[styles.tile, { width: size, height: size, backgroundColor }]}>
      <Icon name={icon} size={size / 2} color={isBrand ? 'onPrimary' : tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.chip },
});
