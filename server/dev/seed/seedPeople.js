import { hash } from '@node-rs/argon2';
import { subDays, subHours } from 'date-fns';
import { deburr, mapValues } from 'lodash-es';
import { catalog } from '../../src/modules/catalog/catalog.js';
import { resolveCertification } from '../../src/modules/catalog/matching.js';
import { DEMO_ACCOUNTS, DEMO_PASSWORD } from '../demoAccounts.js';
import { getSeedDate } from './seedDates.js';
import {
  HOME_BASES,
  JUNIPER_MEMBER_PROFILES,
  OTHER_WORKER_PROFILES,
  ROLES,
} from './workerProfiles.js';

const COMPANIES = {
  juniperRidge: {
    name: 'Juniper Ridge Fire',
    type: 'company',
    region: 'NWCC',
    description:
      'Type 2 hand crews and Type 6 engines out of Bend, Oregon. We train our own squad bosses, ' +
      'pay travel time and keep crews together all season.',
    joinCode: 'K7RM4WXP',
    owner: { displayName: 'Dale Whitaker', email: DEMO_ACCOUNTS.owner.email },
  },
  cascade: {
    name: 'Cascade Wildland',
    type: 'company',
    region: 'NWCC',
    description:
      'Family-run contractor in Eugene. Engines and fallers in summer, fuels work all year.',
    owner: { displayName: 'Joanne Pickett', email: 'joanne.pickett@example.com' },
  },
  highDesert: {
    name: 'High Desert Training',
    type: 'company',
    region: 'NWCC',
    description: 'Basic fire school, saw courses, refreshers and pack tests in Redmond, Oregon.',
    owner: { displayName: 'Ray Salazar', email: 'ray.salazar@example.com' },
  },
  agency: {
    name: 'Sage Basin Fire District',
    type: 'agency',
    region: 'GBCC',
    description: 'Rangeland fire protection and seasonal engine crews in southwest Idaho.',
    owner: { displayName: 'Lorna Etcheverry', email: 'lorna.etcheverry@example.com' },
  },
};

const ANNUAL_CODES = ['RED-CARD', 'RT-130', 'WCT-ARDUOUS'];
const EMERGENCY_CONTACTS = [
  ['Elena', 'Mother'],
  ['Robert', 'Father'],
  ['Jordan', 'Spouse'],
  ['Alicia', 'Sister'],
  ['Daniel', 'Brother'],
];
const DAYS_PER_MONTH = 30;
const MIN_VALID_DAYS = 30;

const pickCyclically = (values, index) => values[index % values.length];
const formatPhone = (areaCode, index) => `(${areaCode}) 555-01${String(index).padStart(2, '0')}`;

function buildEmail({ displayName, demoAccount }) {
  const localPart = deburr(displayName).toLowerCase().replaceAll('’', '').replaceAll(' ', '.');
  return DEMO_ACCOUNTS[demoAccount]?.email ?? `${localPart}@example.com`;
}

function buildWorkerRow(clock, profile, index) {
  const role = ROLES[profile.role];
  const [contactName, relationship] = pickCyclically(EMERGENCY_CONTACTS, index);
  const hasSpanishName = /[áéíóúñ]/.test(profile.displayName);
  return {
    email: buildEmail(profile),
    displayName: profile.displayName,
    homeBase: pickCyclically(HOME_BASES, index),
    phone: formatPhone(541, index),
    phoneVisible: index % 9 === 4,
    bio: pickCyclically(role.bios, index),
    yearsExperience: role.minYearsExperience + (index % 4),
    languages: hasSpanishName ? ['Español', 'English'] : ['English'],
    isWorker: true,
    emergencyContact: {
      name: `${contactName} ${profile.displayName.split(' ').at(-1)}`,
      phone: formatPhone(458, index),
      relationship,
    },
    alertsEnabled: index % 13 !== 12,
    lastOpenedAt: subHours(clock.now(), 1 + ((index * index) % 190)),
    createdAt: subDays(clock.now(), 130 + index),
    ...profile.columns,
  };
}

function buildCertificationRows(clock, profile, userId, index) {
  const { role, extraNames = [], expiryDays = {} } = profile;
  const names = [...ROLES[role].certificationNames, ...extraNames, ...ANNUAL_CODES];

  return names
    .filter((name) => expiryDays[name] !== null)
    .map((name) => {
      const { code, matchKeys } = resolveCertification(name);
      const { category, validityMonths } = catalog.certifications.find(
        (entry) => entry.code === code,
      );
      const validityDays = validityMonths * DAYS_PER_MONTH;
      const ageDays = (category === 'annual' ? 40 : 400) + ((index * 7) % 90);
      const issueOffset = name in expiryDays ? expiryDays[name] - validityDays : -ageDays;
      return {
        userId,
        name,
        matchKeys,
        issuer: category === 'course' ? COMPANIES.highDesert.name : 'Northwest Fire Academy',
        issuedOn: getSeedDate(clock, issueOffset),
        expiresOn: validityMonths && getSeedDate(clock, issueOffset + validityDays),
      };
    });
}

async function insertWorkers({ database, clock }, passwordHash) {
  const profiles = [...JUNIPER_MEMBER_PROFILES, ...OTHER_WORKER_PROFILES];
  const users = await database('users')
    .insert(
      profiles.map((profile, index) => ({
        ...buildWorkerRow(clock, profile, index),
        passwordHash,
      })),
    )
    .returning('*');

  const certificationsByIndex = profiles.map((profile, index) =>
    buildCertificationRows(clock, profile, users[index].id, index),
  );
  await database('certifications').insert(certificationsByIndex.flat());

  const minExpiryDate = getSeedDate(clock, MIN_VALID_DAYS);
  return users.map((user, index) => ({
    ...user,
    certificationCodes: certificationsByIndex[index]
      .filter(({ expiresOn }) => expiresOn === null || expiresOn >= minExpiryDate)
      .flatMap(({ matchKeys }) => matchKeys),
  }));
}

async function insertCompanies({ database, clock }, passwordHash) {
  const createdAt = subDays(clock.now(), 240);
  const definitions = Object.values(COMPANIES);
  const owners = await database('users')
    .insert(
      definitions.map(({ owner }, index) => ({
        ...owner,
        passwordHash,
        phone: formatPhone(971, index),
        phoneVisible: true,
        homeBase: HOME_BASES[0],
        createdAt,
      })),
    )
    .returning('*');
  const companies = await database('companies')
    .insert(
      definitions.map(({ owner, ...company }, index) => ({
        ...company,
        createdBy: owners[index].id,
        createdAt,
      })),
    )
    .returning('*');
  await database('companyAdmins').insert(
    companies.map(({ id, createdBy }) => ({ companyId: id, userId: createdBy, role: 'owner' })),
  );

  return mapValues(COMPANIES, (definition) => {
    const index = definitions.indexOf(definition);
    return { ...companies[index], owner: owners[index] };
  });
}

/**
 * Inserts the companies, their owners and the workers with their certifications. A worker's
 * `certificationCodes` are those that stay valid for 30 days. seedRosters adds the memberships;
 * it marks only the last three `juniperMembers` unavailable within the next 20 days.
 */
export async function seedPeople(context) {
  const passwordHash = await hash(DEMO_PASSWORD);
  const companies = await insertCompanies(context, passwordHash);
  const workers = await insertWorkers(context, passwordHash);

  const accounts = [companies.juniperRidge.owner, ...workers];
  return {
    companies,
    users: mapValues(DEMO_ACCOUNTS, ({ email }) => accounts.find((user) => user.email === email)),
    workers,
    juniperMembers: workers.slice(0, JUNIPER_MEMBER_PROFILES.length),
  };
}
