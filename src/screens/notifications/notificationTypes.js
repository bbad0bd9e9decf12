/** The icon and tone of each notification type, in the order of the settings screen. */
export const NOTIFICATION_TYPES = {
  offer: { icon: 'flash-outline', tone: 'accent' },
  assignment: { icon: 'flame-outline', tone: 'accent' },
  callout: { icon: 'megaphone-outline', tone: 'accent', isForAdmins: true },
  invite: { icon: 'people-outline', tone: 'info' },
  application: { icon: 'document-text-outline', tone: 'info' },
  opportunity: { icon: 'compass-outline', tone: 'success' },
  certification: { icon: 'ribbon-outline', tone: 'warning' },
  gear: { icon: 'construct-outline', tone: 'neutral' },
  account: { icon: 'key-outline', tone: 'neutral' },
};
