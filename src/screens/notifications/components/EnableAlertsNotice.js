import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components';
import { useAlertPermission } from '../hooks/useAlertPermission';

export function EnableAlertsNotice() {
  const { t } = useTranslation('notifications');
  const { permission, enableAlerts } = useAlertPermission();
  if (!permission || permission.isGranted) return null;

  return (
    <Notice
      tone="warning"
      icon="notifications-off-outline"
      title={t('permission.title')}
      message={t(permission.canAskAgain ? 'permission.message' : 'permission.blockedMessage')}
      actions={[{ label: t('permission.enable'), onPress: enableAlerts }]}
    />
  );
}
