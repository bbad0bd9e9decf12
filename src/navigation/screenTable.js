import { SCREENS } from '../constants/screens';

const signedOut = ['signedOut'];
const roleSetup = ['roleSetup'];
const admin = ['admin'];
const member = ['worker', 'admin'];
const signedIn = ['roleSetup', ...member];

/**
 * The roles that may open each stack screen, and its `handline://` link path. The first screen
 * that a role may open is its initial screen.
 */
export const SCREEN_TABLE = {
  [SCREENS.SIGN_IN]: { roles: signedOut },
  [SCREENS.SIGN_UP]: { roles: signedOut },
  [SCREENS.FORGOT_PASSWORD]: { roles: signedOut },
  [SCREENS.ROLE_SETUP]: { roles: roleSetup },
  [SCREENS.HOME]: { roles: member },
  [SCREENS.PROFILE]: { roles: member, path: 'users/:userId' },
  [SCREENS.PROFILE_EDIT]: { roles: signedIn, path: 'profile/edit' },
  [SCREENS.CERTIFICATION_EDIT]: { roles: member, path: 'certifications/edit/:certificationId?' },
  [SCREENS.EVALUATION_UPLOAD]: { roles: member, path: 'evaluations/new' },
  [SCREENS.EMERGENCY_CONTACT]: { roles: member, path: 'emergency-contact' },
  [SCREENS.CHANGE_PASSWORD]: { roles: member, path: 'settings/password' },
  [SCREENS.DELETE_ACCOUNT]: { roles: signedIn, path: 'settings/delete-account' },
  [SCREENS.NOTIFICATION_SETTINGS]: { roles: member, path: 'settings/notifications' },
  [SCREENS.COMPANY]: { roles: member, path: 'companies/:companyId' },
  [SCREENS.COMPANY_CREATE]: { roles: signedIn, path: 'new-company' },
  [SCREENS.COMPANY_EDIT]: { roles: admin, path: 'companies/:companyId/edit' },
  [SCREENS.COMPANY_ADMINS]: { roles: admin, path: 'companies/:companyId/admins' },
  [SCREENS.MEDIA_VIEWER]: { roles: member },
  [SCREENS.MEMBERSHIP]: { roles: member, path: 'memberships/:membershipId' },
  [SCREENS.MEMBER]: { roles: admin, path: 'members/:membershipId' },
  [SCREENS.INVITE]: { roles: admin, path: 'companies/:companyId/invite' },
  [SCREENS.ROSTER_IMPORT]: { roles: admin, path: 'companies/:companyId/import' },
  [SCREENS.JOIN_CODE]: { roles: admin, path: 'companies/:companyId/join-code' },
  [SCREENS.JOIN_ROSTER]: { roles: member, path: 'join/:code?' },
  [SCREENS.OPPORTUNITY_DETAIL]: { roles: member, path: 'opportunities/:opportunityId' },
  [SCREENS.OPPORTUNITY_EDIT]: {
    roles: admin,
    path: 'companies/:companyId/opportunities/edit/:opportunityId?',
  },
  [SCREENS.APPLICANTS]: { roles: admin, path: 'opportunities/:opportunityId/applicants' },
  [SCREENS.MY_APPLICATIONS]: { roles: member, path: 'applications' },
  [SCREENS.OFFER_DETAIL]: { roles: member, path: 'offers/:offerId' },
  [SCREENS.URGENT_FILL]: { roles: admin, path: 'opportunities/:opportunityId/urgent-fill' },
  [SCREENS.NEW_CALLOUT]: { roles: admin, path: 'companies/:companyId/new-callout' },
  [SCREENS.CREW]: { roles: admin, path: 'crews/:crewId' },
  [SCREENS.CREW_EDIT]: { roles: admin, path: 'companies/:companyId/crews/edit/:crewId?' },
  [SCREENS.READINESS]: { roles: admin, path: 'companies/:companyId/readiness' },
  [SCREENS.ASSIGNMENT]: { roles: member, path: 'assignments/:offerId' },
  [SCREENS.INCIDENT]: { roles: admin, path: 'opportunities/:opportunityId/incident' },
  [SCREENS.MANIFEST]: { roles: admin, path: 'opportunities/:opportunityId/manifest' },
  [SCREENS.WORK_HISTORY]: { roles: member, path: 'users/:userId/work-history' },
  [SCREENS.GEAR_ITEM]: { roles: admin, path: 'gear/:gearItemId' },
  [SCREENS.GEAR_EDIT]: { roles: admin, path: 'companies/:companyId/gear/edit/:gearItemId?' },
  [SCREENS.GEAR_ISSUE]: { roles: admin, path: 'companies/:companyId/gear/issue' },
  [SCREENS.MY_GEAR]: { roles: member, path: 'my-gear' },
  [SCREENS.POST_CREATE]: { roles: member, path: 'posts/new' },
  [SCREENS.BLOCKED_USERS]: { roles: member, path: 'settings/blocked-users' },
};

export function getRole(account) {
  if (!account) return 'signedOut';
  if (account.companies.length > 0) return 'admin';
  return account.isWorker ? 'worker' : 'roleSetup';
}

export function canOpenScreen(role, screenName) {
  return SCREEN_TABLE[screenName].roles.includes(role);
}
