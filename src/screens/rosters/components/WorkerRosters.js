import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { EmptyState, QueryList, Screen } from '../../../components';
import { SCREENS, TABS } from '../../../constants/screens';
import { useOpenTab } from '../../../hooks/useOpenTab';
import { useMemberships } from '../../../queries/membershipQueries';
import { AssignmentBanner } from '../../assignments/components/AssignmentBanner';
import { PendingOfferBanner } from '../../offers/components/PendingOfferBanner';
import { WorkerChecklist } from '../../readiness/components/WorkerChecklist';
import { AvailabilitySection } from './AvailabilitySection';
import { HeldGearRow } from './HeldGearRow';
import { InviteCard } from './InviteCard';
import { JoinRequestCard, MembershipCard } from './MembershipCard';

const CARD_BY_STATUS = { invited: InviteCard, requested: JoinRequestCard, active: MembershipCard };

function sortByStatus(memberships = []) {
  return Object.keys(CARD_BY_STATUS).flatMap((status) =>
    memberships.filter((membership) => membership.status === status),
  );
}

function renderMembership(membership) {
  const StatusCard = CARD_BY_STATUS[membership.status];
  // The key resets a recycled cell, whose form belongs to one membership.
  return <StatusCard key={membership.id} membership={membership} />;
}

export function WorkerRosters() {
  const { t } = useTranslation('rosters');
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const query = useMemberships();
  const enterCode = {
    label: t('worker.enterCode'),
    onPress: () => navigation.navigate(SCREENS.JOIN_ROSTER, {}),
  };
  const browseJobs = { label: t('worker.browseJobs'), onPress: () => openTab(TABS.OPPORTUNITIES) };
  const memberships = sortByStatus(query.data?.items);
  const hasMemberships = memberships.length > 0;
  const checklist = (
    <WorkerChecklist hasJoinRequest={memberships.some(({ status }) => status === 'requested')} />
  );

  return (
    <Screen
      isTab
      title={t('tabs.Rosters')}
      query={query}
      actions={[hasMemberships && { icon: 'keypad-outline', ...enterCode }]}
    >
      <QueryList
        query={query}
        layout="cards"
        items={memberships}
        renderItem={renderMembership}
        header={
          <>
            <PendingOfferBanner />
            <AssignmentBanner />
            {query.data && !hasMemberships ? checklist : null}
          </>
        }
        empty={
          <EmptyState
            isCompact
            icon="people"
            title={t('worker.emptyTitle')}
            message={t('worker.emptyMessage')}
            actions={[browseJobs, enterCode]}
          />
        }
        footer={
          query.data ? (
            <>
              {hasMemberships ? checklist : null}
              <AvailabilitySection />
              <HeldGearRow />
            </>
          ) : null
        }
      />
    </Screen>
  );
}
