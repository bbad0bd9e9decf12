import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button, Notice, Section } from '../../../components';
import { SCREENS } from '../../../constants/screens';
import { useAccount } from '../../../queries/accountQueries';
import { LocationCard } from '../../location/components/LocationCard';
import { ApplicationStatus } from './ApplicationStatus';
import { OpportunityDescription } from './OpportunityDescription';
import { OpportunityFacts } from './OpportunityFacts';
import { Requirements } from './Requirements';

export function OpportunityBody({ opportunity }) {
  const { t } = useTranslation('opportunities');
  const navigation = useNavigation();
  const { isWorker } = useAccount();
  const { isAdmin, status, offerId, description, location, reportLocation } = opportunity;

  return (
    <>
      {status === 'draft' ? (
        <Notice tone="warning" icon="eye-off-outline" message={t('detail.draftNotice')} />
      ) : null}
      {offerId ? (
        <Button
          variant="secondary"
          icon="flash"
          label={t('detail.viewOffer')}
          onPress={() => navigation.navigate(SCREENS.OFFER_DETAIL, { offerId })}
        />
      ) : null}
      {isAdmin ? null : <ApplicationStatus opportunity={opportunity} />}
      <OpportunityFacts opportunity={opportunity} />
      <OpportunityDescription description={description} />
      <Requirements opportunity={opportunity} showsMatch={isWorker && !isAdmin} />
      <Section icon="location-outline" title={t('detail.location')}>
        <LocationCard location={location} />
      </Section>
      {reportLocation ? (
        <Section icon="flag-outline" title={t('detail.reportLocation')}>
          <LocationCard location={reportLocation} />
        </Section>
      ) : null}
    </>
  );
}
