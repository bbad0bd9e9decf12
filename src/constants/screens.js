/** Stack screen names. A comment lists the route params; `?` marks an optional one. */
export const SCREENS = {
  SIGN_IN: 'SignIn',
  SIGN_UP: 'SignUp',
  FORGOT_PASSWORD: 'ForgotPassword', // email?
  ROLE_SETUP: 'RoleSetup',
  HOME: 'Home',
  PROFILE: 'Profile', // userId
  PROFILE_EDIT: 'ProfileEdit', // addsWorkerRole?
  CERTIFICATION_EDIT: 'CertificationEdit', // certificationId?, code?
  EVALUATION_UPLOAD: 'EvaluationUpload',
  EMERGENCY_CONTACT: 'EmergencyContact',
  CHANGE_PASSWORD: 'ChangePassword',
  DELETE_ACCOUNT: 'DeleteAccount',
  NOTIFICATION_SETTINGS: 'NotificationSettings',
  COMPANY: 'Company', // companyId
  COMPANY_CREATE: 'CompanyCreate',
  COMPANY_EDIT: 'CompanyEdit', // companyId
  COMPANY_ADMINS: 'CompanyAdmins', // companyId
  MEDIA_VIEWER: 'MediaViewer', // items, index?
  MEMBERSHIP: 'Membership', // membershipId
  MEMBER: 'Member', // membershipId
  INVITE: 'Invite', // companyId
  ROSTER_IMPORT: 'RosterImport', // companyId
  JOIN_CODE: 'JoinCode', // companyId
  JOIN_ROSTER: 'JoinRoster', // code?
  OPPORTUNITY_DETAIL: 'OpportunityDetail', // opportunityId
  OPPORTUNITY_EDIT: 'OpportunityEdit', // companyId, opportunityId?, duplicateOfId?
  APPLICANTS: 'Applicants', // opportunityId
  MY_APPLICATIONS: 'MyApplications',
  OFFER_DETAIL: 'OfferDetail', // offerId
  URGENT_FILL: 'UrgentFill', // opportunityId, isSendingMore?
  NEW_CALLOUT: 'NewCallout', // companyId, crewId?
  CREW: 'Crew', // crewId, dates?
  CREW_EDIT: 'CrewEdit', // companyId, crewId?
  READINESS: 'Readiness', // companyId
  ASSIGNMENT: 'Assignment', // offerId
  INCIDENT: 'Incident', // opportunityId
  MANIFEST: 'Manifest', // opportunityId
  WORK_HISTORY: 'WorkHistory', // userId
  GEAR_ITEM: 'GearItem', // gearItemId
  GEAR_EDIT: 'GearEdit', // companyId, gearItemId?
  GEAR_ISSUE: 'GearIssue', // companyId, gearItemIds?, userId?
  MY_GEAR: 'MyGear',
  POST_CREATE: 'PostCreate',
  BLOCKED_USERS: 'BlockedUsers',
};

/** Tab names; open one with `useOpenTab`. */
export const TABS = {
  FEED: 'Feed',
  OPPORTUNITIES: 'Opportunities',
  ROSTERS: 'Rosters',
  NOTIFICATIONS: 'Notifications',
  ME: 'Me',
};
