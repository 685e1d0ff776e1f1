import { useFonts } from 'expo-font';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { type ReactElement, useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { DataProvider, useSessionStage } from './lib/hooks/data';
import { RootNavigator } from './lib/navigation/RootNavigator';
import { FONT_FILES } from './lib/utils/fonts';

void preventAutoHideAsync();

export function App(): ReactElement {
  // A font that fails to load leaves the system's in its place, and must not keep an alarm off the screen.
  const [fontsLoaded, fontError] = useFonts(FONT_FILES);
  const ready = useSessionStage() !== 'starting' && (fontsLoaded || fontError !== null);
  useEffect(() => {
    if (ready) hide();
  }, [ready]);
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <DataProvider>{ready && <RootNavigator />}</DataProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
