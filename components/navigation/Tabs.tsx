import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ComponentType } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from 'styled-components/native';
import { useServices } from '../../contexts/services';
import { Icon, type IconName } from '../../controls/Icon';
import { onDemand } from '../../controls/onDemand';
import { useWide } from '../../controls/useWide';
import { typefaces } from '../../Palette';
import { HomeTab } from './HomeTab';
import { tabLayout } from './ScreenBoundary';

const BAR_HEIGHT = 56;
const LIKELY = { likely: true };

const tab = (path: string, icon: IconName, screen: ComponentType) => ({
  path,
  screen,
  tabBarIcon: ({ focused }: { focused: boolean }) => (
    <Icon name={icon} tone={focused ? 'accent' : 'inkMuted'} />
  ),
});

const TABS = {
  Home: tab('', 'view-dashboard', HomeTab),
  Community: tab(
    'community',
    'earth',
    onDemand(() => import('../community/CommunityScreen'), LIKELY),
  ),
  Chords: tab(
    'chords',
    'guitar-pick',
    onDemand(() => import('../chords/ChordLibraryScreen'), LIKELY),
  ),
  Games: tab(
    'games',
    'gamepad-variant',
    onDemand(() => import('../games/GamesScreen'), LIKELY),
  ),
  Settings: tab(
    'settings',
    'cog',
    onDemand(() => import('../settings/SettingsScreen'), LIKELY),
  ),
};

export type TabRoutes = Record<keyof typeof TABS, undefined>;

export const TAB_PATHS = Object.fromEntries(
  Object.entries(TABS).map(([name, { path }]) => [name, path]),
);

const Bar = createBottomTabNavigator();

const styles = StyleSheet.create({
  label: {
    fontFamily: typefaces.regular,
    fontWeight: 'normal',
    fontSize: 11,
    marginHorizontal: -5,
    maxWidth: 96,
  },
  rail: { minWidth: 96 },
});

export function Tabs() {
  const { sound } = useServices();
  const theme = useTheme();
  const wide = useWide();
  const { bottom } = useSafeAreaInsets();
  return (
    <Bar.Navigator
      backBehavior="fullHistory"
      safeAreaInsets={{ left: 0, right: 0 }}
      screenLayout={tabLayout}
      screenListeners={{ blur: sound.stop }}
      screenOptions={{
        headerShown: false,
        tabBarPosition: wide ? 'left' : 'bottom',
        tabBarVariant: wide ? 'material' : 'uikit',
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: styles.label,
        tabBarStyle: wide ? styles.rail : { height: BAR_HEIGHT + bottom },
        tabBarActiveBackgroundColor: wide ? theme.page : undefined,
        tabBarActiveTintColor: theme.accent,
        tabBarInactiveTintColor: theme.inkMuted,
      }}
    >
      {Object.entries(TABS).map(([name, { screen, tabBarIcon }]) => (
        <Bar.Screen
          key={name}
          name={name}
          component={screen}
          options={{ title: name, tabBarIcon }}
        />
      ))}
    </Bar.Navigator>
  );
}
