import { useTranslation } from 'react-i18next';
import { getVisibleData, QueryView, Screen, ScrollBody, Text } from '../../components';
import { useNow } from '../../hooks/useNow';
import { usePlatform } from '../../hooks/usePlatform';
import { useAccount } from '../../queries/accountQueries';
import { useAnswerOffer, useOffer } from '../../queries/offerQueries';
import { LocationCard } from '../location/components/LocationCard';
import { AnswerNotices } from './components/AnswerNotices';
import { OfferActions } from './components/OfferActions';
import { OfferHero } from './components/OfferHero';
import { OfferIncident } from './components/OfferIncident';
import { OfferOutcome } from './components/OfferOutcome';
import { OfferSchedule } from './components/OfferSchedule';
import { useMarkOfferSeen } from './hooks/useMarkOfferSeen';
import { getCurrentStatus } from './offerTime';

const CLOCK_INTERVAL_MS = 5_000;

function OfferDetail({ offerId }) {
  const { t } = useTranslation('offers');
  const { haptics } = usePlatform();
  const account = useAccount();
  const now = useNow(CLOCK_INTERVAL_MS);
  const query = useOffer(offerId);
  const answer = useAnswerOffer(offerId, {
    onSuccess: ({ status }) => status === 'accepted' && haptics.notifySuccess(),
  });

  const offer = getVisibleData(query);
  const status = offer && getCurrentStatus(offer, { now, dataUpdatedAt: query.dataUpdatedAt });
  // An admin of the company can open the link too.
  const isOwnOffer = offer?.userId === account.id;
  const isPending = status === 'sent';
  useMarkOfferSeen(isOwnOffer ? offer : null);

  return (
    <Screen
      title={t('offer.title')}
      hasHero
      query={query}
      footer={isOwnOffer ? <OfferActions offer={offer} status={status} answer={answer} /> : null}
    >
      <QueryView query={query}>
        {({ opportunity }) => (
          <ScrollBody
            query={query}
            hero={<OfferHero offer={offer} isPending={isPending} now={now} />}
          >
            {isPending ? <AnswerNotices offer={offer} error={answer.error} /> : null}
            {isOwnOffer && !isPending ? (
              <OfferOutcome offer={offer} status={status} now={now} />
            ) : null}
            <OfferSchedule
              opportunity={opportunity}
              isExpected={isPending || (status === 'accepted' && new Date(offer.startsAt) > now)}
              now={now}
            />
            <LocationCard location={opportunity.reportLocation ?? opportunity.location} />
            {opportunity.description ? (
              <Text color="secondary">{opportunity.description}</Text>
            ) : null}
            <OfferIncident opportunity={opportunity} />
          </ScrollBody>
        )}
      </QueryView>
    </Screen>
  );
}

export function OfferDetailScreen({ route }) {
  // An alert for a second offer changes the params; the first offer's answer state must not remain.
  return <OfferDetail key={route.params.offerId} offerId={route.params.offerId} />;
}
