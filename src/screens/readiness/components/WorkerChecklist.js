import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { SCREENS } from '../../../constants/screens';
import { useAccount } from '../../../queries/accountQueries';
import { useWorkerChecklist } from '../../../queries/readinessQueries';
import { Checklist } from './Checklist';

/** What a worker still needs in order to get offers. It belongs above the availability calendar. */
export function WorkerChecklist({ hasJoinRequest }) {
  const { t } = useTranslation('readiness');
  const { navigate } = useNavigation();
  const account = useAccount();
  const { data } = useWorkerChecklist();

  // The roster step comes last while a company has yet to answer the worker's request.
  const getRank = ({ code }) => Number(Boolean(hasJoinRequest) && code === 'roster');
  const steps = [...(data?.steps ?? [])].sort((first, second) => getRank(first) - getRank(second));

  const actions = {
    position: { icon: 'ribbon-outline', onPress: () => navigate(SCREENS.CERTIFICATION_EDIT, {}) },
    redCard: {
      icon: 'card-outline',
      onPress: () => navigate(SCREENS.CERTIFICATION_EDIT, { code: 'RED-CARD' }),
    },
    roster: hasJoinRequest
      ? { icon: 'hourglass-outline', hint: t('checklist.roster.pendingHint') }
      : { icon: 'people-outline', onPress: () => navigate(SCREENS.JOIN_ROSTER, {}) },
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
      steps={steps}
      actions={actions}
    />
  );
}
