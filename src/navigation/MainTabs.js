import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useDoubleTapGuard } from '../hooks/useDoubleTapGuard';
import { HomeScreen } from '../screens/home/HomeScreen';
import { ProgressScreen } from '../screens/progress/ProgressScreen';
import { RoutinesScreen } from '../screens/routines/RoutinesScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { TabBar } from './TabBar';
import { useReminderNavigation } from './useReminderNavigation';

const Tab = createBottomTabNavigator();

export function MainTabs({ navigation }) {
  useReminderNavigation(navigation);
  const isIgnoringTaps = useDoubleTapGuard(useIsFocused());
  return (
    <View style={[styles.tabs, isIgnoringTaps && styles.inert]} collapsable={false}>
      <Tab.Navigator
        tabBar={(props) => <TabBar {...props} />}
        screenOptions={{ headerShown: false }}
      >
        <Tab.Screen name="Home" component={HomeScreen} />
        <Tab.Screen name="Routines" component={RoutinesScreen} />
        <Tab.Screen name="Progress" component={ProgressScreen} />
        <Tab.Screen name="Settings" component={SettingsScreen} />
      </Tab.Navigator>
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: { flex: 1 },
  inert: { pointerEvents: 'none' },
});
