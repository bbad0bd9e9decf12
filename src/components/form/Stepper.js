import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconButton } from '../IconButton';
import { Row } from '../Layout';
import { Text } from '../Text';

/** Minus and plus buttons around an integer. `label` names it for screen readers. */
export function Stepper({ label, value, onChange, minimum = 0, maximum }) {
  const { t } = useTranslation();
  return (
    <Row gap="none">
      <IconButton
        icon="remove"
        label={t('form.decrease', { label })}
        isOutlined
        isDisabled={value <= minimum}
        onPress={() => onChange(value - 1)}
      />
      <Text variant="bodyStrong" align="center" aria-live="polite" style={styles.value}>
        {value}
      </Text>
      <IconButton
        icon="add"
        label={t('form.increase', { label })}
        isOutlined
        isDisabled={value >= maximum}
        onPress={() => onChange(value + 1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ value: { minWidth: 36 } });
