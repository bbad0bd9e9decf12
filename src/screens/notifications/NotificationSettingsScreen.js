import { useTranslation } from 'react-i18next';
import { Notice, Screen, ScrollBody } from '../../components';
import { AlertTypeSwitches } from './components/AlertTypeSwitches';
import { EnableAlertsNotice } from './components/EnableAlertsNotice';
import { TestAlertCard } from './components/TestAlertCard';
import { useAlertPermission } from './hooks/useAlertPermission';

export function NotificationSettingsScreen() {
  const { t } = useTranslation('notifications');
  const { permission } = useAlertPermission();

  return (
    <Screen title={t('settings.title')}>
      <ScrollBody>
        {permission?.isGranted ? <TestAlertCard /> : <EnableAlertsNotice />}
        <AlertTypeSwitches />
        <Notice title={t('settings.limitTitle')} message={t('settings.limitMessage')} />
      </ScrollBody>
    </Screen>
  );
}
