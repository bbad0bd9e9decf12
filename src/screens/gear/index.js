import { SCREENS } from '../../constants/screens';
import { GearEditScreen } from './GearEditScreen';
import { GearIssueScreen } from './GearIssueScreen';
import { GearItemScreen } from './GearItemScreen';
import { MyGearScreen } from './MyGearScreen';

export const gearScreens = {
  [SCREENS.GEAR_ITEM]: GearItemScreen,
  [SCREENS.GEAR_EDIT]: GearEditScreen,
  [SCREENS.GEAR_ISSUE]: GearIssueScreen,
  [SCREENS.MY_GEAR]: MyGearScreen,
};
