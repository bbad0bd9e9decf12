import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Chip,
  ChipRow,
  EmptyState,
  getVisibleData,
  QueryList,
  Row,
  SearchField,
} from '../../../components';
import { SCREENS } from '../../../constants/screens';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { useCompanyGear } from '../../../queries/gearQueries';
import { GearRow } from './GearRow';

const FILTERS = [undefined, 'issued', 'in_stock', 'overdue', 'damaged', 'retired'];

const renderGearRow = (item) => <GearRow item={item} />;

/** A company's gear with its search and filters, below `header`. */
export function GearList({ companyId, header }) {
  const { t } = useTranslation('gear');
  const navigation = useNavigation();
  const [filter, setFilter] = useState();
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText.trim());
  const query = useCompanyGear(companyId, { filter, search });
  const isFiltered = Boolean(filter || search);
  const hasItems = getVisibleData(query)?.items.length > 0;

  const addItem = () => navigation.navigate(SCREENS.GEAR_EDIT, { companyId });
  const issueItems = () => navigation.navigate(SCREENS.GEAR_ISSUE, { companyId });

  function clearFilters() {
    setFilter(undefined);
    setSearchText('');
  }

  const controls = (
    <>
      {header}
      {hasItems || isFiltered ? (
        <Row align="stretch">
          <Button
            variant="secondary"
            isCompact
            flex={1}
            icon="add"
            label={t('list.add')}
            onPress={addItem}
          />
          <Button
            variant="secondary"
            isCompact
            flex={1}
            icon="arrow-redo-outline"
            label={t('list.issue')}
            onPress={issueItems}
          />
        </Row>
      ) : null}
      <SearchField placeholder={t('list.search')} value={searchText} onChange={setSearchText} />
      <ChipRow>
        {FILTERS.map((value) => (
          <Chip
            key={value ?? 'all'}
            label={t(`list.filters.${value ?? 'all'}`)}
            isSelected={value === filter}
            onPress={() => setFilter(value)}
          />
        ))}
      </ChipRow>
    </>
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
      actions={[{ label: t('list.add'), icon: 'add', onPress: addItem }]}
    />
  );

  return (
    <QueryList query={query} header={controls} renderItem={renderGearRow} empty={emptyState} />
  );
}
