import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, QueryList, Screen } from '../../components';
import { SCREENS } from '../../constants/screens';
import { useBlockUser, useDeletePost } from '../../queries/postQueries';
import { PendingOfferBanner } from '../offers/components/PendingOfferBanner';
import { PostCard } from './components/PostCard';
import { PostMenu } from './components/PostMenu';
import { ReportSheet } from './components/ReportSheet';
import { useScrollingFeed } from './hooks/useScrollingFeed';

export function FeedScreen() {
  const { t } = useTranslation('feed');
  const navigation = useNavigation();
  const { query, onScroll } = useScrollingFeed();
  const deletePost = useDeletePost({ successMessage: t('delete.done') });
  const blockUser = useBlockUser({ successMessage: t('block.done') });
  const [menuPost, setMenuPost] = useState(null);
  const [reportedPostId, setReportedPostId] = useState(null);
  const listRef = useRef(null);

  function openPostCreate() {
    // The new post is the first row when the form closes.
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
    navigation.navigate(SCREENS.POST_CREATE);
  }

  return (
    <Screen
      isTab
      title={t('tabs.Feed')}
      actions={[{ icon: 'create-outline', label: t('newPost'), onPress: openPostCreate }]}
      query={query}
    >
      <QueryList
        ref={listRef}
        query={query}
        layout="cards"
        header={<PendingOfferBanner />}
        onScroll={onScroll}
        renderItem={(post) => <PostCard post={post} onOpenMenu={setMenuPost} />}
        empty={
          <EmptyState
            icon="chatbubbles"
            title={t('emptyTitle')}
            message={t('emptyMessage')}
            actions={[{ label: t('writePost'), onPress: openPostCreate }]}
          />
        }
      />
      {menuPost ? (
        <PostMenu
          post={menuPost}
          onDelete={deletePost.mutate}
          onReport={setReportedPostId}
          onBlock={blockUser.mutate}
          onClose={() => setMenuPost(null)}
        />
      ) : null}
      {reportedPostId ? (
        <ReportSheet postId={reportedPostId} onClose={() => setReportedPostId(null)} />
      ) : null}
    </Screen>
  );
}
