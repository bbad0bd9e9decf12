import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { SCREENS } from '../../../constants/screens';
import { useAccount } from '../../../queries/accountQueries';
import { useWorkerChecklist } from '../../../queries/readinessQueries';
import { Checklist } from './Checklist';

/** What a worker still needs in order to get offers. It belongs above the availability calendar. */
export function WorkerChecklist() {
  const { t } = useTranslation('readiness');
  const { navigate } = useNavigation();
  const account = useAccount();
  const { data } = useWorkerChecklist();

  const actions = {
    position: { icon: 'ribbon-outline', onPress: () => navigate(SCREENS.CERTIFICATION_EDIT, {}) },
    redCard: {
      icon: 'card-outline',
      onPress: () => navigate(SCREENS.CERTIFICATION_EDIT, { code: 'RED-CARD' }),
    },
    roster: { icon: 'people-outline', onPress: () => navigate(SCREENS.JOIN_ROSTER, {}) },
    availability: { icon: 'calendar-outline' },
    alerts: {
      icon: 'notifications-outline',
      onPress: () => navigate(SCREENS.NOTIFICATION_SETTINGS),
    },
  };
  return (
    <Checklist
      ownerId={account.id}
      title={t('checklist.workerTitle')}
      steps={data?.steps}
      actions={actions}
    />
  );
}
