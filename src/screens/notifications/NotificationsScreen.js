import { useNavigation } from '@react-navigation/native';
import { isSameDay } from 'date-fns';
import { useTranslation } from 'react-i18next';
import { EmptyState, getVisibleData, QueryList, Screen } from '../../components';
import { SCREENS } from '../../constants/screens';
import { useNow } from '../../hooks/useNow';
import {
  useMarkAllNotificationsRead,
  useNotifications,
  useUnreadCount,
} from '../../queries/notificationQueries';
import { buildSection } from '../../utils/buildSection';
import { EnableAlertsNotice } from './components/EnableAlertsNotice';
import { NotificationRow } from './components/NotificationRow';
import { useAlertPermission } from './hooks/useAlertPermission';

export function NotificationsScreen() {
  const { t } = useTranslation('notifications');
  const navigation = useNavigation();
  const now = useNow();
  const query = useNotifications();
  const unreadCount = useUnreadCount();
  const { permission } = useAlertPermission();
  const markAllRead = useMarkAllNotificationsRead({ successMessage: t('markedAllRead') });

  const notifications = getVisibleData(query)?.items ?? [];
  const todayCount = notifications.filter(({ createdAt }) => isSameDay(createdAt, now)).length;
  const items = [
    ...buildSection('today', { title: t('today') }, notifications.slice(0, todayCount)),
    ...buildSection('earlier', { title: t('earlier') }, notifications.slice(todayCount)),
  ];

  const actions = [
    unreadCount > 0 && {
      icon: 'checkmark-done',
      label: t('markAllRead'),
      isDisabled: markAllRead.isPending,
      onPress: markAllRead.mutate,
    },
    {
      icon: 'options-outline',
      label: t('settings.title'),
      onPress: () => navigation.navigate(SCREENS.NOTIFICATION_SETTINGS),
    },
  ];

  return (
    <Screen isTab title={t('tabs.Notifications')} actions={actions} query={query}>
      <QueryList
        query={query}
        items={items}
        header={permission?.isGranted === false ? <EnableAlertsNotice /> : null}
        renderItem={(notification) => <NotificationRow notification={notification} now={now} />}
        empty={
          <EmptyState icon="notifications" title={t('emptyTitle')} message={t('emptyMessage')} />
        }
      />
    </Screen>
  );
}
