import {
  createNavigatorFactory,
  StackRouter,
  useNavigationBuilder,
} from '@react-navigation/native';
import { View } from 'react-native';

function TestStackNavigator(props) {
  const { state, descriptors, render } = useNavigationBuilder(StackRouter, props);
  return render(
    state.routes.map(({ key }, index) => (
      <View key={key} aria-hidden={index !== state.index}>
        {descriptors[key].render()}
      </View>
    )),
  );
}

/** The real stack router without card transitions, whose timers set state outside act(). */
export const createTestStack = createNavigatorFactory(TestStackNavigator);
