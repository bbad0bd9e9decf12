import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button, Row } from '../../../components';
import { useEndMembership } from '../../../queries/membershipQueries';
import { useApproveJoinRequest, useInviteWorker } from '../../../queries/rosterQueries';
import { confirmAction } from '../../../store/overlayStore';

/** Removes an active member, cancels an invite or declines a join request, after asking. */
export function RemoveMemberButton({ member, ...buttonProps }) {
  const { t } = useTranslation('rosters');
  const navigation = useNavigation();
  const { id, status, issuedGear = [] } = member;
  const translateRemoval = (key) =>
    t(`removal.${status}.${key}`, { name: member.name || t('member.unnamed') });
  const removal = useEndMembership(id, {
    successMessage: translateRemoval('done'),
    onSuccess: () => navigation.goBack(),
  });

  async function confirmRemoval() {
    const gearNames = issuedGear.map(({ name }) => `• ${name}`).join('\n');
    const gearWarning =
      gearNames && t('removal.gearWarning', { count: issuedGear.length, gearNames });
    const isConfirmed = await confirmAction({
      title: translateRemoval('title'),
      message: [gearWarning, translateRemoval('message')].filter(Boolean).join('\n\n'),
      confirmLabel: translateRemoval('action'),
      cancelLabel: t('actions.goBack'),
      isDestructive: true,
    });
    if (isConfirmed) removal.mutate();
  }

  return (
    <Button
      variant="destructiveLink"
      label={translateRemoval('action')}
      isLoading={removal.isPending}
      onPress={confirmRemoval}
      {...buttonProps}
    />
  );
}

/** The footer for a member who is not active. */
export function MemberActions({ member }) {
  const { t } = useTranslation('rosters');
  const { id, companyId, userId, email, name, status } = member;
  const approval = useApproveJoinRequest({ successMessage: t('member.approved', { name }) });
  const invite = useInviteWorker(companyId, { successMessage: t('member.inviteSent') });

  if (status === 'invited') return <RemoveMemberButton member={member} variant="secondary" />;
  if (status === 'requested') {
    return (
      <Row align="stretch">
        <RemoveMemberButton member={member} variant="secondary" flex={1} />
        <Button
          label={t('member.approve')}
          flex={1}
          isLoading={approval.isPending}
          onPress={() => approval.mutate(id)}
        />
      </Row>
    );
  }
  return (
    <Button
      label={t('member.inviteAgain')}
      isLoading={invite.isPending}
      onPress={() => invite.mutate(userId ? { userId } : { email })}
    />
  );
}
