import { SCREENS } from '../../constants/screens';

/** The stack screen of each `targetType` but 'rosters', a tab, and the param that takes `targetId`. */
export const NOTIFICATION_TARGETS = {
  offer: { screen: SCREENS.OFFER_DETAIL, idParam: 'offerId' },
  assignment: { screen: SCREENS.ASSIGNMENT, idParam: 'offerId' },
  urgentFill: { screen: SCREENS.URGENT_FILL, idParam: 'opportunityId' },
  incident: { screen: SCREENS.INCIDENT, idParam: 'opportunityId' },
  opportunity: { screen: SCREENS.OPPORTUNITY_DETAIL, idParam: 'opportunityId' },
  applicants: { screen: SCREENS.APPLICANTS, idParam: 'opportunityId' },
  member: { screen: SCREENS.MEMBER, idParam: 'membershipId' },
  company: { screen: SCREENS.COMPANY, idParam: 'companyId' },
  profile: { screen: SCREENS.PROFILE, idParam: 'userId' },
  gearItem: { screen: SCREENS.GEAR_ITEM, idParam: 'gearItemId' },
  myGear: { screen: SCREENS.MY_GEAR },
  notificationSettings: { screen: SCREENS.NOTIFICATION_SETTINGS },
};
