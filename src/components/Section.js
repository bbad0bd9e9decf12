import { StyleSheet } from 'react-native';
import { SPACING, TOUCH_TARGET_SIZE } from '../constants/tokens';
import { Button } from './Button';
import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';

/** @param {{ action?: object }} props `action` holds the props of a link Button. */
export function SectionHeader({ icon, title, action }) {
  return (
    <Row style={styles.header}>
      {icon ? <Icon name={icon} color="accent" /> : null}
      <Text role="heading" variant="bodyStrong" style={styles.title}>
        {title}
      </Text>
      {action ? <Button variant="link" style={styles.action} {...action} /> : null}
    </Row>
  );
}

export function Section({ children, ...headerProps }) {
  return (
    <Column gap="none">
      <SectionHeader {...headerProps} />
      <Column>{children}</Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: TOUCH_TARGET_SIZE },
  title: { flex: 1, fontWeight: '700', paddingVertical: SPACING.xs },
  action: { maxWidth: '50%', justifyContent: 'flex-end' },
});
