import { SCREENS, TABS } from '../../constants/screens';
import { ChangePasswordScreen } from './ChangePasswordScreen';
import { DeleteAccountScreen } from './DeleteAccountScreen';
import { MeScreen } from './MeScreen';

export const settingsScreens = {
  [TABS.ME]: MeScreen,
  [SCREENS.CHANGE_PASSWORD]: ChangePasswordScreen,
  [SCREENS.DELETE_ACCOUNT]: DeleteAccountScreen,
};
