import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Card, IconTile, ListRow } from '../../../components';
import { SCREENS } from '../../../constants/screens';
import { useHeldGear } from '../../../queries/gearQueries';

export function HeldGearRow() {
  const { t } = useTranslation('rosters');
  const navigation = useNavigation();
  const count = useHeldGear().data?.items.length;
  if (!count) return null;

  return (
    <Card isPadded={false}>
      <ListRow
        leading={<IconTile icon="hammer-outline" size={44} />}
        title={t('worker.myGear')}
        subtitle={t('worker.heldGear', { count })}
        onPress={() => navigation.navigate(SCREENS.MY_GEAR)}
      />
    </Card>
  );
}
