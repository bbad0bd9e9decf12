import { i18n } from '../i18n';
import { confirmAction } from '../store/overlayStore';

/** Asks whether to discard a form's edits, and resolves to true when the user agrees. */
export function confirmDiscard() {
  return confirmAction({
    title: i18n.t('form.discardTitle'),
    message: i18n.t('form.discardMessage'),
    confirmLabel: i18n.t('form.discard'),
    cancelLabel: i18n.t('form.keepEditing'),
    isDestructive: true,
  });
}
