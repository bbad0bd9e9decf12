import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Avatar,
  Badge,
  EmptyState,
  getVisibleData,
  IconText,
  ListRow,
  QueryList,
  Row,
  Screen,
  Text,
} from '../../components';
import { SCREENS } from '../../constants/screens';
import { useFormat } from '../../hooks/useFormat';
import { useAccount } from '../../queries/accountQueries';
import { useWorkHistory } from '../../queries/assignmentQueries';
import { buildSection } from '../../utils/buildSection';
import { splitTimestamp } from '../../utils/dates';
import { joinDetails } from '../../utils/text';
import { countAssignmentDays } from './assignmentDays';
import { Statistic } from './components/Statistic';

const HistoryRow = memo(function HistoryRow({ assignment, isOwn }) {
  const { t } = useTranslation('assignments');
  const { formatDate } = useFormat();
  const navigation = useNavigation();
  const { id, opportunityId, title, company, positionCode, startsAt, endsAt, timeZone } =
    assignment;
  // The section header names the year.
  const dates = [startsAt, endsAt].map((timestamp) =>
    formatDate(splitTimestamp(timestamp, timeZone).date, 'short'),
  );

  const openDetails = () =>
    isOwn
      ? navigation.navigate(SCREENS.ASSIGNMENT, { offerId: id })
      : navigation.navigate(SCREENS.INCIDENT, { opportunityId });

  return (
    <ListRow
      leading={<Avatar company={company} />}
      title={title}
      subtitle={joinDetails(positionCode, company.name)}
      badge={<Badge label={t('time.days', { count: countAssignmentDays(assignment) })} />}
      onPress={openDetails}
    >
      <Text variant="secondary">{[...new Set(dates)].join(' – ')}</Text>
    </ListRow>
  );
});

function getYear({ endsAt, timeZone }) {
  return splitTimestamp(endsAt, timeZone).date.slice(0, 4);
}

function groupByYear(assignments) {
  return [...new Set(assignments.map(getYear))].flatMap((year) =>
    buildSection(
      year,
      { icon: 'calendar-outline', title: year },
      assignments.filter((assignment) => getYear(assignment) === year),
    ),
  );
}

/** `isPartial` marks totals that leave out pages which are not loaded yet. */
function HistoryTotals({ assignments, isPartial }) {
  const { t } = useTranslation('assignments');
  const dayCount = assignments.reduce(
    (total, assignment) => total + countAssignmentDays(assignment),
    0,
  );
  const suffix = isPartial ? '+' : '';
  return (
    <Row gap="md" align="stretch">
      <Statistic
        value={`${assignments.length}${suffix}`}
        label={t('history.assignments', { count: assignments.length })}
      />
      <Statistic value={`${dayCount}${suffix}`} label={t('history.days', { count: dayCount })} />
    </Row>
  );
}

export function WorkHistoryScreen({ route }) {
  const { userId } = route.params;
  const { t } = useTranslation('assignments');
  const isOwn = useAccount().id === userId;
  const query = useWorkHistory(userId);
  const assignments = getVisibleData(query)?.items ?? [];
  const hasAssignments = assignments.length > 0;

  return (
    <Screen title={t('history.title')} query={query}>
      <QueryList
        query={query}
        items={groupByYear(assignments)}
        renderItem={(assignment) => <HistoryRow assignment={assignment} isOwn={isOwn} />}
        header={
          hasAssignments ? (
            <HistoryTotals assignments={assignments} isPartial={query.hasNextPage} />
          ) : null
        }
        footer={
          hasAssignments ? (
            <IconText icon="lock-closed-outline" color="muted">
              {t(isOwn ? 'history.ownNote' : 'history.memberNote')}
            </IconText>
          ) : null
        }
        empty={
          <EmptyState
            icon="flame"
            title={t('history.emptyTitle')}
            message={t(isOwn ? 'history.emptyOwnMessage' : 'history.emptyMemberMessage')}
          />
        }
      />
    </Screen>
  );
}
