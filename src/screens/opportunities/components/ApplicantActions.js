import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button, Row } from '../../../components';
import { SCREENS } from '../../../constants/screens';
import { usePlatform } from '../../../hooks/usePlatform';
import { useAcceptApplication, useDeclineApplication } from '../../../queries/applicationQueries';
import { useInviteWorker } from '../../../queries/rosterQueries';
import { confirmAction } from '../../../store/overlayStore';
import { getDisplayStatus } from '../opportunityState';

/** An urgent opportunity has no Accept: its applicant joins the roster and then gets an offer. */
export function ApplicantActions({ applicant, opportunity }) {
  const { t } = useTranslation('opportunities');
  const navigation = useNavigation();
  const { haptics } = usePlatform();
  const { id, status, membershipStatus, userId } = applicant;
  const name = applicant.user.displayName;
  const acceptance = useAcceptApplication({
    successMessage: t('applicants.accepted', { name }),
    onSuccess: () => haptics.notifySuccess(),
  });
  const refusal = useDeclineApplication({ successMessage: t('applicants.declined', { name }) });
  const invite = useInviteWorker(opportunity.companyId, {
    successMessage: t('applicants.invited', { name }),
  });

  async function confirmDecline() {
    const isConfirmed = await confirmAction({
      title: t('applicants.declineTitle', { name }),
      message: t('applicants.declineMessage'),
      confirmLabel: t('applicants.decline'),
      isDestructive: true,
    });
    if (isConfirmed) refusal.mutate(id);
  }

  const displayStatus = getDisplayStatus(opportunity);
  const isOpen = displayStatus === 'open';
  const isLive = isOpen || displayStatus === 'filled';
  const isOfferCandidate = opportunity.urgent && status === 'pending';
  const canBeInvited = !['active', 'invited'].includes(membershipStatus);

  const buttons = [
    isLive &&
      ['pending', 'accepted'].includes(status) && {
        label: t('applicants.decline'),
        variant: 'secondary',
        flex: 2,
        isLoading: refusal.isPending,
        onPress: confirmDecline,
      },
    isOpen &&
      !opportunity.urgent &&
      ['pending', 'declined'].includes(status) && {
        label: t('applicants.accept'),
        isLoading: acceptance.isPending,
        onPress: () => acceptance.mutate(id),
      },
    canBeInvited &&
      (status === 'accepted' || isOfferCandidate) && {
        label: t('applicants.invite'),
        isLoading: invite.isPending,
        onPress: () => invite.mutate({ userId }),
      },
    isOpen &&
      isOfferCandidate &&
      membershipStatus === 'active' && {
        label: t('applicants.sendOffer'),
        onPress: () => navigation.navigate(SCREENS.URGENT_FILL, { opportunityId: opportunity.id }),
      },
  ].filter(Boolean);
  if (buttons.length === 0) return null;

  return (
    <Row align="stretch">
      {buttons.map((button) => (
        <Button key={button.label} isCompact flex={3} {...button} />
      ))}
    </Row>
  );
}
