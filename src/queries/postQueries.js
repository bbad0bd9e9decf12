import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useApiMutation } from '../hooks/useApiMutation';
import { useApiList } from '../hooks/useApiQuery';
import {
  blockUser,
  createPost,
  deletePost,
  listBlockedUsers,
  listPosts,
  reportPost,
  setPostLike,
  unblockUser,
} from '../services/postService';
import { showErrorToast } from '../utils/showErrorToast';
import { mapListItems } from './mapListItems';

const postKeys = {
  feed: ['posts', 'feed'],
  like: (postId) => ['posts', 'like', postId],
  blockedUsers: ['posts', 'blockedUsers'],
};

function updatePost(queryClient, postId, getUpdatedPost) {
  mapListItems(queryClient, postKeys.feed, (posts) =>
    posts.map((post) => (post.id === postId ? getUpdatedPost(post) : post)),
  );
}

function removeItems(queryClient, queryKey, shouldRemove) {
  mapListItems(queryClient, queryKey, (items) => items.filter((item) => !shouldRemove(item)));
}

function applyLike(post, isLiked) {
  if (post.isLiked === isLiked) return post;
  return { ...post, isLiked, likeCount: post.likeCount + (isLiked ? 1 : -1) };
}

/** While `isRefreshPaused`, the feed loads further pages but does not refetch the loaded ones. */
export function useFeed({ isRefreshPaused }) {
  return useApiList({ queryKey: postKeys.feed, fetchPage: listPosts, enabled: !isRefreshPaused });
}

/** Drops every page but the first and marks it stale, so that the refetch is one request. */
export function truncateFeed(queryClient) {
  const { data, dataUpdatedAt } = queryClient.getQueryState(postKeys.feed);
  queryClient.setQueryData(
    postKeys.feed,
    { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) },
    { updatedAt: dataUpdatedAt },
  );
  queryClient.invalidateQueries({ queryKey: postKeys.feed });
}

export function useCreatePost(options) {
  const queryClient = useQueryClient();

  function prependPost(post) {
    removeItems(queryClient, postKeys.feed, ({ id }) => id === post.id);
    mapListItems(queryClient, postKeys.feed, (posts, pageIndex) =>
      pageIndex === 0 ? [post, ...posts] : posts,
    );
  }

  return useApiMutation({ mutationFn: createPost, updateCache: prependPost, ...options });
}

/** `mutate(isLiked)` shows the like at once and rolls it back when the request fails. */
export function useSetPostLike(postId) {
  const queryClient = useQueryClient();
  const mutationKey = postKeys.like(postId);
  const showLike = (isLiked) => updatePost(queryClient, postId, (post) => applyLike(post, isLiked));

  return useMutation({
    mutationKey,
    // Quick taps on one post reach the server in order.
    scope: { id: postId },
    mutationFn: (isLiked) => setPostLike(postId, isLiked),
    onMutate: async (isLiked) => {
      // A response that was requested before the like would overwrite it.
      await queryClient.cancelQueries({ queryKey: postKeys.feed });
      showLike(isLiked);
    },
    onSuccess: (post) => {
      const isLastTap = queryClient.isMutating({ mutationKey }) === 1;
      if (isLastTap) updatePost(queryClient, postId, () => post);
    },
    onError: (error, isLiked) => {
      showLike(!isLiked);
      showErrorToast(error);
      if (error.code !== 'offline') queryClient.invalidateQueries({ queryKey: postKeys.feed });
    },
  });
}

export function useDeletePost(options) {
  const queryClient = useQueryClient();
  return useApiMutation({
    mutationFn: deletePost,
    updateCache: (_result, postId) =>
      removeItems(queryClient, postKeys.feed, ({ id }) => id === postId),
    ...options,
  });
}

export function useReportPost(postId, options) {
  const queryClient = useQueryClient();
  return useApiMutation({
    mutationFn: (reason) => reportPost(postId, reason),
    updateCache: (post) => {
      updatePost(queryClient, postId, () => post);
      removeItems(queryClient, postKeys.feed, ({ hidden }) => hidden);
    },
    ...options,
  });
}

export function useBlockedUsers() {
  return useApiList({ queryKey: postKeys.blockedUsers, fetchPage: listBlockedUsers });
}

export function useBlockUser(options) {
  const queryClient = useQueryClient();
  return useApiMutation({
    mutationFn: blockUser,
    updateCache: (_result, userId) =>
      removeItems(queryClient, postKeys.feed, ({ authorId }) => authorId === userId),
    ...options,
  });
}

export function useUnblockUser(options) {
  const queryClient = useQueryClient();
  return useApiMutation({
    mutationFn: unblockUser,
    updateCache: (_result, userId) =>
      removeItems(queryClient, postKeys.blockedUsers, ({ id }) => id === userId),
    ...options,
  });
}
