import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getVisibleData, QueryView, Screen, ScrollBody, Skeleton } from '../../components';
import { SCREENS } from '../../constants/screens';
import { useAccount } from '../../queries/accountQueries';
import { useOpportunity } from '../../queries/opportunityQueries';
import { AdminActions } from './components/AdminActions';
import { AdminMenu } from './components/AdminMenu';
import { OpportunityBody } from './components/OpportunityBody';
import { OpportunityDescription } from './components/OpportunityDescription';
import { OpportunityFacts } from './components/OpportunityFacts';
import { OpportunityHero } from './components/OpportunityHero';
import { hasWorkerActions, WorkerActions } from './components/WorkerActions';

export function OpportunityDetailScreen({ navigation, route }) {
  const { opportunityId } = route.params;
  const { t } = useTranslation('opportunities');
  const { isWorker } = useAccount();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const query = useOpportunity(opportunityId);
  const detail = query.isPlaceholderData ? undefined : getVisibleData(query);
  const isAdmin = Boolean(detail?.isAdmin);

  function renderFooter() {
    if (isAdmin) return <AdminActions opportunity={detail} />;
    return detail && isWorker && hasWorkerActions(detail) ? (
      <WorkerActions opportunity={detail} />
    ) : null;
  }

  const actions = [
    isAdmin &&
      detail.status !== 'closed' && {
        icon: 'create-outline',
        label: t('actions.edit'),
        onPress: () =>
          navigation.navigate(SCREENS.OPPORTUNITY_EDIT, {
            companyId: detail.companyId,
            opportunityId,
          }),
      },
    isAdmin && {
      icon: 'ellipsis-horizontal',
      label: t('actions.more'),
      onPress: () => setIsMenuOpen(true),
    },
  ];

  return (
    <Screen
      hasHero
      title={t('detail.title')}
      actions={actions}
      query={query}
      footer={renderFooter()}
    >
      <QueryView query={query}>
        {(opportunity) => (
          <ScrollBody query={query} hero={<OpportunityHero opportunity={opportunity} />}>
            {detail ? (
              <OpportunityBody opportunity={detail} />
            ) : (
              <>
                <OpportunityFacts opportunity={opportunity} />
                <OpportunityDescription description={opportunity.description} />
                <Skeleton shape="detail" />
              </>
            )}
          </ScrollBody>
        )}
      </QueryView>
      {isAdmin ? (
        <AdminMenu opportunity={detail} isOpen={isMenuOpen} onClose={() => setIsMenuOpen(false)} />
      ) : null}
    </Screen>
  );
}
