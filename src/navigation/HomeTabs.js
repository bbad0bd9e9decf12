import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { TABS } from '../constants/screens';
import { useAccount, useActiveCompany } from '../queries/accountQueries';
import { SCREEN_COMPONENTS } from '../screens';
import { getRole } from './screenTable';
import { SignedInEffects } from './SignedInEffects';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator();

export function HomeTabs() {
  const account = useAccount();
  const activeCompany = useActiveCompany();

  return (
    <>
      <Tabs.Navigator
        initialRouteName={activeCompany ? TABS.ROSTERS : TABS.OPPORTUNITIES}
        backBehavior="initialRoute"
        screenOptions={{ headerShown: false }}
        tabBar={(props) => <TabBar {...props} />}
      >
        {Object.values(TABS).map((name) => (
          <Tabs.Screen key={name} name={name} component={SCREEN_COMPONENTS[name]} />
        ))}
      </Tabs.Navigator>
      <SignedInEffects role={getRole(account)} />
    </>
  );
}
