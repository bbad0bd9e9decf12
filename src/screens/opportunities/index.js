import { SCREENS, TABS } from '../../constants/screens';
import { ApplicantsScreen } from './ApplicantsScreen';
import { MyApplicationsScreen } from './MyApplicationsScreen';
import { OpportunitiesScreen } from './OpportunitiesScreen';
import { OpportunityDetailScreen } from './OpportunityDetailScreen';
import { OpportunityEditScreen } from './OpportunityEditScreen';

export const opportunitiesScreens = {
  [TABS.OPPORTUNITIES]: OpportunitiesScreen,
  [SCREENS.OPPORTUNITY_DETAIL]: OpportunityDetailScreen,
  [SCREENS.OPPORTUNITY_EDIT]: OpportunityEditScreen,
  [SCREENS.APPLICANTS]: ApplicantsScreen,
  [SCREENS.MY_APPLICATIONS]: MyApplicationsScreen,
};
