import { StackActions, useNavigation } from '@react-navigation/native';
import { SCREENS } from '../constants/screens';

/** Returns `openTab(tabName, params?)`, which closes the stack screens above the tabs. */
export function useOpenTab() {
  const navigation = useNavigation();
  return (screen, params) =>
    navigation.dispatch(StackActions.popTo(SCREENS.HOME, { screen, params }));
}
