import { SCREENS, TABS } from '../../constants/screens';
import { BlockedUsersScreen } from './BlockedUsersScreen';
import { FeedScreen } from './FeedScreen';
import { PostCreateScreen } from './PostCreateScreen';

export const feedScreens = {
  [TABS.FEED]: FeedScreen,
  [SCREENS.POST_CREATE]: PostCreateScreen,
  [SCREENS.BLOCKED_USERS]: BlockedUsersScreen,
};
