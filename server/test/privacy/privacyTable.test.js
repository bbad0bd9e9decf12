import { beforeAll, describe, expect, it } from 'vitest';
import { setUpServer } from '../support/setUpServer.js';
import { AVAILABILITY_DATE, createPrivacyScenario } from './createPrivacyScenario.js';

const OWNER_ONLY = ['owner'];
const OWNER_AND_ACTIVE_ADMIN = ['owner', 'activeAdmin'];
const SIGNED_IN = ['owner', 'activeAdmin', 'invitingAdmin', 'formerAdmin', 'otherWorker'];
const VIEWERS = [...SIGNED_IN, 'anonymous'];

// Each row: the data, the viewers who may read it, and a text that only this data contains.
const PRIVACY_TABLE = [
  ['name', SIGNED_IN, ({ worker }) => worker.displayName],
  ['bio', SIGNED_IN, ({ worker }) => worker.bio],
  ['experience', SIGNED_IN, ({ worker }) => `"yearsExperience":${worker.yearsExperience}`],
  ['home base label', SIGNED_IN, ({ worker }) => worker.homeBase.label],
  ['certification name', SIGNED_IN, ({ worker }) => `"name":"${worker.certification.name}"`],
  ['certification expiry', SIGNED_IN, ({ worker }) => worker.certification.expiresOn],
  ['home base latitude', OWNER_ONLY, ({ worker }) => worker.homeBase.lat],
  ['home base longitude', OWNER_ONLY, ({ worker }) => worker.homeBase.lng],
  ['active membership', OWNER_AND_ACTIVE_ADMIN, ({ activeCompany }) => activeCompany.membership.id],
  ['invite', ['owner', 'invitingAdmin'], ({ invitingCompany }) => invitingCompany.membership.id],
  ['email', OWNER_AND_ACTIVE_ADMIN, ({ worker }) => worker.email],
  ['shared phone', OWNER_AND_ACTIVE_ADMIN, ({ worker }) => worker.phone],
  ['evaluation', OWNER_AND_ACTIVE_ADMIN, ({ worker }) => worker.evaluation.title],
  ['certification file key', OWNER_AND_ACTIVE_ADMIN, ({ worker }) => worker.certification.fileKey],
  ['availability', OWNER_AND_ACTIVE_ADMIN, () => 'tentative'],
  ['emergency contact', OWNER_AND_ACTIVE_ADMIN, ({ worker }) => worker.emergencyContact.phone],
  ['verification', OWNER_AND_ACTIVE_ADMIN, () => 'verifiedAt'],
  ['work history', OWNER_AND_ACTIVE_ADMIN, ({ finishedAssignment }) => finishedAssignment.id],
];

const factories = setUpServer();
const readableTextByViewer = {};
let scenario;

/** Lists the paths whose responses can describe the worker. */
function listWorkerPaths({ worker, activeCompany, invitingCompany, formerCompany }) {
  const range = `from=${AVAILABILITY_DATE}&to=${AVAILABILITY_DATE}`;
  return [
    '/me',
    '/me/memberships',
    `/me/availability?${range}`,
    `/users?search=${worker.email}`,
    `/users/${worker.id}`,
    `/users/${worker.id}/evaluations`,
    `/users/${worker.id}/work-history`,
    ...[activeCompany, invitingCompany, formerCompany].flatMap(({ id, membership }) => [
      `/companies/${id}`,
      `/companies/${id}/roster?${range}`,
      `/companies/${id}/roster-export`,
      `/companies/${id}/readiness`,
      `/memberships/${membership.id}`,
    ]),
  ];
}

async function fetchReadableText(api, paths) {
  const responses = await Promise.all(paths.map((path) => api.get(path)));
  const failure = responses.find(({ status }) => ![200, 401, 403].includes(status));
  if (failure) throw new Error(`GET ${failure.request.url} returned ${failure.status}`);

  return responses
    .filter(({ ok }) => ok)
    .map(({ text }) => text)
    .join('\n');
}

beforeAll(async () => {
  scenario = await createPrivacyScenario(factories);
  const paths = listWorkerPaths(scenario);
  for (const viewer of VIEWERS) {
    readableTextByViewer[viewer] = await fetchReadableText(scenario.viewerApis[viewer], paths);
  }
});

describe.each(PRIVACY_TABLE)('%s', (dataName, allowedViewers, getMarker) => {
  const deniedViewers = VIEWERS.filter((viewer) => !allowedViewers.includes(viewer));

  it.each(allowedViewers)('is visible to %s', (viewer) => {
    expect(readableTextByViewer[viewer]).toContain(String(getMarker(scenario)));
  });

  it.each(deniedViewers)('is hidden from %s', (viewer) => {
    expect(readableTextByViewer[viewer]).not.toContain(String(getMarker(scenario)));
  });
});

describe.each([
  ['evaluation list', ({ worker }) => `/users/${worker.id}/evaluations`],
  ['evaluation file', ({ worker }) => `/files/${worker.evaluation.fileKey}`],
  ['certification file', ({ worker }) => `/files/${worker.certification.fileKey}`],
])('%s', (dataName, getPath) => {
  it.each([
    ['owner', 200],
    ['activeAdmin', 200],
    ['invitingAdmin', 403],
    ['formerAdmin', 403],
    ['otherWorker', 403],
    ['anonymous', 401],
  ])('answers %s with %i', async (viewer, expectedStatus) => {
    const response = await scenario.viewerApis[viewer].get(getPath(scenario));

    expect(response.status).toBe(expectedStatus);
  });
});
