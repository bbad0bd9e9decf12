import { keepPreviousData } from '@tanstack/react-query';
import { MIN_USER_SEARCH_LENGTH } from '../constants/generated/limits';
import { useApiList, useApiQuery } from '../hooks/useApiQuery';
import { useDebouncedValue } from '../hooks/useDebouncedValue';
import { getProfile, searchUsers } from '../services/userService';
import { useSessionStore } from '../store/sessionStore';

export const userKeys = {
  profile: (userId) => ['users', userId],
  search: (search) => ['userSearch', search],
};

export function useUserProfile(userId) {
  const isOwnProfile = useSessionStore((state) => state.session?.userId === userId);
  return useApiQuery({
    queryKey: userKeys.profile(userId),
    queryFn: () => getProfile(userId),
    meta: { isPinned: isOwnProfile },
  });
}

/** A list query for the typed `text`, debounced. `isEnabled` is false while it is too short. */
export function useUserSearch(text) {
  const search = useDebouncedValue(text.trim());
  const isEnabled = search.length >= MIN_USER_SEARCH_LENGTH;
  return useApiList({
    queryKey: userKeys.search(search),
    fetchPage: (cursor) => searchUsers(search, cursor),
    enabled: isEnabled,
    placeholderData: isEnabled ? keepPreviousData : undefined,
    meta: { isTransient: true },
  });
}
