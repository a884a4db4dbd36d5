import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { Overlays } from '@/components/common/Overlays';
import { ScreenStack } from '@/components/shell/ScreenStack';
import { StartupGate } from '@/components/shell/StartupGate';
import { OverlayProvider } from '@/contexts/OverlayContext';
import { StoredDataProvider } from '@/contexts/StoredDataProvider';

export { CrashScreen as ErrorBoundary } from '@/components/shell/CrashScreen';

export default function AppLayout() {
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <StoredDataProvider>
          <OverlayProvider>
            <StartupGate>
              <Overlays>
                <ScreenStack />
              </Overlays>
            </StartupGate>
          </OverlayProvider>
        </StoredDataProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
