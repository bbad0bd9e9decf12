import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Card,
  Chip,
  ChipRow,
  Column,
  EmptyState,
  Notice,
  ProgressBar,
  QueryList,
  QueryView,
  Screen,
  Text,
} from '../../components';
import { useFormat } from '../../hooks/useFormat';
import { useApplicants } from '../../queries/applicationQueries';
import { useOpportunity } from '../../queries/opportunityQueries';
import { joinDetails } from '../../utils/text';
import { ApplicantCard } from './components/ApplicantCard';
import { useOpportunityText } from './hooks/useOpportunityText';

const STATUSES = ['pending', 'accepted', 'declined', 'withdrawn'];

function OpeningsSummary({ opportunity }) {
  const { formatSchedule } = useFormat();
  const progressText = useOpportunityText().describeProgress(opportunity);
  const { title, positionsNeeded, openingCount } = opportunity;
  return (
    <Card>
      <Column gap="none">
        <Text variant="cardTitle">{title}</Text>
        <Text variant="secondary">{joinDetails(formatSchedule(opportunity), progressText)}</Text>
      </Column>
      <ProgressBar
        label={progressText}
        total={positionsNeeded}
        segments={[{ value: positionsNeeded - openingCount, color: 'success' }]}
      />
    </Card>
  );
}

export function ApplicantsScreen({ route }) {
  const { opportunityId } = route.params;
  const { t } = useTranslation('opportunities');
  const [status, setStatus] = useState('pending');
  const opportunityQuery = useOpportunity(opportunityId);
  const query = useApplicants(opportunityId, status);

  function renderHeader(opportunity) {
    const statuses = STATUSES.filter((option) => !opportunity.urgent || option !== 'accepted');
    return (
      <>
        <OpeningsSummary opportunity={opportunity} />
        {opportunity.urgent ? <Notice icon="flash" message={t('applicants.urgentNotice')} /> : null}
        <ChipRow>
          {statuses.map((option) => (
            <Chip
              key={option}
              role="radio"
              label={t(`applicants.statuses.${option}`)}
              isSelected={option === status}
              onPress={() => setStatus(option)}
            />
          ))}
        </ChipRow>
      </>
    );
  }

  return (
    <Screen title={t('applicants.title')} query={query}>
      <QueryView query={opportunityQuery} skeleton="cards">
        {(opportunity) => (
          <QueryList
            query={query}
            layout="cards"
            header={renderHeader(opportunity)}
            renderItem={(applicant) => (
              <ApplicantCard applicant={applicant} opportunity={opportunity} />
            )}
            empty={
              <EmptyState
                isCompact
                icon="people"
                title={t(`applicants.emptyTitle.${status}`)}
                message={t(`applicants.emptyMessage.${status}`)}
              />
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}
