import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button, Row } from '../../../components';
import { SCREENS, TABS } from '../../../constants/screens';
import { useOpenTab } from '../../../hooks/useOpenTab';
import { confirmAction } from '../../../store/overlayStore';

function AnswerButtons({ offer, answer }) {
  const { t } = useTranslation('offers');
  const pendingAnswer = answer.isPending ? answer.variables : null;

  async function decline() {
    const isConfirmed = await confirmAction({
      title: t('offer.declineTitle'),
      message: t('offer.declineMessage', { companyName: offer.company.name }),
      confirmLabel: t('offer.decline'),
      cancelLabel: t('offer.keep'),
      isDestructive: true,
    });
    if (isConfirmed) answer.mutate('decline');
  }

  return (
    <Row gap="md" align="stretch">
      <Button
        variant="secondary"
        label={t('offer.decline')}
        flex={2}
        isLoading={pendingAnswer === 'decline'}
        isDisabled={pendingAnswer === 'accept'}
        onPress={decline}
      />
      <Button
        icon="checkmark"
        label={t('offer.accept')}
        flex={3}
        isLoading={pendingAnswer === 'accept'}
        isDisabled={pendingAnswer === 'decline'}
        onPress={() => answer.mutate('accept')}
      />
    </Row>
  );
}

/** The footer of Offer detail. `answer` is the result of useAnswerOffer. */
export function OfferActions({ offer, status, answer }) {
  const { t } = useTranslation('offers');
  const navigation = useNavigation();
  const openTab = useOpenTab();

  // The server can still store an answer that was sent just before the countdown ended.
  const isAnswerable = status === 'sent' || (status === 'expired' && answer.isPending);
  if (isAnswerable) return <AnswerButtons offer={offer} answer={answer} />;
  if (status === 'accepted') {
    return (
      <Button
        label={t('offer.openAssignment')}
        onPress={() => navigation.replace(SCREENS.ASSIGNMENT, { offerId: offer.id })}
      />
    );
  }
  return (
    <Button
      variant="secondary"
      label={t('offer.browse')}
      onPress={() => openTab(TABS.OPPORTUNITIES)}
    />
  );
}
