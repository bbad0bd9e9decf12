import { confirmDiscard } from '../../utils/confirmDiscard';
import { Sheet } from '../Sheet';

/** A Sheet that asks before it closes over the edited fields of a react-hook-form `form`. */
export function FormSheet({ form, onClose, ...sheetProps }) {
  const { isDirty } = form.formState;

  async function requestClose() {
    if (!isDirty || (await confirmDiscard())) onClose();
  }

  return <Sheet onClose={requestClose} {...sheetProps} />;
}
