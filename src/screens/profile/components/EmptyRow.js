import { IconTile, ListRow } from '../../../components';

/** The only row of an empty section. With `onPress` it invites adding the first record. */
export function EmptyRow({ icon, onPress, ...rowProps }) {
  return (
    <ListRow
      leading={<IconTile icon={icon} tone={onPress ? 'accent' : 'neutral'} />}
      titleColor={onPress ? 'text' : 'secondary'}
      onPress={onPress}
      {...rowProps}
    />
  );
}
