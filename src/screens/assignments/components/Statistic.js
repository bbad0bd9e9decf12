import { StyleSheet } from 'react-native';
import { Card, Text } from '../../../components';

// A larger label breaks inside a word.
const MAX_LABEL_FONT_SCALE = 1.4;

export function Statistic({ value, label }) {
  return (
    <Card accessible style={styles.card}>
      <Text variant="screenTitle" color="accent">
        {value}
      </Text>
      <Text variant="secondary" maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}>
        {label}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { flex: 1, gap: 0 } });
