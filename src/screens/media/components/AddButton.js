import { StyleSheet } from 'react-native';
import { Column, IconTile, Text, Touchable } from '../../../components';
import { RADIUS, SPACING } from '../../../constants/tokens';
import { useStyles } from '../../../hooks/useStyles';

/** The dashed area that starts an upload. */
export function AddButton({ icon, label, description, hasError, ...props }) {
  const styles = useStyles(createStyles);
  return (
    <Touchable aria-label={label} style={[styles.button, hasError && styles.invalid]} {...props}>
      <IconTile icon={icon} />
      <Column gap="none" fill>
        <Text variant="bodyStrong" color="accent">
          {label}
        </Text>
        <Text variant="secondary">{description}</Text>
      </Column>
    </Touchable>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    button: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.md,
      padding: SPACING.md,
      borderRadius: RADIUS.card,
      borderWidth: 1,
      borderStyle: 'dashed',
      borderColor: colors.muted,
      backgroundColor: colors.card,
    },
    invalid: { borderColor: colors.danger },
  });
