import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ActionSheet } from '../../../components';
import { SCREENS } from '../../../constants/screens';
import { useLinks } from '../../../hooks/useLinks';
import { joinDetails } from '../../../utils/text';
import { isActive, isAwaitingCheckIn } from '../stages';

/** `crewActions` is the result of useCrewActions, which must outlive this sheet. */
export function CrewMemberSheet({ member, crewActions, onClose }) {
  const { t } = useTranslation('assignments');
  const navigation = useNavigation();
  const { callPhone } = useLinks();
  const { user, stage, phone, emergencyContact } = member;
  const name = user.displayName || t('unnamed');

  const actions = [
    isAwaitingCheckIn(member) && {
      icon: 'checkmark-done',
      label: t('incident.checkIn'),
      onPress: () => crewActions.setCheckedIn([member], true),
    },
    phone && {
      icon: 'call-outline',
      label: t('incident.call'),
      description: phone,
      onPress: () => callPhone(phone),
    },
    emergencyContact && {
      icon: 'medkit-outline',
      label: t('incident.emergencyContact'),
      description: `${joinDetails(emergencyContact.name, emergencyContact.relationship)}\n${emergencyContact.phone}`,
      onPress: () => callPhone(emergencyContact.phone),
    },
    {
      icon: 'person-outline',
      label: t('incident.viewProfile'),
      onPress: () => navigation.navigate(SCREENS.PROFILE, { userId: user.id }),
    },
    stage === 'checked_in' && {
      icon: 'arrow-undo-outline',
      label: t('incident.undoCheckIn'),
      onPress: () => crewActions.setCheckedIn([member], false),
    },
    isActive(member) && {
      icon: 'exit-outline',
      label: t('release.member'),
      isDestructive: true,
      onPress: () => crewActions.releaseMember(member, name),
    },
  ];
  return <ActionSheet title={name} actions={actions} onClose={onClose} />;
}
