import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar, IconText, ListRow } from '../../../components';
import { SCREENS } from '../../../constants/screens';
import { useFormat } from '../../../hooks/useFormat';

const APPEARANCE_BY_TYPE = {
  expired: { icon: 'alert-circle-outline', color: 'danger' },
  missing: { icon: 'remove-circle-outline', color: 'danger' },
  expiring: { icon: 'time-outline', color: 'warning' },
  unmarked: { icon: 'calendar-outline', color: 'secondary' },
};

export const MemberIssuesRow = memo(function MemberIssuesRow({ member }) {
  const { t } = useTranslation('readiness');
  const { formatCertificationCode, formatDateRange } = useFormat();
  const navigation = useNavigation();

  return (
    <ListRow
      leading={<Avatar user={member.user} />}
      title={member.user.displayName}
      onPress={() => navigation.navigate(SCREENS.MEMBER, { membershipId: member.membershipId })}
    >
      {member.issues.map(({ type, certificationCode, expiresOn }) => (
        <IconText key={certificationCode ?? type} {...APPEARANCE_BY_TYPE[type]}>
          {t(`issues.${type}`, {
            name: formatCertificationCode(certificationCode),
            date: expiresOn && formatDateRange(expiresOn, expiresOn),
          })}
        </IconText>
      ))}
    </ListRow>
  );
});
