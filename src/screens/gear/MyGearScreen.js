import { useTranslation } from 'react-i18next';
import {
  EmptyState,
  getVisibleData,
  ListRow,
  Notice,
  QueryList,
  Screen,
  Text,
} from '../../components';
import { useHeldGear } from '../../queries/gearQueries';
import { buildSection } from '../../utils/buildSection';
import { GearStatusBadge } from './components/GearStatusBadge';
import { GearTile } from './components/GearTile';
import { useGearText } from './hooks/useGearText';

function HeldGearRow({ item }) {
  const { t } = useTranslation('gear');
  const { describeItem, describeDueDate } = useGearText();
  const isOverdue = item.status === 'overdue';
  return (
    <ListRow
      leading={<GearTile condition={item.condition} />}
      title={item.name}
      subtitle={describeItem(item)}
      badge={isOverdue ? <GearStatusBadge status="overdue" /> : null}
    >
      <Text variant="secondary" color={isOverdue ? 'danger' : 'secondary'}>
        {describeDueDate(item) ?? t('noDueDate')}
      </Text>
    </ListRow>
  );
}

function groupByCompany(items) {
  const companyNames = new Map(items.map(({ company }) => [company.id, company.name]));
  return [...companyNames].flatMap(([id, title]) =>
    buildSection(
      id,
      { icon: 'business-outline', title },
      items.filter(({ companyId }) => companyId === id),
    ),
  );
}

export function MyGearScreen() {
  const { t } = useTranslation('gear');
  const query = useHeldGear();
  const items = getVisibleData(query)?.items ?? [];
  const overdueCount = items.filter(({ status }) => status === 'overdue').length;

  return (
    <Screen title={t('mine.title')} query={query}>
      <QueryList
        query={query}
        items={groupByCompany(items)}
        renderItem={(item) => <HeldGearRow item={item} />}
        header={
          overdueCount > 0 ? (
            <Notice
              tone="danger"
              icon="time-outline"
              message={t('mine.overdue', { count: overdueCount })}
            />
          ) : null
        }
        empty={
          <EmptyState icon="cube" title={t('mine.emptyTitle')} message={t('mine.emptyMessage')} />
        }
      />
    </Screen>
  );
}
