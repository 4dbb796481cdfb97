import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ErrorBoundary } from './components/common/ErrorBoundary';
import { FeedbackProvider } from './components/common/FeedbackProvider';
import { iconFont } from './components/common/Icon';
import { AppContext, useAppStore } from './hooks/useAppStore';
import { PaletteContext, usePalette } from './hooks/usePalette';
import { useSystemUi } from './hooks/useSystemUi';
import { LockGate } from './navigation/LockGate';
import { RootNavigator } from './navigation/RootNavigator';
import { createAppStore } from './store/createAppStore';
import { palettes } from './styles/palettes';
import { fontAssets } from './styles/textStyles';

function AppContent() {
  const { colorScheme } = usePalette();
  useSystemUi();
  return (
    <ErrorBoundary>
      <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
      <LockGate>
        <FeedbackProvider>
          <RootNavigator />
        </FeedbackProvider>
      </LockGate>
    </ErrorBoundary>
  );
}

/** The splash screen stays until the theme and the lock state are known. */
function ThemedApp() {
  const [areFontsLoaded, fontError] = useFonts({ ...fontAssets, ...iconFont });
  const isLoading = useAppStore((state) => state.loadStatus === 'loading');
  const theme = useAppStore((state) => state.settings.theme);
  if (isLoading || !(areFontsLoaded || fontError)) return null;
  return (
    <PaletteContext value={palettes[theme]}>
      <AppContent />
    </PaletteContext>
  );
}

/** `nativeViews` holds the Pager, TimePicker and CameraView components. */
export function App({ services, nativeViews }) {
  const [context] = useState(() => ({ store: createAppStore(services), services, nativeViews }));
  useEffect(() => context.store.getState().actions.startApp(), [context]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider preload={false}>
          <AppContext value={context}>
            <ThemedApp />
          </AppContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
