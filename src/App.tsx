import '../global.css';

import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect } from 'react';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { LoadingState } from './components/common/QueryView';
import { ToastHost } from './components/common/ToastHost';
import type { DeviceAdapters } from './device/DeviceAdapters';
import { ErrorBoundary } from './features/startup/ErrorBoundary';
import { StartupErrorScreen } from './features/startup/screens/StartupErrorScreen';
import { useStartup } from './features/startup/useStartup';
import { RootNavigator } from './navigation/RootNavigator';
import { DialogProvider } from './providers/DialogProvider';
import { ServicesProvider } from './providers/ServicesProvider';
import { TodayProvider } from './providers/TodayProvider';
import { VehicleLogProvider } from './providers/VehicleLogProvider';

type Props = { adapters: DeviceAdapters };

void SplashScreen.preventAutoHideAsync();

function AppContent({ adapters }: Props): ReactElement {
  const startup = useStartup(adapters);

  useEffect(() => {
    if (startup.status !== 'loading') SplashScreen.hide();
  }, [startup.status]);

  if (startup.status === 'loading') return <LoadingState />;
  if (startup.status === 'error') {
    return <StartupErrorScreen error={startup.error} onRetry={startup.retryStartup} />;
  }
  return (
    <ServicesProvider adapters={adapters} repository={startup.repository}>
      <TodayProvider>
        <DialogProvider>
          <VehicleLogProvider>
            <RootNavigator restoredForm={startup.restoredForm} />
          </VehicleLogProvider>
        </DialogProvider>
      </TodayProvider>
      <ToastHost />
    </ServicesProvider>
  );
}

export function App({ adapters }: Props): ReactElement {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <StatusBar style="auto" />
          <View className="flex-1 bg-surface">
            <ErrorBoundary>
              <AppContent adapters={adapters} />
            </ErrorBoundary>
          </View>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
