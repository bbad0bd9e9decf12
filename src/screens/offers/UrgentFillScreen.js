import { useTranslation } from 'react-i18next';
import { getVisibleData, QueryView, Screen } from '../../components';
import { SCREENS } from '../../constants/screens';
import { useCandidates, useOpportunityOffers } from '../../queries/offerQueries';
import { LiveOffers } from './components/LiveOffers';
import { OfferSelection } from './components/OfferSelection';
import { hasEnded } from './offerTime';

/** Returns the positions for which offers can be sent now. */
function listOpenPositions({ opportunity, openings }) {
  const isOpen = opportunity.urgent && opportunity.status === 'open' && !hasEnded(opportunity);
  return isOpen ? openings.filter(({ openCount }) => openCount > 0) : [];
}

/** "Send more" pushes this screen again with `isSendingMore`, so that Back returns to the answers. */
export function UrgentFillScreen({ route, navigation }) {
  const { opportunityId, isSendingMore } = route.params;
  const { t } = useTranslation('offers');
  const offersQuery = useOpportunityOffers(opportunityId);
  const page = getVisibleData(offersQuery);
  const openings = page ? listOpenPositions(page) : [];
  const isSelecting = openings.length > 0 && (isSendingMore || page.items.length === 0);
  // Loads beside the offers, so that the first selection takes one round trip.
  const candidatesQuery = useCandidates(opportunityId, { enabled: isSelecting || !page });

  if (!page) {
    return (
      <Screen title={t('urgentFill.title')} query={offersQuery}>
        <QueryView query={offersQuery} />
      </Screen>
    );
  }
  if (isSelecting) {
    return (
      <OfferSelection
        opportunity={page.opportunity}
        openings={openings}
        candidatesQuery={candidatesQuery}
        isSendingMore={isSendingMore}
      />
    );
  }
  const sendMore = () =>
    navigation.push(SCREENS.URGENT_FILL, { opportunityId, isSendingMore: true });
  return <LiveOffers query={offersQuery} onSendMore={openings.length > 0 ? sendMore : undefined} />;
}
