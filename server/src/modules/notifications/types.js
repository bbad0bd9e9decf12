export const NOTIFICATION_TYPES = [
  'offer',
  'assignment',
  'callout',
  'invite',
  'application',
  'opportunity',
  'certification',
  'gear',
  'account',
];

/** The screen that a notification opens. The comment names the record that `targetId` identifies. */
export const TARGET_TYPES = [
  'offer', // offer
  'assignment', // offer
  'urgentFill', // opportunity
  'incident', // opportunity
  'opportunity', // opportunity
  'applicants', // opportunity
  'rosters', // membership
  'member', // membership
  'company', // company
  'profile', // user
  'myGear', // gear item
  'gearItem', // gear item
  'notificationSettings', // user
];
