import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Button,
  Card,
  ChipRow,
  Column,
  getVisibleData,
  Icon,
  IconTile,
  Row,
  Text,
} from '../../../components';
import { SCREENS } from '../../../constants/screens';
import { SPACING } from '../../../constants/tokens';
import { useActiveIncidents } from '../../../queries/incidentQueries';
import { joinDetails } from '../../../utils/text';
import { useScheduleProgress } from '../hooks/useScheduleProgress';

function IncidentCard({ incident, isFullWidth }) {
  const { t } = useTranslation('assignments');
  const navigation = useNavigation();
  const { phase, label } = useScheduleProgress(incident);
  const { id: opportunityId, status, assignedCount: count, positionsNeeded: needed } = incident;
  const isFilling = status === 'open' && (phase === 'upcoming' || count === 0);

  return (
    <Card
      isPadded={false}
      onPress={() =>
        navigation.navigate(isFilling ? SCREENS.URGENT_FILL : SCREENS.INCIDENT, { opportunityId })
      }
    >
      <Row gap="md" style={styles.content}>
        {isFilling ? (
          <IconTile icon="flash" tone="brand" size={32} />
        ) : (
          <IconTile icon="flame" size={32} />
        )}
        <Column gap="none" fill={isFullWidth} style={!isFullWidth && styles.scrollingText}>
          <Text variant="label" numberOfLines={1}>
            {incident.title}
          </Text>
          <Text variant="secondary">
            {isFilling
              ? t('active.filling', { count, needed })
              : joinDetails(label, t('active.people', { count }))}
          </Text>
        </Column>
        {isFullWidth ? <Icon name="chevron-forward" size={18} color="muted" /> : null}
      </Row>
    </Card>
  );
}

/** The callouts that are filling and the crews that are out, in one row; nothing without one. */
export function ActiveIncidents({ companyId }) {
  const { t } = useTranslation('assignments');
  const query = useActiveIncidents(companyId);
  const incidents = getVisibleData(query)?.items ?? [];
  if (incidents.length === 0) return null;
  if (incidents.length === 1) return <IncidentCard incident={incidents[0]} isFullWidth />;

  return (
    <ChipRow>
      {incidents.map((incident) => (
        <IncidentCard key={incident.id} incident={incident} />
      ))}
      {query.hasNextPage ? (
        <Button
          variant="link"
          label={t('active.showMore')}
          isLoading={query.isFetchingNextPage}
          onPress={() => query.fetchNextPage()}
        />
      ) : null}
    </ChipRow>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
  scrollingText: { maxWidth: 240 },
});
