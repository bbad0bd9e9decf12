import { SCREENS, TABS } from '../../constants/screens';
import { NotificationSettingsScreen } from './NotificationSettingsScreen';
import { NotificationsScreen } from './NotificationsScreen';

export const notificationsScreens = {
  [TABS.NOTIFICATIONS]: NotificationsScreen,
  [SCREENS.NOTIFICATION_SETTINGS]: NotificationSettingsScreen,
};
