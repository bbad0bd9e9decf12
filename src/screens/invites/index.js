import { SCREENS } from '../../constants/screens';
import { InviteScreen } from './InviteScreen';
import { JoinCodeScreen } from './JoinCodeScreen';
import { JoinRosterScreen } from './JoinRosterScreen';
import { RosterImportScreen } from './RosterImportScreen';

export const invitesScreens = {
  [SCREENS.INVITE]: InviteScreen,
  [SCREENS.ROSTER_IMPORT]: RosterImportScreen,
  [SCREENS.JOIN_CODE]: JoinCodeScreen,
  [SCREENS.JOIN_ROSTER]: JoinRosterScreen,
};
