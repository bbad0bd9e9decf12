import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components';
import { SCREENS } from '../../../constants/screens';
import { useFormat } from '../../../hooks/useFormat';
import { describeReasons } from './describeReasons';

function OverlapNotice({ overlappingOffers }) {
  const { t } = useTranslation('offers');
  const navigation = useNavigation();
  const openOther = () =>
    navigation.replace(SCREENS.OFFER_DETAIL, { offerId: overlappingOffers[0].id });

  return (
    <Notice
      tone="warning"
      icon="swap-horizontal"
      title={t('offer.overlapTitle', { count: overlappingOffers.length })}
      message={overlappingOffers.map((other) => t('offer.overlapItem', other)).join('\n')}
      actions={[{ label: t('offer.openOverlap'), onPress: openOther }]}
    />
  );
}

function IneligibleNotice({ offer, reasons }) {
  const { t } = useTranslation('offers');
  const format = useFormat();
  const navigation = useNavigation();
  const openProfile = () => navigation.navigate(SCREENS.PROFILE, { userId: offer.userId });

  return (
    <Notice
      tone="danger"
      icon="ribbon-outline"
      title={t('offer.ineligibleTitle')}
      message={describeReasons(reasons, format)}
      actions={[{ label: t('offer.openProfile'), onPress: openProfile }]}
    />
  );
}

/** What the worker must know before answering: the last attempt's `error`, and overlaps. */
export function AnswerNotices({ offer, error }) {
  const { t } = useTranslation('offers');
  const { company, overlappingOffers } = offer;

  return (
    <>
      {error?.isTransient || error?.code === 'offline' ? (
        <Notice
          tone="danger"
          icon="cloud-offline-outline"
          title={t('offer.unconfirmedTitle')}
          message={t('offer.unconfirmedMessage', { companyName: company.name })}
        />
      ) : null}
      {error?.code === 'no_longer_eligible' ? (
        <IneligibleNotice offer={offer} reasons={error.params.reasons} />
      ) : null}
      {overlappingOffers.length > 0 ? (
        <OverlapNotice overlappingOffers={overlappingOffers} />
      ) : null}
    </>
  );
}
