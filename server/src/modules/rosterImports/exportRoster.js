import { stringify } from 'csv-stringify/sync';
import { groupBy, partition } from 'lodash-es';
import { catalog } from '../catalog/catalog.js';
import { requireCompanyAdmin } from '../companies/access.js';
import { buildFoldedName, queryRosterMembers } from '../memberships/rosterQuery.js';

const LABELS = {
  en: {
    headings: ['Name', 'Email', 'Phone', 'Status', 'Positions of interest'],
    formatExpiryHeading: (code) => `${code} expires`,
    otherHeading: 'Other certifications',
    noExpiry: 'No expiry',
    statuses: { active: 'Active', invited: 'Invited' },
  },
  es: {
    headings: ['Nombre', 'Correo', 'Teléfono', 'Estado', 'Puestos de interés'],
    formatExpiryHeading: (code) => `${code} vence`,
    otherHeading: 'Otras certificaciones',
    noExpiry: 'No vence',
    statuses: { active: 'Activo', invited: 'Invitado' },
  },
};

const CATALOG_CODES = catalog.certifications.map(({ code }) => code);

function isCatalogEntry({ matchKeys }) {
  return matchKeys.length > 0 && matchKeys.every((key) => CATALOG_CODES.includes(key));
}

/** `certifications` is sorted by expiry date, so that a renewal replaces an older copy. */
function buildRow(member, certifications, codes, labels) {
  const [catalogEntries, otherEntries] = partition(certifications, isCatalogEntry);
  const expiryByCode = new Map(
    catalogEntries.flatMap(({ matchKeys, expiresOn }) =>
      matchKeys.map((code) => [code, expiresOn ?? labels.noExpiry]),
    ),
  );
  return [
    member.name === member.email ? '' : member.name,
    member.email,
    member.phone,
    labels.statuses[member.status],
    member.positionsOfInterest.join(' '),
    ...codes.map((code) => expiryByCode.get(code)),
    otherEntries
      .map(({ name, expiresOn }) => `${name} (${expiresOn ?? labels.noExpiry})`)
      .join('; '),
  ];
}

/** Returns CSV text of the active members and the invited addresses, in the admin's language. */
export async function exportRoster(context, adminId, companyId) {
  await requireCompanyAdmin(context, companyId, adminId);

  const { database } = context;
  const { language } = await database('users').where({ id: adminId }).first('language');
  const labels = LABELS[language];
  const currentMembers = await queryRosterMembers(database, companyId)
    .whereIn('memberships.status', Object.keys(labels.statuses))
    .orderBy(buildFoldedName(database));
  const members = currentMembers.filter(({ email }) => email);
  const certifications = await database('certifications')
    .whereRaw('user_id = any(?)', [members.map(({ userId }) => userId)])
    .orderBy('expiresOn', 'asc', 'last')
    .select('userId', 'name', 'matchKeys', 'expiresOn');

  const heldCodes = new Set(certifications.flatMap(({ matchKeys }) => matchKeys));
  const codes = CATALOG_CODES.filter((code) => heldCodes.has(code));
  const certificationsByUserId = groupBy(certifications, 'userId');
  const rows = [
    [...labels.headings, ...codes.map(labels.formatExpiryHeading), labels.otherHeading],
    ...members.map((member) =>
      buildRow(member, certificationsByUserId[member.userId], codes, labels),
    ),
  ];
  // Without the byte order mark, Excel does not read the file as UTF-8.
  return stringify(rows, { bom: true, escape_formulas: true });
}
