import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../constants/tokens';
import { useStyles } from '../hooks/useStyles';
import { Touchable } from './Touchable';

/** With `onPress` the whole card is one button, so it must not contain other controls. */
export function Card({ isPadded = true, isHighlighted, style, ...props }) {
  const styles = useStyles(createStyles);
  const Container = props.onPress ? Touchable : View;
  return (
    <Container
      style={[styles.card, isPadded && styles.padded, isHighlighted && styles.highlighted, style]}
      {...props}
    />
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    card: {
      backgroundColor: colors.card,
      borderRadius: RADIUS.card,
      borderWidth: 1,
      borderColor: colors.border,
      overflow: 'hidden',
    },
    padded: { padding: SPACING.lg, gap: SPACING.md },
    highlighted: { borderColor: colors.brand },
  });
