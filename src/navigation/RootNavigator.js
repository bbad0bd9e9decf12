import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useIsRestoring } from '@tanstack/react-query';
import { useReducedMotion } from 'react-native-reanimated';
import { OverlayHost, QueryView, Screen } from '../components';
import { SCREENS } from '../constants/screens';
import { useConnectionWatcher } from '../hooks/useConnectionWatcher';
import { useLanguageSync } from '../hooks/useLanguageSync';
import { usePlatform } from '../hooks/usePlatform';
import { useTheme } from '../hooks/useTheme';
import { useAccountQuery } from '../queries/accountQueries';
import { SCREEN_COMPONENTS } from '../screens';
import { useSessionStore } from '../store/sessionStore';
import { HomeTabs } from './HomeTabs';
import { canOpenScreen, getRole, SCREEN_TABLE } from './screenTable';

const Stack = createStackNavigator();
const STACK_COMPONENTS = { ...SCREEN_COMPONENTS, [SCREENS.HOME]: HomeTabs };

function useNavigationTheme() {
  const { colors, isDark } = useTheme();
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
}

/** Shown when the phone has a token but no stored account, for example after a reinstall. */
function AccountLoadingScreen() {
  const accountQuery = useAccountQuery({ refetchOnMount: false, retryOnMount: false });
  return (
    <Screen title="Handline" isTab>
      <QueryView query={accountQuery}>{() => null}</QueryView>
    </Screen>
  );
}

function renderScreens(role) {
  // A new navigationKey closes the setup forms once the account has a role.
  const navigationKey = role === 'roleSetup' ? 'roleSetup' : 'default';
  return Object.keys(SCREEN_TABLE)
    .filter((name) => canOpenScreen(role, name))
    .map((name) => (
      <Stack.Screen
        key={name}
        name={name}
        navigationKey={navigationKey}
        component={STACK_COMPONENTS[name]}
        initialParams={{}}
      />
    ));
}

export function RootNavigator() {
  const { splashScreen } = usePlatform();
  const theme = useNavigationTheme();
  const isMotionReduced = useReducedMotion();
  const isRestoring = useIsRestoring();
  const isSignedIn = useSessionStore((state) => state.session !== null);
  const { data: account } = useAccountQuery();
  useConnectionWatcher();
  useLanguageSync(account?.language);

  if (isRestoring) return null;

  return (
    <NavigationContainer
      theme={theme}
      documentTitle={{ enabled: false }}
      onReady={splashScreen.hide}
    >
      <OverlayHost>
        <Stack.Navigator
          screenOptions={{
            headerShown: false,
            cardStyle: { flex: 1 },
            ...(isMotionReduced && { animation: 'none' }),
          }}
        >
          {isSignedIn && !account ? (
            <Stack.Screen name="AccountLoading" component={AccountLoadingScreen} />
          ) : (
            renderScreens(getRole(account))
          )}
        </Stack.Navigator>
      </OverlayHost>
    </NavigationContainer>
  );
}
