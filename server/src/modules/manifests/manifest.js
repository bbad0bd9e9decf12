import { listCrew } from '../assignments/crew.js';
import { getIncidentTitle } from '../assignments/incidentHeading.js';
import { sortByPosition } from '../assignments/sortByPosition.js';
import { isActive } from '../assignments/stages.js';
import { getAdministeredOpportunity } from '../opportunities/access.js';
import { serializeOpportunity } from '../opportunities/serializeOpportunity.js';

/** Lists the active crew, or everyone who served once nobody is active. */
async function listMemberRows(context, opportunity) {
  const crew = await listCrew(context, opportunity);
  const listedMembers = crew.some(isActive) ? crew.filter(isActive) : crew;
  return listedMembers.map(({ id, user, positionCode, phone, emergencyContact }) => ({
    id,
    isGuest: false,
    name: user.displayName,
    positionCode,
    phone,
    emergencyContact,
  }));
}

async function listGuestRows({ database }, opportunityId) {
  const guests = await database('manifestGuests')
    .where({ opportunityId })
    .orderBy('id')
    .select('id', 'name', 'positionCode', 'phone', 'emergencyContact');
  return guests.map((guest) => ({ ...guest, isGuest: true }));
}

export async function getManifest(context, adminId, opportunityId) {
  const opportunity = await getAdministeredOpportunity(context, opportunityId, adminId);
  const company = await context
    .database('companies')
    .where({ id: opportunity.companyId })
    .first('name');
  const rows = [
    ...(await listMemberRows(context, opportunity)),
    ...(await listGuestRows(context, opportunityId)),
  ];
  return {
    title: getIncidentTitle(opportunity),
    companyName: company.name,
    opportunity: serializeOpportunity(opportunity, { includeReportDetails: true }),
    rows: sortByPosition(rows, opportunity, ({ name }) => name),
  };
}
