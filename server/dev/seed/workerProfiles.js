export const HOME_BASES = [
  { lat: 44.0582, lng: -121.3153, label: 'Bend, OR' },
  { lat: 44.2726, lng: -121.1739, label: 'Redmond, OR' },
  { lat: 44.2999, lng: -120.8345, label: 'Prineville, OR' },
  { lat: 44.2909, lng: -121.5492, label: 'Sisters, OR' },
  { lat: 44.6335, lng: -121.1295, label: 'Madras, OR' },
  { lat: 43.6704, lng: -121.5036, label: 'La Pine, OR' },
  { lat: 44.9429, lng: -123.0351, label: 'Salem, OR' },
  { lat: 44.0521, lng: -123.0868, label: 'Eugene, OR' },
  { lat: 42.2249, lng: -121.7817, label: 'Klamath Falls, OR' },
  { lat: 45.5946, lng: -121.1787, label: 'The Dalles, OR' },
  { lat: 42.3265, lng: -122.8756, label: 'Medford, OR' },
];

const BASIC_COURSES = ['S-130', 'S-190', 'L-180'];

/** The certifications, minimum experience and bios of each role. */
export const ROLES = {
  crewBoss: {
    certificationNames: ['CRWB', 'FFT1', 'FFT2', 'ICT5', 'S-230', 'S-290', ...BASIC_COURSES],
    minYearsExperience: 9,
    bios: [
      'Crew boss. Came up on hand crews in Oregon and northern California.',
      'I run a tight, safe crew and like bringing new people along.',
    ],
  },
  engineBoss: {
    certificationNames: ['ENGB', 'ENOP', 'FFT1', 'FFT2', 'S-211', 'S-231', 'CDL', ...BASIC_COURSES],
    minYearsExperience: 7,
    bios: ['Engine boss with time on Type 3 and Type 6 engines. I do my own pump repairs.'],
  },
  squadBoss: {
    certificationNames: ['FFT1', 'FFT2', 'S-131', 'S-212', ...BASIC_COURSES],
    minYearsExperience: 3,
    bios: [
      'Squad boss. Comfortable on initial attack and on long mop-up shifts.',
      'Prescribed fire in spring, hand crew in summer, thinning in the fall.',
      'Lead saw for two seasons. Looking for full 14-day assignments.',
    ],
  },
  firefighter: {
    certificationNames: ['FFT2', ...BASIC_COURSES],
    minYearsExperience: 1,
    bios: [
      'Forestry student, free from June through September.',
      'Bag is packed and I can be at the shop in an hour.',
      'Tree planting in winter, fire in summer.',
      'Working toward my saw certification this season.',
      'Ranch hand with my own truck. Happy on an engine or a hand crew.',
    ],
  },
  support: {
    certificationNames: ['RADO', 'PTRC', 'ICS-100', 'IS-700'],
    minYearsExperience: 2,
    bios: ['Camp support: radio, timekeeping and whatever keeps the crews moving.'],
  },
  firstYear: {
    certificationNames: [],
    minYearsExperience: 0,
    bios: ['Busco mi primera temporada. Trabajé tres años plantando árboles.'],
  },
};

const buildProfiles = (role, displayNames) =>
  displayNames.map((displayName) => ({ displayName, role }));

/**
 * `expiryDays` overrides the days until a certification expires; null omits the certification.
 * `demoAccount` is a key of DEMO_ACCOUNTS. `columns` override the `users` row.
 */
export const JUNIPER_MEMBER_PROFILES = [
  {
    displayName: 'Marisol Reyes',
    role: 'squadBoss',
    demoAccount: 'squadBoss',
    extraNames: ['FAL2', 'FAL3', 'ICT5', 'CRWB(T)', 'CPR'],
    expiryDays: { 'RT-130': 10, CPR: -68 },
    columns: {
      yearsExperience: 5,
      languages: ['English', 'Español'],
      bio: 'Squad boss and sawyer. Bilingual. Working on my crew boss task book this season.',
    },
  },
  {
    displayName: 'Ada Whitehorse',
    role: 'squadBoss',
    demoAccount: 'assigned',
    extraNames: ['EMTF', 'NREMT', 'CPR'],
    columns: { yearsExperience: 3, bio: 'Line EMT and squad boss from Warm Springs.' },
  },
  ...buildProfiles('crewBoss', [
    'Ruben Castañeda',
    'Hannah Lindqvist',
    'Marcus Oyelaran',
    'Teresa Villalobos',
    'Wade Pruitt',
  ]),
  ...buildProfiles('engineBoss', ['Carla Jennings', 'Owen Takahashi', 'Ignacio Beltrán']),
  { displayName: 'Tom Becker', role: 'squadBoss', extraNames: ['ENGB(T)'] },
  { displayName: 'Dana Silva', role: 'squadBoss', extraNames: ['FAL3', 'CPR'] },
  { displayName: 'José Muñoz', role: 'squadBoss', extraNames: ['FAL1', 'FAL2', 'FAL3'] },
  { displayName: 'Priya Raman', role: 'squadBoss', extraNames: ['HECM', 'S-270'] },
  { displayName: 'Cole Hutchins', role: 'squadBoss', extraNames: ['FAL2', 'FAL3'] },
  ...buildProfiles('squadBoss', [
    'Yesenia Robles',
    'Garrett Nakamura',
    'Simone Baptiste',
    'Efraín Quintero',
    'Bridget O’Malley',
  ]),
  { displayName: 'Eli Ortega', role: 'firefighter', extraNames: ['FFT1(T)', 'FAL3'] },
  { displayName: 'Keisha Monroe', role: 'firefighter', extraNames: ['FFT1(T)'] },
  { displayName: 'Anders Holm', role: 'firefighter', extraNames: ['FAL3', 'S-212'] },
  { displayName: 'Lucía Barragán', role: 'firefighter', extraNames: ['CPR'] },
  ...buildProfiles('firefighter', [
    'Caleb Thornton',
    'Mei Lin Zhao',
    'Diego Arellano',
    'Shelby Rasmussen',
    'Isaiah Greene',
    'Paloma Cervantes',
    'Trevor Kowalski',
    'Naomi Redcloud',
    'Héctor Zamora',
    'Quinn Gallagher',
    'Amara Okafor',
    'Wyatt Sorensen',
    'Ximena Duarte',
    'Levi Brandt',
    'Tessa Nguyen',
    'Rafael Montoya',
    'Josie Whitlock',
    'Darnell Pierce',
    'Araceli Fuentes',
    'Sam Petrakis',
    'Kai Kealoha',
    'Gustavo Ibarra',
    'Erin McAllister',
    'Micah Yoder',
    'Noemí Salcedo',
    'Felix Aberra',
    'Brooke Ellison',
    'Andrés Pacheco',
    'Riley Dunbar',
    'Omar Haddad',
    'Cassidy Vance',
    'Joaquín Serrano',
    'Imani Fletcher',
    'Travis Boone',
    'María Guadalupe Hernández de la Cruz',
    'Zach Lindgren',
  ]),
  ...buildProfiles('support', ['Gloria Stanton', 'Victor Pham']),
  { displayName: 'Bethany Cruz', role: 'firefighter', expiryDays: { 'RT-130': 21 } },
  { displayName: 'Nate Sandoval', role: 'firefighter', expiryDays: { 'WCT-ARDUOUS': 26 } },
  { displayName: 'Jonah Kim', role: 'squadBoss', expiryDays: { 'RED-CARD': 6 } },
  { displayName: 'Carmen Delgado', role: 'firefighter', expiryDays: { 'RED-CARD': 12 } },
  { displayName: 'Dustin Harlow', role: 'firefighter', expiryDays: { 'RED-CARD': -19 } },
  {
    displayName: 'Leah Abramson',
    role: 'firefighter',
    expiryDays: { 'RED-CARD': -45, 'RT-130': -45, 'WCT-ARDUOUS': -52 },
  },
  {
    displayName: 'Pablo Quiroga',
    role: 'firefighter',
    expiryDays: { 'RED-CARD': null, 'RT-130': null },
  },
  { displayName: 'Autumn Fairbanks', role: 'firefighter' },
  { displayName: 'Grant Ishikawa', role: 'firefighter' },
  { displayName: 'Luis Paz', role: 'squadBoss', extraNames: ['FAL3'] },
];

export const OTHER_WORKER_PROFILES = [
  {
    displayName: 'Mateo Aguilar',
    role: 'firstYear',
    demoAccount: 'firstYear',
    expiryDays: { 'RED-CARD': null, 'RT-130': null, 'WCT-ARDUOUS': null },
    columns: { language: 'es', languages: ['Español'], yearsExperience: 0, emergencyContact: null },
  },
  ...buildProfiles('squadBoss', ['Nora Hale', 'Desmond Achterberg']),
  ...buildProfiles('firefighter', ['Sofía Lemus', 'Colby Renner', 'Tiana Brooks', 'Ben Okada']),
  ...buildProfiles('crewBoss', ['Renee Thibodeaux']),
];
