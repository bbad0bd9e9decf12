import { SCREENS, TABS } from '../../constants/screens';
import { MemberScreen } from './MemberScreen';
import { MembershipScreen } from './MembershipScreen';
import { RostersScreen } from './RostersScreen';

export const rostersScreens = {
  [TABS.ROSTERS]: RostersScreen,
  [SCREENS.MEMBERSHIP]: MembershipScreen,
  [SCREENS.MEMBER]: MemberScreen,
};
