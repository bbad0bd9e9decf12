import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useApiMutation } from '../hooks/useApiMutation';
import { useApiList } from '../hooks/useApiQuery';
import {
  countUnreadNotifications,
  listNotifications,
  markAllNotificationsRead,
  markNotificationRead,
  sendTestAlert,
} from '../services/notificationService';
import { mapListItems } from './mapListItems';

// An alert refreshes the count at once; this interval picks up muted types, which send no alert.
const UNREAD_COUNT_INTERVAL_MS = 60_000;

const notificationKeys = {
  list: ['notifications', 'list'],
  unreadCount: ['notifications', 'unreadCount'],
};

export function useNotifications() {
  return useApiList({ queryKey: notificationKeys.list, fetchPage: listNotifications });
}

export function useUnreadCount() {
  const { data } = useQuery({
    queryKey: notificationKeys.unreadCount,
    queryFn: countUnreadNotifications,
    refetchInterval: UNREAD_COUNT_INTERVAL_MS,
  });
  return data?.unreadCount ?? 0;
}

function storeReadState(queryClient, countResponse, isMarked) {
  queryClient.setQueryData(notificationKeys.unreadCount, countResponse);
  mapListItems(queryClient, notificationKeys.list, (items) =>
    items.map((item) => (isMarked(item) ? { ...item, read: true } : item)),
  );
}

/** A side effect of opening a notification, so a failure shows nothing and leaves it unread. */
export function useMarkNotificationRead() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (notificationId) => markNotificationRead(notificationId),
    onSuccess: (response, notificationId) =>
      storeReadState(queryClient, response, ({ id }) => id === notificationId),
  });
}

export function useMarkAllNotificationsRead(options) {
  const queryClient = useQueryClient();
  return useApiMutation({
    mutationFn: markAllNotificationsRead,
    updateCache: (response) => storeReadState(queryClient, response, () => true),
    ...options,
  });
}

export function useSendTestAlert(options) {
  return useApiMutation({ mutationFn: sendTestAlert, ...options });
}
