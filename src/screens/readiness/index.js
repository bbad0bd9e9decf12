import { SCREENS } from '../../constants/screens';
import { ReadinessScreen } from './ReadinessScreen';

export const readinessScreens = { [SCREENS.READINESS]: ReadinessScreen };
