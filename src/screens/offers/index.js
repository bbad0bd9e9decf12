import { SCREENS } from '../../constants/screens';
import { OfferDetailScreen } from './OfferDetailScreen';
import { UrgentFillScreen } from './UrgentFillScreen';

export const offersScreens = {
  [SCREENS.OFFER_DETAIL]: OfferDetailScreen,
  [SCREENS.URGENT_FILL]: UrgentFillScreen,
};
