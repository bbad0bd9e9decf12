// Only the legacy module opens the system's event form without access to the calendars.
import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar/legacy';
import { Platform } from 'react-native';

const FIRST_IOS_VERSION_WITHOUT_PERMISSION = 17;

async function requestFormPermission() {
  const needsPermission =
    Platform.OS === 'ios' && parseInt(Platform.Version, 10) < FIRST_IOS_VERSION_WITHOUT_PERMISSION;
  return !needsPermission || (await requestCalendarPermissionsAsync()).granted;
}

export const calendar = {
  /**
   * Opens the system's form with the event filled in. Resolves to 'saved', 'canceled' or 'denied',
   * or on Android, which does not report the choice, to 'done'.
   */
  async addEvent({ title, location, notes, startsAt, endsAt, timeZone }) {
    if (!(await requestFormPermission())) return 'denied';

    const { action } = await createEventInCalendarAsync({
      title,
      location,
      notes,
      startDate: new Date(startsAt),
      endDate: new Date(endsAt),
      timeZone,
    });
    return action;
  },
};
