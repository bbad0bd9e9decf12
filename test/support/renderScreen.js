import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import { render } from '@testing-library/react-native';
import { createFakePlatform } from '../../dev/createFakePlatform';
import { OverlayHost } from '../../src/components';
import { SCREENS } from '../../src/constants/screens';
import { PlatformContext } from '../../src/hooks/usePlatform';
import { createQueryClient } from '../../src/queries/createQueryClient';
import { startSession } from '../../src/store/sessionStore';
import { createTestStack } from './createTestStack';
import { buildAccount } from './records';
import { settleUpdates } from './settleUpdates';
import { stubApi } from './stubApi';

const Stack = createTestStack();
const SCREEN_UNDER_TEST = 'ScreenUnderTest';
const BlankScreen = () => null;

function createTestPlatform(overrides) {
  return {
    ...createFakePlatform({ apiUrl: 'http://127.0.0.1' }),
    network: { subscribe: () => () => {} },
    ...overrides,
  };
}

/**
 * Renders `Component` as a stack screen above blank ones, signed in as `account` (null for signed
 * out), with the API answered from `responses` (see stubApi) and `platform` adapter overrides.
 */
export async function renderScreen(
  Component,
  { params = {}, account = buildAccount(), responses, platform: platformOverrides } = {},
) {
  const requests = stubApi({ 'GET /me': account, ...responses });
  const platform = createTestPlatform(platformOverrides);
  const queryClient = createQueryClient();
  const navigationRef = createNavigationContainerRef();
  const initialState = { routes: [{ name: SCREENS.HOME }, { name: SCREEN_UNDER_TEST, params }] };
  const ScreenUnderTest = (props) => <Component {...props} />;
  if (account) startSession({ token: 'test-token', user: account });

  render(
    <PlatformContext value={platform}>
      <QueryClientProvider client={queryClient}>
        <NavigationContainer ref={navigationRef} initialState={initialState}>
          <OverlayHost>
            <Stack.Navigator>
              {Object.values(SCREENS).map((name) => (
                <Stack.Screen key={name} name={name} component={BlankScreen} />
              ))}
              <Stack.Screen name={SCREEN_UNDER_TEST} component={ScreenUnderTest} />
            </Stack.Navigator>
          </OverlayHost>
        </NavigationContainer>
      </QueryClientProvider>
    </PlatformContext>,
  );
  await settleUpdates();

  return {
    platform,
    queryClient,
    listRequests: (route) => requests.filter((request) => request.route === route),
    getCurrentRoute: () => navigationRef.getCurrentRoute(),
  };
}
