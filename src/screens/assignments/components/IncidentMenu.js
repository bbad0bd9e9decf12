import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ActionSheet } from '../../../components';
import { SCREENS } from '../../../constants/screens';
import { isAwaitingCheckIn } from '../stages';

/** `crewActions` is the result of useCrewActions, which must outlive this sheet. */
export function IncidentMenu({ incident, crewActions, onClose }) {
  const { t } = useTranslation('assignments');
  const navigation = useNavigation();
  const { id: opportunityId, title, crew, assignedCount } = incident;
  const awaitedMembers = crew.filter(isAwaitingCheckIn);

  const actions = [
    awaitedMembers.length > 0 && {
      icon: 'checkmark-done',
      label: t('incident.checkInAll'),
      onPress: () => crewActions.setCheckedIn(awaitedMembers, true),
    },
    {
      icon: 'flash-outline',
      label: t('incident.offers'),
      onPress: () => navigation.navigate(SCREENS.URGENT_FILL, { opportunityId }),
    },
    {
      icon: 'briefcase-outline',
      label: t('incident.viewJob'),
      onPress: () => navigation.navigate(SCREENS.OPPORTUNITY_DETAIL, { opportunityId }),
    },
    assignedCount > 0 && {
      icon: 'exit-outline',
      label: t('release.crew'),
      isDestructive: true,
      onPress: () => crewActions.releaseCrew(assignedCount),
    },
  ];
  return <ActionSheet title={title} actions={actions} onClose={onClose} />;
}
