export function getIncidentTitle({ incidentName, title }) {
  return incidentName ?? title;
}

/** Selects the fields that name and locate the joined `opportunities` row in a list. */
export function selectIncidentHeading(database) {
  return [
    database.raw('coalesce(opportunities.incident_name, opportunities.title) as title'),
    'opportunities.locationLabel',
    'opportunities.timeZone',
    database.raw(
      'coalesce(opportunities.report_time_zone, opportunities.time_zone) as report_time_zone',
    ),
  ];
}
