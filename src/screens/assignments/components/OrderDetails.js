import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column, Row, Text } from '../../../components';

/** Labels with their values. `details` maps a key of the `order` texts to a value, or to null. */
export function OrderDetails({ details }) {
  const { t } = useTranslation('assignments');
  return (
    <Column gap="sm">
      {Object.entries(details)
        .filter(([, value]) => value)
        .map(([key, value]) => (
          <Row key={key} gap="md" align="flex-start">
            <Text variant="secondary" style={styles.label}>
              {t(`order.${key}`)}
            </Text>
            <Text variant="label" align="right" selectable style={styles.value}>
              {value}
            </Text>
          </Row>
        ))}
    </Column>
  );
}

const styles = StyleSheet.create({ label: { maxWidth: '45%' }, value: { flex: 1 } });
