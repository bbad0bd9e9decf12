import { IconTile, ListRow, RowGroup } from '../../../components';
import { joinDetails } from '../../../utils/text';

/** The incident's location and order numbers; nothing when the screen already shows all of them. */
export function OfferIncident({ opportunity }) {
  const { title, incidentName, incidentNumber, requestNumber, location } = opportunity;
  if (!opportunity.reportLocation && !incidentNumber && !requestNumber) return null;

  return (
    <RowGroup>
      <ListRow
        leading={<IconTile icon="flame-outline" />}
        title={joinDetails(incidentName !== title && incidentName, location.label)}
        subtitle={joinDetails(incidentNumber, requestNumber)}
      />
    </RowGroup>
  );
}
