const LOCATIONS = {
  bend: { lat: 44.0582, lng: -121.3153, label: 'Bend, OR' },
  redmond: { lat: 44.2726, lng: -121.1739, label: 'Redmond, OR' },
  sisters: { lat: 44.2909, lng: -121.5492, label: 'Sisters, OR' },
  prineville: { lat: 44.2999, lng: -120.8345, label: 'Prineville, OR' },
  laPine: { lat: 43.6704, lng: -121.5036, label: 'La Pine, OR' },
  madras: { lat: 44.6335, lng: -121.1295, label: 'Madras, OR' },
  eugene: { lat: 44.0521, lng: -123.0868, label: 'Eugene, OR' },
  oakridge: { lat: 43.7465, lng: -122.4617, label: 'Oakridge, OR' },
  roseburg: { lat: 43.2165, lng: -123.3417, label: 'Roseburg, OR' },
  johnDay: { lat: 44.416, lng: -118.953, label: 'John Day, OR' },
  yreka: { lat: 41.7354, lng: -122.6345, label: 'Yreka, CA' },
  mountainHome: { lat: 43.133, lng: -115.6912, label: 'Mountain Home, ID' },
  boise: { lat: 43.615, lng: -116.2023, label: 'Boise, ID' },
};

const payHourly = (amount) => ({ amount, unit: 'hour' });
const payDaily = (amount) => ({ amount, unit: 'day' });

/**
 * The postings of each company. `days` are the first and last day, counted from today, and
 * `hours` the local start and end. `applicantCount` and `hasSquadBossApplied` add applications.
 * Other fields are API input.
 */
export const POSTINGS_BY_COMPANY = {
  juniperRidge: [
    {
      kind: 'job',
      title: 'Type 6 engine crew, 14 days',
      location: LOCATIONS.sisters,
      days: [2, 15],
      urgent: true,
      positions: [
        { code: 'ENGB', count: 1, pay: payHourly(42) },
        { code: 'FFT2', count: 2 },
      ],
      pay: payHourly(31.5),
      requiredCerts: ['RED-CARD'],
      applicantCount: 3,
      description:
        'Severity patrol on the Sisters district. Twelve-hour shifts, motel lodging and per diem. Bring boots and a 14-day bag; we supply the rest.',
    },
    {
      kind: 'job',
      title: 'Hand crew firefighter, full season',
      location: LOCATIONS.bend,
      days: [21, 170],
      positionsNeeded: 12,
      pay: payHourly(27),
      requiredCerts: ['S-130', 'S-190'],
      applicantCount: 9,
      description:
        'Join Crew 2 for the season. Expect five to seven 14-day assignments across the West, with thinning work in between. First-year firefighters are welcome, and we run your pack test.',
    },
    {
      kind: 'job',
      title: 'Prescribed burn module',
      location: LOCATIONS.laPine,
      days: [9, 13],
      positionsNeeded: 8,
      pay: payHourly(29),
      requiredCerts: ['FFT2', 'RED-CARD'],
      applicantCount: 4,
      hasSquadBossApplied: true,
      description:
        'Lighting and holding on 600 acres of ponderosa underburn, weather permitting. Day trips from the Bend shop.',
    },
    {
      kind: 'event',
      title: 'Open house and hiring day',
      location: LOCATIONS.bend,
      days: [6, 6],
      hours: [10, 14],
      positionsNeeded: 60,
      applicantCount: 5,
      description:
        'Meet the crew bosses, see the engines and interview on the spot. Lunch is on us. Se habla español.',
    },
    {
      kind: 'job',
      title: 'Crew boss for a new Type 2 crew',
      location: LOCATIONS.prineville,
      days: [35, 170],
      status: 'draft',
      positions: [{ code: 'CRWB', count: 1 }],
      pay: payDaily(560),
      requiredCerts: ['RED-CARD', 'S-290'],
      description:
        'Build and lead our third crew, based in Prineville. You choose your squad bosses.',
    },
    {
      kind: 'job',
      title: 'Pile burning crew',
      location: LOCATIONS.sisters,
      days: [-60, -46],
      status: 'closed',
      positionsNeeded: 10,
      pay: payHourly(25),
      requiredCerts: ['FFT2'],
      description: 'Burning hand piles along the highway corridor.',
    },
  ],
  cascade: [
    {
      kind: 'job',
      title: 'Fallers for hazard tree removal',
      location: LOCATIONS.oakridge,
      days: [4, 17],
      urgent: true,
      positions: [
        { code: 'FAL1', count: 1, pay: payHourly(58) },
        { code: 'FAL2', count: 3, pay: payHourly(46) },
      ],
      requiredCerts: ['RED-CARD'],
      applicantCount: 2,
      description:
        'Fire-weakened Douglas-fir along 11 miles of forest road. Bring your own saw; fuel and chains are supplied.',
    },
    {
      kind: 'job',
      title: 'Fuels reduction crew',
      location: LOCATIONS.eugene,
      days: [12, 72],
      positionsNeeded: 10,
      pay: payHourly(24.5),
      applicantCount: 3,
      description:
        'Cutting, piling and chipping in the south hills, Monday to Thursday. No fire experience is needed, and it is a good way onto our summer engines.',
    },
    {
      kind: 'job',
      title: 'Engine operator, Type 3',
      location: LOCATIONS.roseburg,
      days: [28, 150],
      positionsNeeded: 2,
      pay: payHourly(36),
      requiredCerts: ['ENOP', 'CDL', 'DOT-MEDICAL'],
      description: 'Drive and pump a new Type 3 on a season-long contract. Housing is available.',
    },
    {
      kind: 'job',
      title: 'Line EMT',
      location: LOCATIONS.yreka,
      region: 'ONCC',
      days: [18, 31],
      positions: [{ code: 'EMTF', count: 2 }],
      pay: payDaily(620),
      requiredCerts: ['NREMT', 'RED-CARD'],
      description: 'Hike with the crews and provide care on the line. We supply the kit and a 4x4.',
    },
    {
      kind: 'job',
      title: 'Camp radio operator and timekeeper',
      location: LOCATIONS.johnDay,
      days: [24, 38],
      positions: [
        { code: 'RADO', count: 1 },
        { code: 'PTRC', count: 1 },
      ],
      pay: payHourly(26),
      requiredCerts: ['ICS-100'],
      description:
        'Support roles at base camp, with no pack test. Tent space and meals are provided.',
    },
    {
      kind: 'event',
      title: 'Women in wildfire field day',
      location: LOCATIONS.eugene,
      days: [19, 19],
      hours: [9, 15],
      positionsNeeded: 40,
      description: 'Dig line, run a pump and ask working firefighters anything. Gear is provided.',
    },
  ],
  highDesert: [
    {
      kind: 'training',
      title: 'S-212 chainsaw course',
      location: LOCATIONS.redmond,
      days: [5, 8],
      positionsNeeded: 12,
      requiredCerts: ['S-130'],
      applicantCount: 4,
      description:
        'Two classroom days and two in the woods: maintenance, limbing, bucking and basic falling. Saws and chaps are provided.',
    },
    {
      kind: 'training',
      title: 'Basic fire school: S-130, S-190 and L-180',
      location: LOCATIONS.redmond,
      days: [10, 14],
      positionsNeeded: 30,
      applicantCount: 6,
      description:
        'The courses that you need for a first red card, ending with a field day. No experience is needed.',
    },
    {
      kind: 'training',
      title: 'Escuela básica de incendios, en español',
      location: LOCATIONS.madras,
      days: [16, 20],
      positionsNeeded: 24,
      description:
        'S-130, S-190 y L-180 en español, con un día de práctica en el campo. No se necesita experiencia.',
    },
    {
      kind: 'training',
      title: 'RT-130 annual refresher',
      location: LOCATIONS.bend,
      days: [3, 3],
      positionsNeeded: 40,
      requiredCerts: ['S-130'],
      description:
        'Lessons from last season and a fire shelter practice. You leave with your certificate.',
    },
    {
      kind: 'event',
      title: 'Arduous pack test',
      location: LOCATIONS.redmond,
      days: [7, 7],
      hours: [7, 9],
      positionsNeeded: 50,
      description:
        'Three miles with 45 pounds in 45 minutes, on a flat track. Weight vests are provided.',
    },
    {
      kind: 'training',
      title: 'S-290 intermediate fire behavior',
      location: LOCATIONS.redmond,
      days: [26, 29],
      positionsNeeded: 20,
      requiredCerts: ['S-190'],
      applicantCount: 1,
      hasSquadBossApplied: true,
      description:
        'Weather, fuels and terrain for firefighters who are working toward single resource boss.',
    },
    {
      kind: 'training',
      title: 'S-230 crew boss course',
      location: LOCATIONS.redmond,
      days: [33, 35],
      positionsNeeded: 16,
      requiredCerts: ['FFT1', 'S-290'],
      description:
        'Leading a crew from mobilization to release, with sand table exercises each day.',
    },
    {
      kind: 'training',
      title: 'S-211 portable pumps',
      location: LOCATIONS.prineville,
      days: [22, 23],
      positionsNeeded: 18,
      description: 'Set up, troubleshoot and maintain pumps and hose lays at the reservoir.',
    },
  ],
  agency: [
    {
      kind: 'job',
      title: 'Seasonal engine crewmember',
      location: LOCATIONS.mountainHome,
      days: [40, 160],
      positionsNeeded: 6,
      pay: payHourly(23.75),
      requiredCerts: ['FFT2', 'WCT-ARDUOUS'],
      applicantCount: 2,
      description:
        'Initial attack on rangeland fires, five days a week, with overtime and station housing.',
    },
    {
      kind: 'job',
      title: 'Initial attack dispatcher',
      location: LOCATIONS.boise,
      days: [30, 150],
      positions: [{ code: 'IADP', count: 2 }],
      pay: payHourly(28),
      description: 'Dispatch engines, dozers and aircraft for three counties on rotating shifts.',
    },
    {
      kind: 'job',
      title: 'Helicopter crewmember',
      location: LOCATIONS.boise,
      days: [45, 140],
      positions: [{ code: 'HECM', count: 3 }],
      pay: payHourly(30),
      requiredCerts: ['S-270', 'WCT-ARDUOUS'],
      description: 'Helitack on a Type 3 helicopter: initial attack, cargo and helispot work.',
    },
    {
      kind: 'training',
      title: 'S-215 wildland/urban interface',
      location: LOCATIONS.boise,
      days: [17, 19],
      positionsNeeded: 25,
      requiredCerts: ['FFT1'],
      description:
        'Structure triage and protection tactics, with a field exercise in the foothills.',
    },
    {
      kind: 'event',
      title: 'Preseason cooperators meeting',
      location: LOCATIONS.mountainHome,
      days: [14, 14],
      hours: [18, 20],
      positionsNeeded: 80,
      description:
        'The season outlook, radio plan and contract changes for contractors and ranchers.',
    },
  ],
};

export const APPLICATION_NOTES = [
  'I can start right away and have my own transport.',
  'Worked two seasons on a Type 2 crew. References on request.',
  '',
  'I passed my pack test last month and want more saw time this year.',
  'Hablo español e inglés. Disponible toda la temporada.',
];
