import { useTranslation } from 'react-i18next';
import { getVisibleData, QueryList, Screen } from '../../components';
import { SCREENS } from '../../constants/screens';
import { useGearItem } from '../../queries/gearQueries';
import { buildSection } from '../../utils/buildSection';
import { GearEventRow } from './components/GearEventRow';
import { GearItemActions } from './components/GearItemActions';
import { GearSummary } from './components/GearSummary';

const renderEventRow = (event) => <GearEventRow event={event} />;
const getEventKey = ({ id }) => String(id);

export function GearItemScreen({ navigation, route }) {
  const { gearItemId } = route.params;
  const { t } = useTranslation('gear');
  const query = useGearItem(gearItemId);
  const item = getVisibleData(query);

  const editAction = item && {
    icon: 'create-outline',
    label: t('actions.edit'),
    onPress: () =>
      navigation.navigate(SCREENS.GEAR_EDIT, { companyId: item.companyId, gearItemId }),
  };
  const historySection = { icon: 'time-outline', title: t('item.history') };

  return (
    <Screen
      title={t('item.title')}
      query={query}
      actions={[editAction]}
      footer={item ? <GearItemActions item={item} /> : null}
    >
      <QueryList
        query={query}
        header={item ? <GearSummary item={item} /> : null}
        items={buildSection('history', historySection, item?.history ?? [])}
        renderItem={renderEventRow}
        keyExtractor={getEventKey}
      />
    </Screen>
  );
}
