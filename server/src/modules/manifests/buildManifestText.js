const COLUMN_TITLES = ['No.', 'Name', 'Position', 'Phone', 'Emergency contact', 'Emergency phone'];

export function formatTimestamp(timestamp, timeZone) {
  return timestamp.toLocaleString('en-US', {
    timeZone,
    year: 'numeric',
    month: 'short',
    day: 'numeric',
    hour: '2-digit',
    minute: '2-digit',
    hourCycle: 'h23',
    timeZoneName: 'short',
  });
}

function formatLocation({ label, lat, lng }) {
  return `${label} (${lat.toFixed(4)}, ${lng.toFixed(4)})`;
}

function formatContactName({ name, relationship }) {
  return relationship ? `${name} (${relationship})` : name;
}

function buildOrderDetails({ title, companyName, opportunity, rows }) {
  const { timeZone, reportAt, reportLocation } = opportunity;
  const reportTimeZone = opportunity.reportTimeZone ?? timeZone;
  return [
    ['Company', companyName],
    ['Incident', title],
    ['Incident number', opportunity.incidentNumber],
    ['Request number', opportunity.requestNumber],
    ['Location', formatLocation(opportunity.location)],
    ['Report to', reportLocation && formatLocation(reportLocation)],
    ['Report time', reportAt && formatTimestamp(reportAt, reportTimeZone)],
    ['Starts', formatTimestamp(opportunity.startsAt, timeZone)],
    ['Ends', formatTimestamp(opportunity.endsAt, timeZone)],
    ['People', String(rows.length)],
  ].filter(([, value]) => value);
}

function buildPersonCells({ name, positionCode, phone, emergencyContact }, index) {
  return [
    String(index + 1),
    name,
    positionCode ?? '',
    phone ?? '',
    emergencyContact ? formatContactName(emergencyContact) : '',
    emergencyContact?.phone ?? '',
  ];
}

/** Converts a Manifest to the text that both file formats print. */
export function buildManifestText(manifest) {
  return {
    heading: 'Crew manifest',
    notice: 'Prepared by the company with Handline. This is not an official agency form.',
    orderDetails: buildOrderDetails(manifest),
    columnTitles: COLUMN_TITLES,
    people: manifest.rows.map(buildPersonCells),
  };
}
