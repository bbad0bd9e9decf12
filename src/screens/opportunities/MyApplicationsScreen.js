import { useTranslation } from 'react-i18next';
import { Avatar, EmptyState, ListRow, QueryList, Screen, Text } from '../../components';
import { SCREENS, TABS } from '../../constants/screens';
import { useFormat } from '../../hooks/useFormat';
import { useOpenTab } from '../../hooks/useOpenTab';
import { useOwnApplications } from '../../queries/applicationQueries';
import { joinDetails } from '../../utils/text';
import { ApplicationBadge } from './components/OpportunityBadges';
import { getDisplayStatus } from './opportunityState';

export function MyApplicationsScreen({ navigation }) {
  const { t } = useTranslation('opportunities');
  const { formatSchedule } = useFormat();
  const openTab = useOpenTab();
  const query = useOwnApplications();

  function renderApplication(application) {
    const { opportunity, company } = application;
    const status = getDisplayStatus(opportunity);
    return (
      <ListRow
        leading={<Avatar company={company} />}
        title={opportunity.title}
        subtitle={company.name}
        badge={<ApplicationBadge application={application} />}
        onPress={() =>
          navigation.push(SCREENS.OPPORTUNITY_DETAIL, { opportunityId: opportunity.id })
        }
      >
        <Text variant="secondary" color="muted">
          {joinDetails(formatSchedule(opportunity), status !== 'open' && t(`status.${status}`))}
        </Text>
      </ListRow>
    );
  }

  return (
    <Screen title={t('mine.title')} query={query}>
      <QueryList
        query={query}
        renderItem={renderApplication}
        empty={
          <EmptyState
            icon="paper-plane"
            title={t('mine.emptyTitle')}
            message={t('mine.emptyMessage')}
            actions={[{ label: t('mine.browse'), onPress: () => openTab(TABS.OPPORTUNITIES) }]}
          />
        }
      />
    </Screen>
  );
}
