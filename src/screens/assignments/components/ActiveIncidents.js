import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, getVisibleData, IconTile, ListRow, RowGroup } from '../../../components';
import { SCREENS } from '../../../constants/screens';
import { useActiveIncidents } from '../../../queries/incidentQueries';
import { joinDetails } from '../../../utils/text';
import { useScheduleProgress } from '../hooks/useScheduleProgress';

const COLLAPSED_ROW_COUNT = 3;

function IncidentRow({ incident }) {
  const { t } = useTranslation('assignments');
  const navigation = useNavigation();
  const { phase, label } = useScheduleProgress(incident);
  const { id: opportunityId, status, assignedCount: count, positionsNeeded: needed } = incident;
  const isFilling = status === 'open' && (phase === 'upcoming' || count === 0);

  return (
    <ListRow
      leading={isFilling ? <IconTile icon="flash" tone="brand" /> : <IconTile icon="flame" />}
      title={incident.title}
      subtitle={
        isFilling
          ? t('active.filling', { count, needed })
          : joinDetails(label, t('active.people', { count }))
      }
      onPress={() =>
        navigation.navigate(isFilling ? SCREENS.URGENT_FILL : SCREENS.INCIDENT, { opportunityId })
      }
    />
  );
}

/** The callouts that are filling and the crews that are out; nothing without one. */
export function ActiveIncidents({ companyId }) {
  const { t } = useTranslation('assignments');
  const query = useActiveIncidents(companyId);
  const [isExpanded, setIsExpanded] = useState(false);
  const incidents = getVisibleData(query)?.items ?? [];
  if (incidents.length === 0) return null;

  const shownIncidents = isExpanded ? incidents : incidents.slice(0, COLLAPSED_ROW_COUNT);
  const hasMore = shownIncidents.length < incidents.length || query.hasNextPage;
  const showMore = () => (isExpanded ? query.fetchNextPage() : setIsExpanded(true));

  return (
    <RowGroup>
      {shownIncidents.map((incident) => (
        <IncidentRow key={incident.id} incident={incident} />
      ))}
      {hasMore ? <Button variant="link" label={t('active.showMore')} onPress={showMore} /> : null}
    </RowGroup>
  );
}
