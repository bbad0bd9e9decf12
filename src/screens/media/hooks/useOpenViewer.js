import { useNavigation } from '@react-navigation/native';
import { SCREENS } from '../../../constants/screens';

/** Returns `openViewer(index)`, which shows `items` full screen. */
export function useOpenViewer(items) {
  const navigation = useNavigation();
  return (index) => navigation.navigate(SCREENS.MEDIA_VIEWER, { items, index });
}
