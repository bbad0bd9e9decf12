import { StyleSheet } from 'react-native';
import { Card, Text } from '../../../components';

export function Statistic({ value, label }) {
  return (
    <Card accessible style={styles.card}>
      <Text variant="screenTitle" color="accent">
        {value}
      </Text>
      <Text variant="secondary">{label}</Text>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { flex: 1, gap: 0 } });
