import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { ListRow, Text } from '../../../components';
import { SCREENS } from '../../../constants/screens';
import { joinDetails } from '../../../utils/text';
import { useGearText } from '../hooks/useGearText';
import { GearStatusBadge } from './GearStatusBadge';
import { GearTile } from './GearTile';

export const GearRow = memo(function GearRow({ item }) {
  const navigation = useNavigation();
  const { describeItem, describeDueDate } = useGearText();
  return (
    <ListRow
      leading={<GearTile condition={item.condition} />}
      title={item.name}
      subtitle={describeItem(item)}
      badge={<GearStatusBadge status={item.status} />}
      onPress={() => navigation.navigate(SCREENS.GEAR_ITEM, { gearItemId: item.id })}
    >
      {item.holder ? (
        <Text variant="secondary" color={item.status === 'overdue' ? 'danger' : 'secondary'}>
          {joinDetails(item.holder.displayName, describeDueDate(item))}
        </Text>
      ) : null}
    </ListRow>
  );
});
