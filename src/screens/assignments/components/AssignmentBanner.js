import { useNavigation } from '@react-navigation/native';
import { isAfter } from 'date-fns';
import { useTranslation } from 'react-i18next';
import { Card, IconTile, ListRow } from '../../../components';
import { SCREENS } from '../../../constants/screens';
import { useNow } from '../../../hooks/useNow';
import { useOwnAssignments } from '../../../queries/assignmentQueries';
import { joinDetails } from '../../../utils/text';
import { useScheduleProgress } from '../hooks/useScheduleProgress';

function AssignmentCard({ assignment }) {
  const { t } = useTranslation('assignments');
  const navigation = useNavigation();
  const { phase, label } = useScheduleProgress(assignment);
  return (
    <Card isPadded={false} isHighlighted>
      <ListRow
        leading={<IconTile icon="flame" tone="brand" size={44} />}
        title={t(phase === 'upcoming' ? 'banner.upcoming' : 'banner.running')}
        subtitle={joinDetails(assignment.title, label)}
        onPress={() => navigation.navigate(SCREENS.ASSIGNMENT, { offerId: assignment.id })}
      />
    </Card>
  );
}

/** A card for each upcoming or running assignment of the user; nothing without one. */
export function AssignmentBanner() {
  const now = useNow();
  const assignments = useOwnAssignments().data?.items ?? [];
  // A list that was cached in the field can outlast an assignment.
  return assignments
    .filter(({ endsAt }) => isAfter(endsAt, now))
    .map((assignment) => <AssignmentCard key={assignment.id} assignment={assignment} />);
}
