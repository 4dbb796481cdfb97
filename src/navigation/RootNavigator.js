import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { useAppStore } from '../hooks/useAppStore';
import { useFeedback } from '../hooks/useFeedback';
import { usePalette } from '../hooks/usePalette';
import { CheckInScreen } from '../screens/checkIn/CheckInScreen';
import { RunRoutineScreen } from '../screens/home/RunRoutineScreen';
import { FirstRoutineScreen } from '../screens/onboarding/FirstRoutineScreen';
import { IntroScreen } from '../screens/onboarding/IntroScreen';
import { ThemeChoiceScreen } from '../screens/onboarding/ThemeChoiceScreen';
import { CompareScreen } from '../screens/progress/CompareScreen';
import { LogDetailScreen } from '../screens/progress/LogDetailScreen';
import { RoutineEditorScreen } from '../screens/routines/RoutineEditorScreen';
import { AboutScreen } from '../screens/settings/AboutScreen';
import { BackupScreen } from '../screens/settings/BackupScreen';
import { LoadErrorScreen } from '../screens/settings/LoadErrorScreen';
import { LockSettingsScreen } from '../screens/settings/LockSettingsScreen';
import { NotificationSettingsScreen } from '../screens/settings/NotificationSettingsScreen';
import { durationMs } from '../styles/spacing';
import { MainTabs } from './MainTabs';

const Stack = createNativeStackNavigator();

// Modals are pushed cards that slide up: iOS would draw a native modal above the lock screen.
const MODAL_OPTIONS = {
  animation: 'slide_from_bottom',
  animationDuration: durationMs.long,
  // A swipe that starts anywhere would compete with the sliders and the drag handles.
  fullScreenGestureEnabled: false,
};

function selectRootRouteName(state) {
  if (state.loadStatus === 'error') return 'LoadError';
  return state.settings.onboarded ? 'Tabs' : 'Intro';
}

function selectHasJustRestored({ backupJob }) {
  return backupJob?.kind === 'restore';
}

export function RootNavigator() {
  const palette = usePalette();
  const { hideDialog, hideToast } = useFeedback();
  const isMotionReduced = useReducedMotion();
  const rootRouteName = useAppStore(selectRootRouteName);
  const generation = useAppStore((state) => state.repository?.generation);
  const hasJustRestored = useAppStore(selectHasJustRestored);

  // A dialog left open under the lock screen must not outlast an erase.
  useEffect(() => hideDialog, [generation, hideDialog]);

  const routeNames = hasJustRestored ? [rootRouteName, 'Backup'] : [rootRouteName];
  const colors = { ...DefaultTheme.colors, background: palette.backgroundGradient[1] };

  return (
    // The key discards every screen when onboarding ends or all data is replaced.
    <NavigationContainer
      key={`${rootRouteName}:${generation}`}
      initialState={{ routes: routeNames.map((name) => ({ name })) }}
      theme={{ ...DefaultTheme, dark: palette.colorScheme === 'dark', colors }}
    >
      <Stack.Navigator
        screenOptions={{ headerShown: false, animation: isMotionReduced ? 'none' : 'default' }}
      >
        <Stack.Screen name="Tabs" component={MainTabs} listeners={{ blur: hideToast }} />
        <Stack.Screen name="Intro" component={IntroScreen} />
        <Stack.Screen name="ThemeChoice" component={ThemeChoiceScreen} />
        <Stack.Screen name="FirstRoutine" component={FirstRoutineScreen} />
        <Stack.Screen name="LoadError" component={LoadErrorScreen} />
        <Stack.Screen name="RunRoutine" component={RunRoutineScreen} />
        <Stack.Screen name="LogDetail" component={LogDetailScreen} />
        <Stack.Screen name="Compare" component={CompareScreen} />
        <Stack.Screen name="LockSettings" component={LockSettingsScreen} />
        <Stack.Screen name="NotificationSettings" component={NotificationSettingsScreen} />
        <Stack.Screen name="Backup" component={BackupScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
        <Stack.Group screenOptions={isMotionReduced ? {} : MODAL_OPTIONS}>
          <Stack.Screen name="CheckIn" component={CheckInScreen} />
          <Stack.Screen name="RoutineEditor" component={RoutineEditorScreen} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
