import { SCREENS } from '../../constants/screens';
import { MediaViewerScreen } from './MediaViewerScreen';

export const mediaScreens = { [SCREENS.MEDIA_VIEWER]: MediaViewerScreen };
