import { SCREENS } from '../../constants/screens';
import { AssignmentScreen } from './AssignmentScreen';
import { IncidentScreen } from './IncidentScreen';
import { ManifestScreen } from './ManifestScreen';
import { WorkHistoryScreen } from './WorkHistoryScreen';

export const assignmentsScreens = {
  [SCREENS.ASSIGNMENT]: AssignmentScreen,
  [SCREENS.INCIDENT]: IncidentScreen,
  [SCREENS.MANIFEST]: ManifestScreen,
  [SCREENS.WORK_HISTORY]: WorkHistoryScreen,
};
