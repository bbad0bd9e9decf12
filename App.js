import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ErrorBoundary } from './src/components';
import { useAppStartup } from './src/hooks/useAppStartup';
import { PlatformContext } from './src/hooks/usePlatform';
import { RootNavigator } from './src/navigation/RootNavigator';
import { QueryProvider } from './src/queries/QueryProvider';
import { useSessionStore } from './src/store/sessionStore';

/** `platform` holds the device adapters: native ones from index.js, fakes from dev/index.js. */
export function App({ platform }) {
  const isStarted = useAppStartup(platform);
  const userId = useSessionStore((state) => state.session?.userId);
  if (!isStarted) return null;

  return (
    <PlatformContext value={platform}>
      <GestureHandlerRootView style={styles.root}>
        <SafeAreaProvider>
          <KeyboardProvider>
            <ErrorBoundary>
              <QueryProvider key={userId} userId={userId}>
                <RootNavigator />
              </QueryProvider>
            </ErrorBoundary>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </PlatformContext>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
