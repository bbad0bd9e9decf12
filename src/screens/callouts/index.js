import { SCREENS } from '../../constants/screens';
import { CrewEditScreen } from './CrewEditScreen';
import { CrewScreen } from './CrewScreen';
import { NewCalloutScreen } from './NewCalloutScreen';

export const calloutsScreens = {
  [SCREENS.NEW_CALLOUT]: NewCalloutScreen,
  [SCREENS.CREW]: CrewScreen,
  [SCREENS.CREW_EDIT]: CrewEditScreen,
};
