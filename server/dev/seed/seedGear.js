import { subDays } from 'date-fns';
import { getSeedDate } from './seedDates.js';

const INVENTORY_AGE_DAYS = 200;

/** `dueDay` counts from today. `returnedBy` is the previous holder of an item in stock. */
const ITEMS = [
  { name: 'BK radio', serial: 'KNG-20417', holder: 'Carla Jennings', dueDay: 11 },
  { name: 'BK radio', serial: 'KNG-20418', holder: 'Marisol Reyes', dueDay: 60 },
  { name: 'BK radio', serial: 'KNG-20423', holder: 'Eli Ortega', dueDay: -12 },
  { name: 'BK radio', serial: 'KNG-20431', returnedBy: 'Ruben Castañeda' },
  { name: 'Belt weather kit', serial: null },
  { name: 'Chainsaw, Stihl MS 462', serial: '189 554 201', holder: 'Marisol Reyes', dueDay: -3 },
  { name: 'Chainsaw, Stihl MS 462', serial: '189 554 377', returnedBy: 'Anders Holm' },
  {
    name: 'Chainsaw, Stihl MS 461',
    serial: '177 902 118',
    condition: 'damaged',
    returnedBy: 'Tom Becker',
  },
  { name: 'Chainsaw, Stihl MS 440', serial: '160 031 940', condition: 'damaged', retired: true },
  { name: 'Chainsaw chaps, 36 in', serial: null, condition: 'worn', holder: 'Marisol Reyes' },
  { name: 'Drip torch', serial: 'DT-03' },
  { name: 'Drip torch', serial: 'DT-04', condition: 'damaged' },
  { name: 'Fire shelter', serial: 'FS-1101', holder: 'Ada Whitehorse', dueDay: 60 },
  { name: 'Fire shelter', serial: 'FS-1102', holder: 'Carmen Delgado', dueDay: 11 },
  { name: 'Fire shelter', serial: 'FS-1103', holder: 'Nate Sandoval', dueDay: 11 },
  { name: 'Fire shelter', serial: 'FS-1104', returnedBy: 'Keisha Monroe' },
  { name: 'Fire shelter', serial: 'FS-1105' },
  { name: 'Fire shelter', serial: 'FS-0871', condition: 'worn', retired: true },
  { name: 'GPS unit', serial: 'GM-66-0912', holder: 'Carla Jennings', dueDay: 11 },
  { name: 'Hard hat', serial: null, holder: 'Ada Whitehorse', dueDay: 60 },
  { name: 'Hard hat', serial: null },
  { name: 'Headlamp', serial: null, unreturned: true },
  { name: 'Line pack', serial: 'LP-21', condition: 'worn', holder: 'Tom Becker', dueDay: 60 },
  { name: 'Line pack', serial: 'LP-22', holder: 'Caleb Thornton', dueDay: -8 },
  { name: 'Line pack', serial: 'LP-27', returnedBy: 'Mei Lin Zhao' },
  { name: 'Mark-3 pump', serial: 'WP-55120', condition: 'worn' },
  { name: 'Medical kit, 10-person', serial: 'MK-2', holder: 'Ada Whitehorse', dueDay: 16 },
  { name: 'Pulaski', serial: null, condition: 'worn', returnedBy: 'Diego Arellano' },
  { name: 'Pulaski', serial: null },
  { name: 'Two-person tent', serial: 'T-09' },
];

/** Lists the item's history, oldest first, as `[type, daysAgo, columns]`. */
function listHistory({ holder, returnedBy, condition = 'good', retired, unreturned }, findUserId) {
  const previousHolderId = findUserId(returnedBy);
  return [
    ['added', INVENTORY_AGE_DAYS, { condition: returnedBy ? 'good' : condition }],
    returnedBy && ['issued', 80, { holderId: previousHolderId, condition: 'good' }],
    returnedBy && ['returned', 21, { holderId: previousHolderId, condition }],
    holder && ['issued', 37, { holderId: findUserId(holder), condition }],
    retired && ['retired', 70, { condition }],
    unreturned && ['issued', 90, { condition }],
    unreturned && ['unreturned', 30, { condition, adminId: null }],
  ].filter(Boolean);
}

export async function seedGear({ database, clock }, { companies, juniperMembers }) {
  const company = companies.juniperRidge;
  const findUserId = (name) => juniperMembers.find(({ displayName }) => displayName === name)?.id;

  const rows = await database('gearItems')
    .insert(
      ITEMS.map(({ holder, returnedBy, dueDay, condition = 'good', ...columns }) => ({
        ...columns,
        companyId: company.id,
        condition,
        assignedTo: findUserId(holder),
        dueBack: dueDay && getSeedDate(clock, dueDay),
        createdAt: subDays(clock.now(), INVENTORY_AGE_DAYS),
      })),
    )
    .returning('id');

  await database('gearEvents').insert(
    ITEMS.flatMap((item, index) =>
      listHistory(item, findUserId).map(([type, daysAgo, columns]) => ({
        gearItemId: rows[index].id,
        type,
        adminId: company.owner.id,
        createdAt: subDays(clock.now(), daysAgo),
        ...columns,
      })),
    ),
  );
}
