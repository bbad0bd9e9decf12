import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon, OptionSheet, Text, Touchable } from '../../../components';
import { SPACING, TOUCH_TARGET_SIZE } from '../../../constants/tokens';
import { useFormat } from '../../../hooks/useFormat';

const WINDOW_OPTIONS_MINUTES = [30, 45, 60, 120, 240, 480, 720];

/** A one-line input, made for a Screen's footer, of the minutes that a worker has to answer. */
export function OfferWindowField({ value, onChange }) {
  const { t } = useTranslation('offers');
  const { formatDuration } = useFormat();
  const [isOpen, setIsOpen] = useState(false);
  const label = t('window.label');

  return (
    <>
      <Touchable
        aria-label={`${label}: ${formatDuration(value)}`}
        onPress={() => setIsOpen(true)}
        style={styles.field}
      >
        <Text color="secondary" style={styles.label}>
          {label}
        </Text>
        <Text variant="bodyStrong" color="accent">
          {formatDuration(value)}
        </Text>
        <Icon name="chevron-down" size={16} color="accent" />
      </Touchable>
      {isOpen ? (
        <OptionSheet
          title={label}
          options={WINDOW_OPTIONS_MINUTES.map((minutes) => ({
            value: minutes,
            label: formatDuration(minutes),
          }))}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  field: {
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    marginTop: -SPACING.sm,
    marginBottom: -SPACING.xs,
  },
  label: { flex: 1 },
});
