import { randomUUID } from 'node:crypto';
import { addDays } from 'date-fns';
import { TEST_PASSWORD } from '../support/factories.js';

// The scenario users who may call an operation. The first one's request must succeed.
const SIGNED_IN = ['holder', 'stranger', 'member', 'otherAdmin', 'removedAdmin'];
const PUBLIC = [...SIGNED_IN, 'anonymous'];
const ADMINS = ['owner', 'admin'];
const OWNER = ['owner'];
const HOLDER = ['holder'];
const HOLDER_AND_ADMINS = [...HOLDER, ...ADMINS];

const location = { lat: 44.05, lng: -121.31, label: 'Bend, OR' };
const positions = [{ code: 'FFT2', count: 1 }];

function buildTerms({ company }) {
  const startsAt = addDays(new Date(), 60);
  return {
    companyId: company.id,
    kind: 'job',
    title: 'Engine crew',
    location,
    startsAt,
    endsAt: addDays(startsAt, 2),
    positionsNeeded: 1,
  };
}

/**
 * One row per operation: who may call it, and a valid request for the `scenario`.
 * `expectedStatus` replaces 2xx where the scenario cannot make the request succeed.
 */
export function buildOperationTable(scenario) {
  const { users, company, job, callout, incident, offer, assignment, application, crew, post } =
    scenario;
  const { holder, member, stranger, admin } = users;
  const createRow = (allowed, record, request) => ({
    allowed,
    params: record && { id: record.id },
    ...request,
  });
  const credentials = { email: holder.email, password: TEST_PASSWORD };

  return {
    getHealth: createRow(PUBLIC),
    signUp: createRow(PUBLIC, null, {
      body: { ...credentials, email: `${randomUUID()}@example.com` },
    }),
    signIn: createRow(PUBLIC, null, { body: credentials }),
    signOut: createRow(SIGNED_IN),
    requestPasswordReset: createRow(PUBLIC, null, { body: { email: holder.email } }),
    resetPassword: createRow(PUBLIC, null, {
      body: { ...credentials, code: '12345678' },
      expectedStatus: 400,
    }),
    changePassword: createRow(SIGNED_IN, null, {
      body: { currentPassword: TEST_PASSWORD, newPassword: 'another password' },
    }),
    getAccount: createRow(SIGNED_IN),
    updateAccount: createRow(SIGNED_IN, null, { body: { homeBase: location } }),
    deleteAccount: createRow(SIGNED_IN),
    searchUsers: createRow(SIGNED_IN, null, { query: { search: 'Marisol' } }),
    getProfile: createRow(SIGNED_IN, holder),
    createCertification: createRow(SIGNED_IN, null, {
      body: { name: 'S-190', issuedOn: '2026-04-01' },
    }),
    updateCertification: createRow(HOLDER, scenario.certification, { body: { issuer: 'NWCG' } }),
    deleteCertification: createRow(HOLDER, scenario.certification),
    listEvaluations: createRow(HOLDER_AND_ADMINS, holder),
    createEvaluation: createRow(HOLDER, null, {
      body: {
        title: 'Flat Top',
        evaluatedOn: '2026-08-01',
        fileKey: scenario.unattachedDocument.key,
      },
    }),
    deleteEvaluation: createRow(HOLDER, scenario.evaluation),

    uploadFile: createRow(SIGNED_IN, null, { query: { purpose: 'photo' }, hasPhoto: true }),
    setVideoThumbnail: createRow(HOLDER, null, {
      params: { key: scenario.unattachedVideo.key },
      hasPhoto: true,
    }),
    downloadFile: createRow(HOLDER_AND_ADMINS, null, {
      params: { key: scenario.evaluation.fileKey },
    }),

    createCompany: createRow(SIGNED_IN, null, {
      body: { name: 'Cascade Wildland', type: 'company', region: 'NWCC' },
    }),
    getCompany: createRow(SIGNED_IN, company),
    updateCompany: createRow(ADMINS, company, { body: { description: 'Hand crews.' } }),
    deleteCompany: createRow(OWNER, company),
    addCompanyMedia: createRow(ADMINS, company, {
      body: { fileKey: scenario.unattachedPhoto.key },
    }),
    removeCompanyMedia: createRow(ADMINS, null, {
      params: { id: company.id, mediaId: scenario.media.id },
    }),
    listCompanyAdmins: createRow(ADMINS, company),
    addCompanyAdmin: createRow(OWNER, company, { body: { userId: stranger.id } }),
    removeCompanyAdmin: createRow(ADMINS, null, { params: { id: company.id, userId: admin.id } }),
    transferOwnership: createRow(OWNER, company, { body: { userId: admin.id } }),

    listMemberships: createRow(SIGNED_IN),
    acceptInvite: createRow(['invitee'], scenario.invite),
    declineInvite: createRow(['invitee'], scenario.invite),
    getRosterMember: createRow(ADMINS, holder.membership),
    updateMembership: createRow(HOLDER, holder.membership, { body: { sharePhone: false } }),
    endMembership: createRow(HOLDER_AND_ADMINS, holder.membership),
    inviteWorker: createRow(ADMINS, company, { body: { userId: stranger.id } }),
    listRoster: createRow(ADMINS, company),
    getAvailability: createRow(SIGNED_IN),
    setAvailability: createRow(SIGNED_IN, null, {
      body: {
        days: [{ date: addDays(new Date(), 9).toISOString().slice(0, 10), state: 'available' }],
      },
    }),
    importRoster: createRow(ADMINS, company, { body: { text: 'lee@example.com' } }),
    exportRoster: createRow(ADMINS, company),
    getJoinCode: createRow(ADMINS, company),
    rotateJoinCode: createRow(ADMINS, company),
    disableJoinCode: createRow(ADMINS, company),
    getCompanyByJoinCode: createRow(SIGNED_IN, null, { params: { code: company.joinCode } }),
    createJoinRequest: createRow(['invitee', ...SIGNED_IN], null, {
      body: { code: company.joinCode },
    }),
    approveJoinRequest: createRow(ADMINS, scenario.joinRequest),

    getReadiness: createRow(ADMINS, company),
    remindMembers: createRow(ADMINS, company),
    verifyCertification: createRow(ADMINS, null, {
      params: { id: company.id, certificationId: scenario.certification.id },
    }),
    deleteVerification: createRow(ADMINS, null, {
      params: { id: company.id, certificationId: scenario.certification.id },
    }),
    getWorkerChecklist: createRow(SIGNED_IN),
    getCompanyChecklist: createRow(ADMINS, company),

    listOpportunities: createRow(SIGNED_IN, null, { query: { lat: 44, lng: -121 } }),
    createOpportunity: createRow(ADMINS, null, {
      body: { ...buildTerms(scenario), positions, pay: { amount: 30, unit: 'hour' } },
    }),
    getOpportunity: createRow(ADMINS, scenario.draft),
    updateOpportunity: createRow(ADMINS, job, { body: { title: 'Hand crew' } }),
    deleteOpportunity: createRow(ADMINS, scenario.draft),
    listCompanyOpportunities: createRow(ADMINS, company),
    getTimeZone: createRow(SIGNED_IN, null, { query: { lat: 44, lng: -121 } }),
    listOwnApplications: createRow(SIGNED_IN),
    listApplicants: createRow(ADMINS, job),
    submitApplication: createRow(SIGNED_IN, job, { body: { type: 'applied' } }),
    updateApplication: createRow(HOLDER, application, { body: { sharePhone: false } }),
    withdrawApplication: createRow(HOLDER, application),
    acceptApplication: createRow(ADMINS, application),
    declineApplication: createRow(ADMINS, application),

    listCandidates: createRow(ADMINS, callout),
    sendOffers: createRow(ADMINS, callout, { body: { userIds: [member.id] } }),
    listOpportunityOffers: createRow(ADMINS, callout),
    listPendingOffers: createRow(SIGNED_IN),
    getOffer: createRow(HOLDER_AND_ADMINS, offer),
    markOfferSeen: createRow(HOLDER, offer),
    acceptOffer: createRow(HOLDER, offer),
    declineOffer: createRow(HOLDER, offer),
    withdrawOffer: createRow(HOLDER, assignment),
    cancelOffer: createRow(ADMINS, offer),
    recordOfferAnswer: createRow(ADMINS, offer, { body: { status: 'accepted' } }),

    getCalloutDefaults: createRow(ADMINS, company),
    createProposal: createRow(ADMINS, company, { body: { ...buildTerms(scenario), positions } }),
    createCallout: createRow(ADMINS, null, {
      body: { ...buildTerms(scenario), offers: [{ userId: member.id }] },
    }),
    listCrews: createRow(ADMINS, company),
    createCrew: createRow(ADMINS, company, { body: { name: 'Engine 61', positions } }),
    getCrew: createRow(ADMINS, crew),
    updateCrew: createRow(ADMINS, crew, { body: { name: 'Crew 3' } }),
    deleteCrew: createRow(ADMINS, crew),

    listOwnAssignments: createRow(SIGNED_IN),
    getAssignment: createRow(HOLDER, assignment),
    reportOnMyWay: createRow(HOLDER, assignment, {
      body: { expectedArrivalAt: addDays(new Date(), 1) },
    }),
    reportArrival: createRow(HOLDER, assignment),
    listWorkHistory: createRow(HOLDER_AND_ADMINS, holder),
    listActiveIncidents: createRow(ADMINS, company),
    getIncident: createRow(ADMINS, incident),
    previewExtension: createRow(ADMINS, incident, {
      query: { endsAt: addDays(incident.endsAt, 2).toISOString() },
    }),
    extendIncident: createRow(ADMINS, incident, { body: { endsAt: addDays(incident.endsAt, 2) } }),
    setCheckIns: createRow(ADMINS, incident, {
      body: { offerIds: [assignment.id], isCheckedIn: true },
    }),
    setIncidentContact: createRow(ADMINS, incident, {
      body: { name: 'Dale', phone: '541-555-0100' },
    }),
    sendCrewMessage: createRow(ADMINS, incident, { body: { text: 'Trucks leave at 11:30.' } }),
    releaseAssignments: createRow(ADMINS, incident, { body: { offerIds: [assignment.id] } }),
    downloadManifest: createRow(ADMINS, incident, { query: { format: 'csv' } }),
    getManifest: createRow(ADMINS, incident),
    addManifestGuest: createRow(ADMINS, incident, { body: { name: 'Sam Lowe' } }),
    updateManifestGuest: createRow(ADMINS, scenario.guest, { body: { name: 'Sam Lowe' } }),
    deleteManifestGuest: createRow(ADMINS, scenario.guest),

    listPosts: createRow(SIGNED_IN),
    createPost: createRow(ADMINS, null, {
      body: { text: 'We are hiring.', companyId: company.id },
    }),
    deletePost: createRow(ADMINS, post),
    likePost: createRow(SIGNED_IN, post),
    unlikePost: createRow(SIGNED_IN, post),
    reportPost: createRow(SIGNED_IN, post, { body: { reason: 'spam' } }),
    listBlockedUsers: createRow(SIGNED_IN),
    blockUser: createRow(SIGNED_IN, admin),
    unblockUser: createRow(SIGNED_IN, admin),

    listHeldGear: createRow(SIGNED_IN),
    listCompanyGear: createRow(ADMINS, company),
    createGearItem: createRow(ADMINS, company, { body: { name: 'Chainsaw' } }),
    issueGear: createRow(ADMINS, company, {
      body: { gearItemIds: [scenario.stockItem.id], userId: member.id },
    }),
    getGearItem: createRow(ADMINS, scenario.issuedItem),
    updateGearItem: createRow(ADMINS, scenario.issuedItem, { body: { condition: 'worn' } }),
    returnGearItem: createRow(ADMINS, scenario.issuedItem, { body: { condition: 'worn' } }),

    listNotifications: createRow(SIGNED_IN),
    countUnreadNotifications: createRow(SIGNED_IN),
    pollAlerts: createRow(SIGNED_IN),
    markAllNotificationsRead: createRow(SIGNED_IN),
    sendTestAlert: createRow(SIGNED_IN),
    markNotificationRead: createRow(HOLDER, scenario.notification),
    savePushToken: createRow(SIGNED_IN, null, { body: { token: randomUUID(), platform: 'ios' } }),
    openOfferLink: createRow(PUBLIC, offer, { expectedStatus: 302 }),
    openJoinLink: createRow(PUBLIC, null, {
      params: { code: company.joinCode },
      expectedStatus: 302,
    }),
  };
}
