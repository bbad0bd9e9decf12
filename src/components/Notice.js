import { StyleSheet } from 'react-native';
import { RADIUS, SPACING } from '../constants/tokens';
import { useTheme } from '../hooks/useTheme';
import { Button } from './Button';
import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';

/** A tinted message inside a screen. `actions` holds the props of up to two Buttons. */
export function Notice({
  tone = 'info',
  icon = 'information-circle-outline',
  title,
  message,
  actions = [],
}) {
  const { colors } = useTheme();
  return (
    <Column style={[styles.notice, { backgroundColor: colors[`${tone}Background`] }]}>
      <Row gap="md" align="flex-start">
        <Icon name={icon} color={tone} />
        <Column gap="none" fill>
          {title ? (
            <Text variant="label" color={tone}>
              {title}
            </Text>
          ) : null}
          {message ? (
            <Text variant="secondary" color="text">
              {message}
            </Text>
          ) : null}
        </Column>
      </Row>
      {actions.length > 0 ? (
        <Row align="stretch">
          {actions.map((action) => (
            <Button key={action.label} variant="secondary" isCompact flex={1} {...action} />
          ))}
        </Row>
      ) : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  notice: { padding: SPACING.md, borderRadius: RADIUS.card },
});
