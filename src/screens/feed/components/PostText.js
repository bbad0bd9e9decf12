import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Column, Text } from '../../../components';
import { SPACING } from '../../../constants/tokens';

const COLLAPSED_LINE_COUNT = 7;
// More characters than COLLAPSED_LINE_COUNT lines hold on the widest phone.
const MAX_UNCOLLAPSED_LENGTH = 420;

function isLongText(text) {
  return text.length > MAX_UNCOLLAPSED_LENGTH || text.split('\n').length > COLLAPSED_LINE_COUNT;
}

export function PostText({ post: { id, text } }) {
  const { t } = useTranslation('feed');
  // An id rather than a flag, because the list reuses this component for other posts.
  const [expandedPostId, setExpandedPostId] = useState(null);
  const isCollapsed = expandedPostId !== id && isLongText(text);

  return (
    <Column gap="none" align="flex-start" style={styles.container}>
      <Text
        // Android draws no ellipsis on selectable text.
        selectable={!isCollapsed}
        numberOfLines={isCollapsed ? COLLAPSED_LINE_COUNT : undefined}
        style={styles.text}
      >
        {text}
      </Text>
      {isCollapsed ? (
        <Button variant="link" label={t('showMore')} onPress={() => setExpandedPostId(id)} />
      ) : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: SPACING.lg },
  text: { alignSelf: 'stretch' },
});
