const REPORT_DETAIL_FIELDS = [
  'incidentName',
  'incidentNumber',
  'requestNumber',
  'reportAt',
  'reportLocation',
  'reportTimeZone',
  'crewId',
  'backfill',
  'offerWindowMinutes',
];

/** The columns that serializeOpportunitySummary reads. */
export const SUMMARY_COLUMNS_SQL = `
  opportunities.id, opportunities.company_id, opportunities.kind, opportunities.title,
  opportunities.region, opportunities.lat, opportunities.lng, opportunities.location_label,
  opportunities.time_zone, opportunities.starts_at, opportunities.ends_at,
  opportunities.positions_needed, opportunities.positions, opportunities.required_certs,
  opportunities.pay, opportunities.urgent, opportunities.status`;

export function serializeOpportunitySummary(row) {
  return {
    id: row.id,
    companyId: row.companyId,
    kind: row.kind,
    title: row.title,
    region: row.region,
    location: { lat: row.lat, lng: row.lng, label: row.locationLabel },
    timeZone: row.timeZone,
    startsAt: row.startsAt,
    endsAt: row.endsAt,
    positionsNeeded: row.positionsNeeded,
    positions: row.positions,
    requiredCerts: row.requiredCerts,
    pay: row.pay,
    urgent: row.urgent,
    status: row.status,
  };
}

/** Converts an `opportunities` row. Pass `includeReportDetails` for admins and offered workers. */
export function serializeOpportunity(row, { includeReportDetails = false } = {}) {
  const reportDetailEntries = REPORT_DETAIL_FIELDS.map((field) => [
    field,
    includeReportDetails ? row[field] : null,
  ]);
  return {
    ...serializeOpportunitySummary(row),
    description: row.description,
    createdAt: row.createdAt,
    ...Object.fromEntries(reportDetailEntries),
  };
}
