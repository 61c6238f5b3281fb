import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import {
  DefaultTheme,
  NavigationContainer,
  useNavigationState,
  useRoute,
  type Theme,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { DarkScreen } from './components/DarkScreen';
import { TabBar } from './components/TabBar';
import { useLanguage } from './language';
import { linking } from './platform/linking';
import { navigationRef, startAt, type Routes, type TabRoutes } from './routes';
import { AnalysisScreen } from './screens/analysis/AnalysisScreen';
import { DeviceCheckScreen } from './screens/device-check/DeviceCheckScreen';
import { ExportScreen } from './screens/export/ExportScreen';
import { GameRangeScreen } from './screens/game-range/GameRangeScreen';
import { HelpScreen } from './screens/help/HelpScreen';
import { NewProjectScreen } from './screens/new-project/NewProjectScreen';
import { PreviewScreen } from './screens/preview/PreviewScreen';
import { ProjectsScreen } from './screens/projects/ProjectsScreen';
import { QueueScreen } from './screens/queue/QueueScreen';
import { ReelScreen } from './screens/reels/ReelScreen';
import { ReelsScreen } from './screens/reels/ReelsScreen';
import { RelinkScreen } from './screens/relink/RelinkScreen';
import { ReviewScreen } from './screens/review/ReviewScreen';
import { ScoreScreen } from './screens/score/ScoreScreen';
import { SettingsScreen } from './screens/settings/SettingsScreen';
import { StatsScreen } from './screens/stats/StatsScreen';
import { WatchScreen } from './screens/watch/WatchScreen';
import { useOpenProject } from './state/project';
import { useColours, useLayout, useScheme } from './theme';

const Tab = createBottomTabNavigator<TabRoutes>();
const Stack = createNativeStackNavigator<Routes>();

/** In a browser, the tab at the back would otherwise stay within reach of the Tab key. */
function TabPage({ children }: { readonly children: ReactNode }): ReactElement {
  const { key } = useRoute();
  const isChosen = useNavigationState(({ routes, index }) => routes[index]?.key === key);
  return <View style={{ flex: 1, display: isChosen ? 'flex' : 'none' }}>{children}</View>;
}

function Tabs(): ReactElement {
  const { wide } = useLayout();
  // The language changes only in Settings, when the tabs are all that is mounted.
  const language = useLanguage();
  return (
    <Tab.Navigator
      tabBar={(props) => <TabBar key={language} {...props} />}
      screenOptions={{ headerShown: false, tabBarPosition: wide ? 'left' : 'bottom' }}
      screenLayout={({ children }) => <TabPage key={language}>{children}</TabPage>}
    >
      <Tab.Screen name="Projects" component={ProjectsScreen} />
      <Tab.Screen name="Reels" component={ReelsScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}

/** A browser's Forward button can lead back to the screens of a project that has been deleted. */
function NeedsProject({ children }: { readonly children: ReactNode }): ReactNode {
  const isOpen = useOpenProject((state) => state.project !== null);
  useEffect(() => {
    if (!isOpen) startAt();
  }, [isOpen]);
  return isOpen ? children : null;
}

const dark = (screen: ReactNode): ReactElement => <DarkScreen>{screen}</DarkScreen>;

export function Navigator(): ReactElement {
  const { background, text, accentText, line } = useColours();
  const theme: Theme = {
    ...DefaultTheme,
    dark: useScheme() === 'dark',
    colors: {
      background: background,
      card: background,
      text: text,
      border: line,
      primary: accentText,
      notification: accentText,
    },
  };
  const animation = useReducedMotion() ? 'none' : 'default';
  // Only the edge swipes back: a swipe from anywhere would fight the scrubbers and sliders.
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      linking={linking}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator
        screenOptions={{ headerShown: false, fullScreenGestureEnabled: false, animation }}
      >
        <Stack.Screen name="Tabs" component={Tabs} />
        <Stack.Screen name="NewProject" component={NewProjectScreen} />
        <Stack.Screen name="DeviceCheck" component={DeviceCheckScreen} />
        <Stack.Screen name="Queue" component={QueueScreen} />
        <Stack.Screen name="Help" component={HelpScreen} />
        <Stack.Screen
          name="Reel"
          component={ReelScreen}
          layout={({ children }) => dark(children)}
        />
        <Stack.Group screenLayout={({ children }) => <NeedsProject>{children}</NeedsProject>}>
          <Stack.Screen name="Analysis" component={AnalysisScreen} />
          <Stack.Screen name="Stats" component={StatsScreen} />
          <Stack.Screen name="Relink" component={RelinkScreen} />
        </Stack.Group>
        <Stack.Group screenLayout={({ children }) => dark(<NeedsProject>{children}</NeedsProject>)}>
          <Stack.Screen name="GameRange" component={GameRangeScreen} />
          <Stack.Screen name="Review" component={ReviewScreen} />
          <Stack.Screen name="Watch" component={WatchScreen} />
          <Stack.Screen name="Score" component={ScoreScreen} />
          <Stack.Screen name="Preview" component={PreviewScreen} />
          <Stack.Screen name="Export" component={ExportScreen} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
