import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button, Row } from '../../../components';
import { SCREENS } from '../../../constants/screens';
import { isUnseen } from '../memberOffers';
import { TextUnseenButton } from './TextUnseenButton';

/** The footer of the live view. Without `onSendMore`, filling is over and the crew comes next. */
export function LiveActions({ opportunity, offers, onSendMore }) {
  const { t } = useTranslation('offers');
  const navigation = useNavigation();
  const params = { opportunityId: opportunity.id };
  const phones = offers.filter((offer) => isUnseen(offer) && offer.phone).map(({ phone }) => phone);

  if (onSendMore) {
    return (
      <Row gap="md" align="stretch">
        {phones.length > 0 ? <TextUnseenButton opportunity={opportunity} phones={phones} /> : null}
        <Button label={t('live.sendMore')} flex={1} onPress={onSendMore} />
      </Row>
    );
  }
  return (
    <Row gap="md" align="stretch">
      <Button
        variant="secondary"
        icon="share-outline"
        label={t('live.manifest')}
        flex={1}
        onPress={() => navigation.navigate(SCREENS.MANIFEST, params)}
      />
      <Button
        label={t('live.incident')}
        flex={1}
        onPress={() => navigation.navigate(SCREENS.INCIDENT, params)}
      />
    </Row>
  );
}
