import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Chip, ChipRow, EmptyState, QueryList } from '../../../components';
import { SCREENS } from '../../../constants/screens';
import { useCompanyGear } from '../../../queries/gearQueries';
import { SegmentScreen } from '../../rosters/components/SegmentScreen';
import { useSegmentSearch } from '../../rosters/hooks/useSegmentSearch';
import { GearRow } from './GearRow';

const FILTERS = [undefined, 'issued', 'in_stock', 'overdue', 'damaged', 'retired'];

const renderGearRow = (item) => <GearRow item={item} />;

export function GearSegment(segmentProps) {
  const { t } = useTranslation('gear');
  const navigation = useNavigation();
  const companyId = segmentProps.company.id;
  const [filter, setFilter] = useState();
  const search = useSegmentSearch();
  const query = useCompanyGear(companyId, { filter, search: search.term });
  const isFiltered = Boolean(filter || search.term);
  const isEmpty = !isFiltered && query.data?.items.length === 0;

  const addAction = {
    icon: 'add',
    label: t('list.add'),
    onPress: () => navigation.navigate(SCREENS.GEAR_EDIT, { companyId }),
  };
  const issueAction = {
    icon: 'arrow-redo-outline',
    label: t('list.issue'),
    onPress: () => navigation.navigate(SCREENS.GEAR_ISSUE, { companyId }),
  };

  function clearFilters() {
    setFilter(undefined);
    search.close();
  }

  const filterChips = (
    <ChipRow>
      {FILTERS.map((value) => (
        <Chip
          key={value ?? 'all'}
          role="radio"
          label={t(`list.filters.${value ?? 'all'}`)}
          isSelected={value === filter}
          onPress={() => setFilter(value)}
        />
      ))}
    </ChipRow>
  );
  const emptyState = isFiltered ? (
    <EmptyState
      isCompact
      icon="search"
      title={t('list.noMatchesTitle')}
      message={t('list.noMatchesMessage')}
      actions={[{ label: t('list.showAll'), variant: 'secondary', onPress: clearFilters }]}
    />
  ) : (
    <EmptyState
      isCompact
      icon="cube"
      title={t('list.emptyTitle')}
      message={t('list.emptyMessage')}
    />
  );

  return (
    <SegmentScreen
      {...segmentProps}
      query={query}
      search={{ ...search, label: t('list.search'), placeholder: t('list.search') }}
      action={!isEmpty && addAction}
      footer={<Button {...(isEmpty ? addAction : issueAction)} />}
    >
      <QueryList query={query} header={filterChips} renderItem={renderGearRow} empty={emptyState} />
    </SegmentScreen>
  );
}
