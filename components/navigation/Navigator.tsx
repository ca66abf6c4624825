import {
  DarkTheme,
  NavigationContainer,
  type LinkingOptions,
  type NavigatorScreenParams,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, type ComponentType } from 'react';
import { useTheme } from 'styled-components/native';
import { useServices } from '../../contexts/services';
import { palettes } from '../../Palette';
import { accountRoutes, type AccountRoutes } from '../account/routes';
import { aiRoutes, type AiRoutes } from '../ai/routes';
import { chordRoutes, type ChordRoutes } from '../chords/routes';
import { communityRoutes, type CommunityRoutes } from '../community/routes';
import { editorRoutes, type EditorRoutes } from '../editor/routes';
import { gameRoutes, type GameRoutes } from '../games/routes';
import { historyRoutes, type HistoryRoutes } from '../history/routes';
import { viewerRoutes, type ViewerRoutes } from '../viewer/routes';
import { NotFoundScreen } from './NotFoundScreen';
import type { Routes } from './routes';
import { stackLayout } from './ScreenBoundary';
import { TAB_PATHS, Tabs, type TabRoutes } from './Tabs';

type StackRoutes = AccountRoutes &
  AiRoutes &
  ChordRoutes &
  CommunityRoutes &
  EditorRoutes &
  GameRoutes &
  HistoryRoutes &
  ViewerRoutes & { NotFound: undefined };

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackRoutes {
      Tabs: NavigatorScreenParams<TabRoutes>;
    }
  }
}

const routes = Object.entries({
  ...accountRoutes,
  ...aiRoutes,
  ...chordRoutes,
  ...communityRoutes,
  ...editorRoutes,
  ...gameRoutes,
  ...historyRoutes,
  ...viewerRoutes,
  NotFound: { path: '*', title: 'Page not found', screen: NotFoundScreen },
} satisfies Routes<StackRoutes>);

const Stack = createNativeStackNavigator();

// From iOS 26 a swipe anywhere would go back, also one across a chord or a neck.
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

const linkingFor = (
  webOrigin?: string,
): LinkingOptions<ReactNavigation.RootParamList> => ({
  prefixes: ['tonequilt://', ...(webOrigin ? [webOrigin] : [])],
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: { screens: TAB_PATHS },
      ...Object.fromEntries(routes.map(([name, { path }]) => [name, path])),
    },
  },
});

const documentTitle = {
  formatter: (options?: { title?: string }) =>
    options?.title ? `${options.title} · Tonequilt` : 'Tonequilt',
};

export function Navigator() {
  const { webOrigin, onReady, sound } = useServices();
  const palette = useTheme();
  const linking = useMemo(() => linkingFor(webOrigin), [webOrigin]);
  const theme = useMemo(
    () => ({
      ...DarkTheme,
      dark: palette.page === palettes.dark.page,
      colors: {
        primary: palette.accent,
        background: palette.page,
        card: palette.panel,
        text: palette.ink,
        border: palette.rule,
        notification: palette.caution,
      },
    }),
    [palette],
  );
  return (
    <NavigationContainer
      linking={linking}
      theme={theme}
      documentTitle={documentTitle}
      onReady={onReady}
    >
      <Stack.Navigator
        screenOptions={SCREEN_OPTIONS}
        screenLayout={stackLayout}
        screenListeners={{ blur: sound.stop, beforeRemove: sound.stop }}
      >
        <Stack.Screen name="Tabs" component={Tabs} />
        {routes.map(([name, { screen, title }]) => (
          <Stack.Screen
            key={name}
            name={name}
            component={screen as ComponentType}
            options={{ title }}
          />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
