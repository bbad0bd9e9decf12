import { useNavigation } from '@react-navigation/native';
import { IconTile, ListRow } from '../../../components';

/** A row of the Me tab. It opens `screen` with `params`, unless `onPress` is given. */
export function MenuRow({ icon, tone, screen, params, ...rowProps }) {
  const navigation = useNavigation();
  return (
    <ListRow
      leading={<IconTile icon={icon} tone={tone} size={36} />}
      onPress={() => navigation.navigate(screen, params)}
      {...rowProps}
    />
  );
}
