import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';

export const haptics = {
  notifySuccess: () => notificationAsync(NotificationFeedbackType.Success),
};
