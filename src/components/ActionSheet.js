import { IconTile } from './IconTile';
import { ListRow } from './ListRow';
import { RowGroup } from './RowGroup';
import { Sheet } from './Sheet';

/** @param {{ actions: ({ icon, label, description?, isDestructive?, onPress } | false)[] }} props */
export function ActionSheet({ title, actions, onClose }) {
  return (
    <Sheet title={title} onClose={onClose}>
      <RowGroup>
        {actions.filter(Boolean).map(({ icon, label, description, isDestructive, onPress }) => (
          <ListRow
            key={label}
            leading={<IconTile icon={icon} tone={isDestructive ? 'danger' : 'accent'} size={36} />}
            title={label}
            titleColor={isDestructive ? 'danger' : 'text'}
            subtitle={description}
            trailing={null}
            onPress={() => {
              onClose();
              onPress();
            }}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
