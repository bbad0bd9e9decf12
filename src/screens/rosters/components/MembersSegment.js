import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, QueryList } from '../../../components';
import { SCREENS } from '../../../constants/screens';
import { useLiveRoster } from '../../../queries/rosterQueries';
import { ActiveIncidents } from '../../assignments/components/ActiveIncidents';
import { AssignmentBanner } from '../../assignments/components/AssignmentBanner';
import { NewCalloutButton } from '../../callouts/components/NewCalloutButton';
import { PendingOfferBanner } from '../../offers/components/PendingOfferBanner';
import { CompanyChecklist } from '../../readiness/components/CompanyChecklist';
import { ReadinessCounts } from '../../readiness/components/ReadinessCounts';
import { useSegmentSearch } from '../hooks/useSegmentSearch';
import { MemberRow } from './MemberRow';
import { DEFAULT_FILTERS, RosterFilters } from './RosterFilters';
import { SegmentScreen } from './SegmentScreen';

const renderMember = (member) => <MemberRow member={member} />;

export function MembersSegment(segmentProps) {
  const { t } = useTranslation('rosters');
  const navigation = useNavigation();
  const companyId = segmentProps.company.id;
  const [filters, setFilters] = useState(DEFAULT_FILTERS);
  const search = useSegmentSearch();
  const query = useLiveRoster(companyId, { ...filters, search: search.term });
  const isFiltered =
    Boolean(search.term || filters.certification) || filters.status !== DEFAULT_FILTERS.status;
  const isRosterEmpty = !isFiltered && query.data?.items.length === 0;

  const openInvite = () => navigation.navigate(SCREENS.INVITE, { companyId });

  function clearFilters() {
    setFilters(DEFAULT_FILTERS);
    search.close();
  }

  const checklist = <CompanyChecklist companyId={companyId} />;
  // The banners concern the admin as a worker, who opens the app on this segment.
  const overview = (
    <>
      <PendingOfferBanner />
      <AssignmentBanner />
      {isRosterEmpty ? null : <ReadinessCounts companyId={companyId} />}
      <ActiveIncidents companyId={companyId} />
      {isRosterEmpty ? null : checklist}
    </>
  );
  const header = (
    <>
      {search.isOpen ? null : overview}
      <RosterFilters
        filters={filters}
        joinRequestCount={search.isOpen ? 0 : query.data?.joinRequestCount}
        onChange={setFilters}
      />
    </>
  );
  const emptyState = isFiltered ? (
    <EmptyState
      isCompact
      icon="search"
      title={t('company.noMatchesTitle')}
      message={t('company.noMatchesMessage')}
      actions={[{ label: t('company.clearFilters'), variant: 'secondary', onPress: clearFilters }]}
    />
  ) : (
    <EmptyState
      isCompact
      icon="people"
      title={t('company.emptyTitle')}
      message={t('company.emptyMessage')}
    />
  );

  return (
    <SegmentScreen
      {...segmentProps}
      query={query}
      search={{
        ...search,
        label: t('company.search'),
        placeholder: t('company.searchPlaceholder'),
      }}
      action={{ icon: 'person-add-outline', label: t('company.invite'), onPress: openInvite }}
      footer={
        isRosterEmpty ? (
          <Button icon="person-add" label={t('company.addPeople')} onPress={openInvite} />
        ) : (
          <NewCalloutButton companyId={companyId} />
        )
      }
    >
      <QueryList
        query={query}
        header={header}
        renderItem={renderMember}
        empty={emptyState}
        footer={isRosterEmpty ? checklist : null}
      />
    </SegmentScreen>
  );
}
