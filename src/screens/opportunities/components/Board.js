import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column, QueryList, Screen, SearchField } from '../../../components';
import { SCREENS } from '../../../constants/screens';
import { SPACING } from '../../../constants/tokens';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { usePlatform } from '../../../hooks/usePlatform';
import { useAccount } from '../../../queries/accountQueries';
import { useOpportunityBoard } from '../../../queries/opportunityQueries';
import { AssignmentBanner } from '../../assignments/components/AssignmentBanner';
import { useOrigin } from '../../location/hooks/useOrigin';
import { PendingOfferBanner } from '../../offers/components/PendingOfferBanner';
import { DEFAULT_FILTERS, UNLIMITED_RADIUS_KM } from '../boardFilters';
import { BoardEmptyState } from './BoardEmptyState';
import { BoardFilters } from './BoardFilters';
import { BoardMap } from './BoardMap';
import { OpportunityCard } from './OpportunityCard';
import { OriginNotice } from './OriginNotice';

/** The Opportunities tab with every company's postings. An admin passes `eyebrow` and `scopeControl`. */
export function Board({ eyebrow, scopeControl }) {
  const { t } = useTranslation('opportunities');
  const navigation = useNavigation();
  const { MapView } = usePlatform();
  const { isWorker } = useAccount();
  const [filters, setFilters] = useState(DEFAULT_FILTERS);
  const [searchText, setSearchText] = useState('');
  const [isMapSelected, setIsMapSelected] = useState(false);

  const origin = useOrigin();
  const hasOrigin = origin.source !== 'none';
  const params = { ...filters, search: useDebouncedValue(searchText).trim() || undefined };
  const query = useOpportunityBoard(params, origin);
  // The loading, error and empty states belong to the list.
  const showsMap = isMapSelected && query.data?.items.length > 0;

  function clearFilters() {
    setFilters(DEFAULT_FILTERS);
    setSearchText('');
  }

  const actions = [
    isWorker && {
      icon: 'document-text-outline',
      label: t('mine.title'),
      onPress: () => navigation.navigate(SCREENS.MY_APPLICATIONS),
    },
    MapView && {
      icon: isMapSelected ? 'list' : 'map-outline',
      label: t(isMapSelected ? 'board.showList' : 'board.showMap'),
      onPress: () => setIsMapSelected(!isMapSelected),
    },
  ];

  return (
    <Screen isTab title={t('tabs.Opportunities')} eyebrow={eyebrow} actions={actions} query={query}>
      <Column style={[styles.controls, showsMap && styles.aboveMap]}>
        {scopeControl}
        <SearchField placeholder={t('board.search')} value={searchText} onChange={setSearchText} />
        <BoardFilters filters={filters} originSource={origin.source} onChange={setFilters} />
      </Column>
      {showsMap ? (
        <BoardMap query={query} />
      ) : (
        <QueryList
          // A new result starts at the top.
          key={JSON.stringify(params)}
          query={query}
          layout="cards"
          header={
            <>
              <PendingOfferBanner />
              <AssignmentBanner />
              {hasOrigin ? null : <OriginNotice />}
            </>
          }
          renderItem={(item) => <OpportunityCard opportunity={item} />}
          empty={
            <BoardEmptyState
              params={params}
              hasOrigin={hasOrigin}
              onClearFilters={clearFilters}
              onRemoveRadius={() => setFilters({ ...filters, radiusKm: UNLIMITED_RADIUS_KM })}
            />
          }
          keyboardDismissMode="on-drag"
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
  aboveMap: { paddingBottom: SPACING.md },
});
