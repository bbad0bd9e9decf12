import { SCREENS } from '../../constants/screens';
import { ForgotPasswordScreen } from './ForgotPasswordScreen';
import { RoleSetupScreen } from './RoleSetupScreen';
import { SignInScreen } from './SignInScreen';
import { SignUpScreen } from './SignUpScreen';

export const authScreens = {
  [SCREENS.SIGN_IN]: SignInScreen,
  [SCREENS.SIGN_UP]: SignUpScreen,
  [SCREENS.FORGOT_PASSWORD]: ForgotPasswordScreen,
  [SCREENS.ROLE_SETUP]: RoleSetupScreen,
};
