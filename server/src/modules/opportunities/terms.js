import { isEmpty, sumBy } from 'lodash-es';
import { createValidationError } from '../../http/ApiError.js';
import { getTimeZone } from './getTimeZone.js';

/** Throws a 400 when the complete `terms` break a rule that spans several fields. */
export async function validateTerms({ database }, terms) {
  const { companyId, startsAt, endsAt, reportAt, positions, positionsNeeded, crewId } = terms;
  const fields = {};

  if (endsAt < startsAt) fields.endsAt = 'must not be before startsAt';
  if (reportAt && reportAt > endsAt) fields.reportAt = 'must not be after endsAt';

  const positionTotal = sumBy(positions, 'count');
  if (positionTotal > 0 && positionTotal !== positionsNeeded) {
    fields.positions = `counts must sum to positionsNeeded (${positionsNeeded}), received ${positionTotal}`;
  }
  if (crewId && !(await database('crews').where({ id: crewId, companyId }).first('id'))) {
    fields.crewId = `must identify a crew of company ${companyId}`;
  }
  if (!isEmpty(fields)) throw createValidationError(fields);
}

/** Converts complete `terms` to `opportunities` columns. An undefined column takes its default. */
export function buildTermColumns(terms) {
  const { location, reportLocation } = terms;
  const timeZone = getTimeZone(location);
  return {
    kind: terms.kind,
    title: terms.title,
    description: terms.description,
    region: terms.region,
    lat: location.lat,
    lng: location.lng,
    locationLabel: location.label,
    timeZone,
    startsAt: terms.startsAt,
    endsAt: terms.endsAt,
    positionsNeeded: terms.positionsNeeded,
    positions: JSON.stringify(terms.positions ?? []),
    requiredCerts: [...new Set(terms.requiredCerts)],
    pay: terms.pay,
    urgent: terms.urgent,
    incidentName: terms.incidentName || null,
    incidentNumber: terms.incidentNumber || null,
    requestNumber: terms.requestNumber || null,
    reportAt: terms.reportAt,
    reportLocation,
    reportTimeZone: reportLocation ? getTimeZone(reportLocation) : timeZone,
    crewId: terms.crewId,
    backfill: terms.backfill,
    offerWindowMinutes: terms.offerWindowMinutes,
  };
}
