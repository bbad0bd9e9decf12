import { Icon } from './Icon';
import { ListRow } from './ListRow';

/** A ListRow that is a checkbox, or one radio button of a group with `role="radio"`. */
export function SelectableRow({ isSelected, isDisabled, role = 'checkbox', ...props }) {
  const icon = isSelected ? 'checkmark-circle' : 'ellipse-outline';
  return (
    <ListRow
      accessible
      role={role}
      aria-checked={Boolean(isSelected)}
      aria-disabled={isDisabled}
      disabled={isDisabled}
      trailing={
        isDisabled ? (
          <Icon name="lock-closed-outline" color="muted" />
        ) : (
          <Icon name={icon} size={26} color={isSelected ? 'primary' : 'muted'} />
        )
      }
      {...props}
    />
  );
}
