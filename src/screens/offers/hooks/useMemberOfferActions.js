import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { SCREENS } from '../../../constants/screens';
import { useLinks } from '../../../hooks/useLinks';
import { useCancelOffer, useRecordOfferAnswer } from '../../../queries/offerQueries';
import { confirmAction } from '../../../store/overlayStore';
import { hasEnded } from '../offerTime';

/** Returns `listActions(offer)`: the ActionSheet actions that an admin has for a member's offer. */
export function useMemberOfferActions(opportunityId) {
  const { t } = useTranslation('offers');
  const navigation = useNavigation();
  const { callPhone } = useLinks();
  const recording = useRecordOfferAnswer(opportunityId, {
    successMessage: t('member.recordSuccess'),
  });
  const cancellation = useCancelOffer(opportunityId, { successMessage: t('member.cancelSuccess') });

  async function recordAnswer(offer, status) {
    const isConfirmed = await confirmAction({
      title: t('member.recordTitle', { context: status, name: offer.user.displayName }),
      message: t('member.recordHint'),
      confirmLabel: t('member.record'),
    });
    if (isConfirmed) recording.mutate({ offerId: offer.id, status });
  }

  async function cancelOffer(offer) {
    const isConfirmed = await confirmAction({
      title: t('member.cancelTitle', { name: offer.user.displayName }),
      message: t('member.cancelMessage', { context: offer.status }),
      confirmLabel: t('member.cancel'),
      cancelLabel: t('offer.keep'),
      isDestructive: true,
    });
    if (isConfirmed) cancellation.mutate(offer.id);
  }

  return function listActions(offer) {
    const { user, phone, status } = offer;
    const isPending = status === 'sent';
    const isAwaitingCheckIn = status === 'accepted' && !offer.checkedInAt && !hasEnded(offer);
    return [
      phone && {
        icon: 'call-outline',
        label: t('member.call', { name: user.displayName }),
        description: phone,
        onPress: () => callPhone(phone),
      },
      isPending && {
        icon: 'checkmark-circle-outline',
        label: t('member.recordAccepted'),
        onPress: () => recordAnswer(offer, 'accepted'),
      },
      isPending && {
        icon: 'close-circle-outline',
        label: t('member.recordDeclined'),
        onPress: () => recordAnswer(offer, 'declined'),
      },
      {
        icon: 'person-outline',
        label: t('member.profile'),
        description: phone ? undefined : t('member.noPhone'),
        onPress: () => navigation.navigate(SCREENS.PROFILE, { userId: user.id }),
      },
      (isPending || isAwaitingCheckIn) && {
        icon: 'ban-outline',
        label: t('member.cancel'),
        isDestructive: true,
        onPress: () => cancelOffer(offer),
      },
    ];
  };
}
