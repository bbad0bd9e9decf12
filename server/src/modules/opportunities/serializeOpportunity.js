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
