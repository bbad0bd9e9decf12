import { StyleSheet } from 'react-native';
import { Button, Row, Text } from '../../../components';
import { SPACING } from '../../../constants/tokens';

/** A centered line of text that ends in a link. */
export function PromptLink({ prompt, label, onPress }) {
  return (
    <Row gap="none" justify="center" wrap style={styles.row}>
      <Text color="secondary" align="center">
        {prompt}
      </Text>
      <Button variant="link" label={label} onPress={onPress} />
    </Row>
  );
}

const styles = StyleSheet.create({ row: { columnGap: SPACING.sm } });
