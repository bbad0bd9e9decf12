import { i18n } from '../../i18n';
import { revokeToken } from '../../services/authService';
import { confirmAction } from '../../store/overlayStore';
import { endSession } from '../../store/sessionStore';

export async function confirmSignOut() {
  const isConfirmed = await confirmAction({
    title: i18n.t('settings:me.signOutTitle'),
    message: i18n.t('settings:me.signOutMessage'),
    confirmLabel: i18n.t('settings:me.signOut'),
  });
  if (!isConfirmed) return;

  // Sign-out must also work offline. The phone then deletes the only copy of the token.
  revokeToken().catch(() => {});
  endSession();
}
