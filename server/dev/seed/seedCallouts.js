import { subDays } from 'date-fns';
import { map } from 'lodash-es';
import { catalog } from '../../src/modules/catalog/catalog.js';

const VERIFIED_MEMBER_COUNT = 6;
const VERIFIED_CODES = ['CRWB', 'FFT1', 'FFT2', 'RED-CARD'];

// The callout in progress takes its members from the start of the roster, and these from the end.
const CREW_MEMBER_NAMES = {
  leaders: ['Wade Pruitt', 'Simone Baptiste', 'Efraín Quintero', 'Bridget O’Malley'],
  // Autumn is unavailable this week, which leaves the engine one firefighter short.
  engine: ['Ignacio Beltrán', 'Bethany Cruz', 'Autumn Fairbanks'],
};

async function insertCrew({ database, clock }, company, { name, templateCode, members }) {
  const { positions } = catalog.crewTemplates.find(({ code }) => code === templateCode);
  const [crew] = await database('crews')
    .insert({
      companyId: company.id,
      name,
      positions: JSON.stringify(positions),
      createdAt: subDays(clock.now(), 90),
    })
    .returning('id');
  await database('crewMembers').insert(members.map(({ id }) => ({ crewId: crew.id, userId: id })));
}

async function insertCrews(context, company, members) {
  const findMembers = (names) => members.filter(({ displayName }) => names.includes(displayName));
  const firstSupportIndex = members.findIndex(({ certificationCodes }) =>
    certificationCodes.includes('RADO'),
  );
  const firefighters = members.slice(firstSupportIndex - 17, firstSupportIndex);

  await insertCrew(context, company, {
    name: 'Crew 2',
    templateCode: 'type2Crew',
    members: [...findMembers(CREW_MEMBER_NAMES.leaders), ...firefighters],
  });
  await insertCrew(context, company, {
    name: 'Engine 61',
    templateCode: 'type6Engine',
    members: findMembers(CREW_MEMBER_NAMES.engine),
  });
}

async function insertVerifications({ database, clock }, company, members) {
  const certifications = await database('certifications')
    .whereIn('userId', map(members.slice(0, VERIFIED_MEMBER_COUNT), 'id'))
    .whereIn('name', VERIFIED_CODES)
    .select('id');
  await database('verifications').insert(
    certifications.map(({ id }) => ({
      certificationId: id,
      companyId: company.id,
      verifiedBy: company.owner.id,
      verifiedAt: subDays(clock.now(), 20),
    })),
  );
}

export async function seedCallouts(context, { companies, juniperMembers }) {
  await insertCrews(context, companies.juniperRidge, juniperMembers);
  await insertVerifications(context, companies.juniperRidge, juniperMembers);
}
