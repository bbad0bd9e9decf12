import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../constants/tokens';
import { useStyles } from '../hooks/useStyles';
import { Button } from './Button';
import { Contours } from './Contours';
import { Icon } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';

/** `actions` holds Button props; the first is primary. `isCompact` suits a part of a screen. */
export function EmptyState({ icon, title, message, actions = [], isCompact }) {
  const styles = useStyles(createStyles);
  const motifSize = isCompact ? 88 : 148;
  return (
    <Column align="center" style={[styles.container, isCompact && styles.compact]}>
      <View style={[styles.motif, { width: motifSize, height: motifSize }]}>
        <Contours x={motifSize / 2} y={motifSize / 2} scale={motifSize / 170} />
        <Icon name={icon} size={motifSize * 0.36} color="accent" />
      </View>
      <Text role="heading" variant="cardTitle" align="center">
        {title}
      </Text>
      {message ? (
        <Text color="secondary" align="center">
          {message}
        </Text>
      ) : null}
      <Column gap="sm" style={styles.actions}>
        {actions.map((action, index) => (
          <Button key={action.label} variant={index === 0 ? 'primary' : 'secondary'} {...action} />
        ))}
      </Column>
    </Column>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    container: {
      paddingHorizontal: SPACING.xl,
      paddingTop: 2 * SPACING.xl,
      paddingBottom: SPACING.lg,
    },
    compact: { paddingTop: SPACING.lg },
    motif: {
      alignItems: 'center',
      justifyContent: 'center',
      marginBottom: SPACING.sm,
      borderRadius: RADIUS.round,
      backgroundColor: colors.accentBackground,
      overflow: 'hidden',
    },
    actions: { alignSelf: 'stretch', marginTop: SPACING.sm },
  });
