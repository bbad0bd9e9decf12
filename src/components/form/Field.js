import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CONTROL_HEIGHT, RADIUS, SPACING } from '../../constants/tokens';
import { useStyles } from '../../hooks/useStyles';
import { IconText } from '../IconText';
import { Row } from '../Layout';
import { Text } from '../Text';

export function FieldError({ message }) {
  return (
    <View role="alert" aria-live="polite">
      <IconText icon="alert-circle" color="danger">
        {message}
      </IconText>
    </View>
  );
}

/** The label above an input, and its error or hint below. */
export function Field({ label, isOptional, hint, error, fill, children }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  return (
    <View style={[styles.field, fill && styles.fill]}>
      {label ? (
        <Row justify="space-between">
          <Text variant="label" color="secondary" style={styles.fill}>
            {label}
          </Text>
          {isOptional ? (
            <Text variant="secondary" color="muted">
              {t('form.optional')}
            </Text>
          ) : null}
        </Row>
      ) : null}
      {children}
      {error ? <FieldError message={error} /> : null}
      {hint && !error ? (
        <Text variant="secondary" color="muted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

/** The bordered box of an input. */
export function InputFrame({ isFocused, hasError, children }) {
  const styles = useStyles(createStyles);
  return (
    <View style={[styles.frame, isFocused && styles.focused, hasError && styles.invalid]}>
      {children}
    </View>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    field: { gap: 6 },
    fill: { flex: 1 },
    frame: {
      minHeight: CONTROL_HEIGHT,
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.sm,
      paddingLeft: 14,
      paddingRight: SPACING.xs,
      borderRadius: RADIUS.control,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.card,
    },
    focused: { borderColor: colors.brand },
    invalid: { borderColor: colors.danger },
  });
