import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Avatar, Column, Row, Text } from '../../../components';
import { SPACING } from '../../../constants/tokens';
import { useFormat } from '../../../hooks/useFormat';
import { useNow } from '../../../hooks/useNow';
import { joinDetails } from '../../../utils/text';
import { CollapsibleSection } from './CollapsibleSection';

export function CrewMessages({ messages }) {
  const { t } = useTranslation('assignments');
  const { formatAge } = useFormat();
  const now = useNow();

  const renderMessage = ({ id, author, text, createdAt }) => (
    <Row key={id} gap="md" align="flex-start" style={styles.message}>
      <Avatar user={author} size={40} />
      <Column gap="xs" fill>
        <Text variant="secondary">
          {joinDetails(author.displayName, formatAge(createdAt, now))}
        </Text>
        <Text selectable>{text}</Text>
      </Column>
    </Row>
  );

  return (
    <CollapsibleSection
      icon="chatbubble-outline"
      title={t('messages.title')}
      items={messages}
      renderItem={renderMessage}
      collapsedCount={2}
    />
  );
}

const styles = StyleSheet.create({
  message: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
