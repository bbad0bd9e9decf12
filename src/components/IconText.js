import { StyleSheet } from 'react-native';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

/** One line of detail, or a footnote, after a small icon. */
export function IconText({ icon, color = 'secondary', variant = 'secondary', children }) {
  return (
    <Row style={styles.shrink}>
      <Icon name={icon} size={16} color={color} />
      <Text variant={variant} color={color} style={styles.shrink}>
        {children}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ shrink: { flexShrink: 1 } });
