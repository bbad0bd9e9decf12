import { i18n } from '../i18n';
import { translateError } from '../i18n/translateError';
import { showToast } from '../store/toastStore';

/** Shows a failed request as a toast, with Retry when `retry` can help. */
export function showErrorToast(error, retry) {
  const isConnectionError = ['offline', 'unreachable'].includes(error.code);
  showToast(translateError(error), {
    icon: isConnectionError ? 'cloud-offline-outline' : 'alert-circle',
    action:
      error.isTransient && retry ? { label: i18n.t('actions.retry'), onPress: retry } : undefined,
  });
}
