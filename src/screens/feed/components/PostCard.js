import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar, Badge, Card, Column, IconButton, Row, Text, Touchable } from '../../../components';
import { SPACING } from '../../../constants/tokens';
import { useFormat } from '../../../hooks/useFormat';
import { useNow } from '../../../hooks/useNow';
import { capitalizeText } from '../../../utils/text';
import { MediaGrid } from '../../media/components/MediaGrid';
import { usePostAuthor } from '../hooks/usePostAuthor';
import { LikeButton } from './LikeButton';
import { PostText } from './PostText';

function PostAge({ createdAt }) {
  const { formatAge } = useFormat();
  const now = useNow();
  return <Text variant="secondary">{capitalizeText(formatAge(createdAt, now))}</Text>;
}

export const PostCard = memo(function PostCard({ post, onOpenMenu }) {
  const { t } = useTranslation('feed');
  const { name, openAuthor } = usePostAuthor(post);

  return (
    <Card role="article" isPadded={false}>
      <Row gap="none" style={styles.header}>
        <Touchable onPress={openAuthor} style={styles.author}>
          <Avatar user={post.author} company={post.company} />
          <Column gap="none" fill>
            <Text variant="bodyStrong">{name}</Text>
            <PostAge createdAt={post.createdAt} />
          </Column>
        </Touchable>
        <IconButton
          icon="ellipsis-horizontal"
          label={t('postOptions', { name })}
          color="muted"
          onPress={() => onOpenMenu(post)}
        />
      </Row>
      <PostText post={post} />
      {post.media.length > 0 ? (
        <View style={styles.media}>
          <MediaGrid items={post.media} />
        </View>
      ) : null}
      <Row justify="space-between" style={styles.footer}>
        <LikeButton post={post} />
        {post.isReported ? <Badge icon="flag-outline" label={t('report.badge')} /> : null}
      </Row>
    </Card>
  );
});

const styles = StyleSheet.create({
  header: {
    paddingTop: SPACING.md,
    paddingBottom: SPACING.sm,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
  },
  author: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  media: { marginTop: SPACING.md },
  footer: { paddingRight: SPACING.lg },
});
