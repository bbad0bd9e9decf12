import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { truncateFeed, useFeed } from '../../../queries/postQueries';
import { selectIsOffline, useConnectionStore } from '../../../store/connectionStore';

/**
 * Returns the feed `query` and the list's `onScroll`. The feed refetches only within one screen of
 * the top: further down, a refetch would request every loaded page and move the visible post.
 */
export function useScrollingFeed() {
  const queryClient = useQueryClient();
  const { height } = useWindowDimensions();
  const isOffline = useConnectionStore(selectIsOffline);
  const [isNearTop, setIsNearTop] = useState(true);
  const query = useFeed({ isRefreshPaused: !isNearTop });

  function handleScroll({ nativeEvent }) {
    const isNowNearTop = nativeEvent.contentOffset.y < height;
    // Offline, the dropped pages could not be loaded again.
    if (isNowNearTop && !isNearTop && !isOffline) truncateFeed(queryClient);
    setIsNearTop(isNowNearTop);
  }

  return { query, onScroll: handleScroll };
}
