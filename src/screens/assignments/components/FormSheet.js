import { useTranslation } from 'react-i18next';
import { Sheet } from '../../../components';
import { confirmAction } from '../../../store/overlayStore';

/** A Sheet that asks before it closes over the edited fields of `form`. */
export function FormSheet({ form, onClose, ...sheetProps }) {
  const { t } = useTranslation();
  const { isDirty } = form.formState;

  async function requestClose() {
    const shouldClose =
      !isDirty ||
      (await confirmAction({
        title: t('form.discardTitle'),
        message: t('form.discardMessage'),
        confirmLabel: t('form.discard'),
        cancelLabel: t('form.keepEditing'),
        isDestructive: true,
      }));
    if (shouldClose) onClose();
  }

  return <Sheet onClose={requestClose} {...sheetProps} />;
}
