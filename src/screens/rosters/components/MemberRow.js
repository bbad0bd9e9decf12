import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconText, ListRow } from '../../../components';
import { SCREENS } from '../../../constants/screens';
import { useApproveJoinRequest } from '../../../queries/rosterQueries';
import { describePositions } from '../memberPositions';
import { MemberAvatar } from './MemberAvatar';
import { MemberBadge } from './MemberBadge';

function describeMember({ user, name, email, positions }, t) {
  if (user) return describePositions(positions, t);
  return name === email ? t('member.invitedByEmail') : email;
}

function ApproveButton({ membershipId, name }) {
  const { t } = useTranslation('rosters');
  const approval = useApproveJoinRequest({ successMessage: t('member.approved', { name }) });
  return (
    <Button
      isCompact
      label={t('member.approve')}
      aria-label={t('member.approveName', { name })}
      isLoading={approval.isPending}
      onPress={() => approval.mutate(membershipId)}
    />
  );
}

export const MemberRow = memo(function MemberRow({ member }) {
  const { t } = useTranslation('rosters');
  const navigation = useNavigation();
  const name = member.name || t('member.unnamed');
  const isRequest = member.status === 'requested';

  return (
    <ListRow
      leading={<MemberAvatar member={member} />}
      title={name}
      subtitle={describeMember(member, t)}
      badge={isRequest ? null : <MemberBadge member={member} />}
      button={
        isRequest ? <ApproveButton key={member.id} membershipId={member.id} name={name} /> : null
      }
      onPress={() => navigation.navigate(SCREENS.MEMBER, { membershipId: member.id })}
    >
      {member.alertsEnabled === false ? (
        <IconText icon="notifications-off-outline" color="warning">
          {t('member.alertsOff')}
        </IconText>
      ) : null}
    </ListRow>
  );
});
