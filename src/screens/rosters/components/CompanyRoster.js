import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Screen, SegmentedControl } from '../../../components';
import { SCREENS } from '../../../constants/screens';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { useRoster } from '../../../queries/rosterQueries';
import { ActiveIncidents } from '../../assignments/components/ActiveIncidents';
import { CrewList } from '../../callouts/components/CrewList';
import { useCalloutSetup } from '../../callouts/hooks/useCalloutSetup';
import { GearList } from '../../gear/components/GearList';
import { CompanyChecklist } from '../../readiness/components/CompanyChecklist';
import { ReadinessCounts } from '../../readiness/components/ReadinessCounts';
import { CompanySwitch } from './CompanySwitch';
import { MemberList } from './MemberList';
import { DEFAULT_FILTERS, RosterFilters } from './RosterFilters';
import { RosterSearch } from './RosterSearch';

const SEGMENTS = ['members', 'crews', 'gear'];

export function CompanyRoster({ company }) {
  const { t } = useTranslation('rosters');
  const navigation = useNavigation();
  const companyId = company.id;
  const [segment, setSegment] = useState('members');
  const [filters, setFilters] = useState(DEFAULT_FILTERS);
  // Null while the search field is closed.
  const [searchText, setSearchText] = useState(null);
  const search = useDebouncedValue(searchText?.trim() || undefined);
  const query = useRoster(companyId, { ...filters, search });
  const isSearching = searchText !== null;
  const isFiltered =
    Boolean(search || filters.certification) || filters.status !== DEFAULT_FILTERS.status;
  // Loaded here so that New callout opens without waiting for the network.
  useCalloutSetup(companyId);

  function clearFilters() {
    setFilters(DEFAULT_FILTERS);
    setSearchText(null);
  }

  const overview = (
    <>
      <ReadinessCounts companyId={companyId} />
      <ActiveIncidents companyId={companyId} />
      <CompanyChecklist companyId={companyId} />
      <SegmentedControl
        label={t('company.title')}
        options={SEGMENTS.map((value) => ({ value, label: t(`company.${value}`) }))}
        value={segment}
        onChange={setSegment}
      />
    </>
  );
  const memberHeader = (
    <>
      {isSearching ? <RosterSearch value={searchText} onChange={setSearchText} /> : overview}
      <RosterFilters filters={filters} onChange={setFilters} />
    </>
  );
  const searchAction = {
    icon: 'search',
    label: t('company.search'),
    onPress: () => setSearchText(''),
  };
  const inviteAction = {
    icon: 'person-add-outline',
    label: t('company.invite'),
    onPress: () => navigation.navigate(SCREENS.INVITE, { companyId }),
  };

  return (
    <Screen
      isTab
      title={t('company.title')}
      eyebrow={<CompanySwitch company={company} />}
      actions={[segment === 'members' && !isSearching && searchAction, inviteAction]}
      query={query}
      footer={
        isSearching ? null : (
          <Button
            icon="flash"
            label={t('company.newCallout')}
            onPress={() => navigation.navigate(SCREENS.NEW_CALLOUT, { companyId })}
          />
        )
      }
    >
      {segment === 'members' ? (
        <MemberList
          companyId={companyId}
          query={query}
          header={memberHeader}
          isFiltered={isFiltered}
          onShowRequests={() => setFilters({ status: 'requested' })}
          onClearFilters={clearFilters}
        />
      ) : null}
      {segment === 'crews' ? <CrewList companyId={companyId} header={overview} /> : null}
      {segment === 'gear' ? <GearList companyId={companyId} header={overview} /> : null}
    </Screen>
  );
}
