import { SCREENS } from '../../constants/screens';
import { CertificationEditScreen } from './CertificationEditScreen';
import { EmergencyContactScreen } from './EmergencyContactScreen';
import { EvaluationUploadScreen } from './EvaluationUploadScreen';
import { ProfileEditScreen } from './ProfileEditScreen';
import { ProfileScreen } from './ProfileScreen';

export const profileScreens = {
  [SCREENS.PROFILE]: ProfileScreen,
  [SCREENS.PROFILE_EDIT]: ProfileEditScreen,
  [SCREENS.CERTIFICATION_EDIT]: CertificationEditScreen,
  [SCREENS.EVALUATION_UPLOAD]: EvaluationUploadScreen,
  [SCREENS.EMERGENCY_CONTACT]: EmergencyContactScreen,
};
