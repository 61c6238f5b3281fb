import {
  createNavigationContainerRef,
  useNavigation,
  type NavigatorScreenParams,
} from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

export type TabRoutes = { Projects: undefined; Settings: undefined };

/** The screens of a project take no id: they all show the open one. */
export type Routes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  NewProject: undefined;
  GameRange: undefined;
  Analysis: undefined;
  Review: undefined;
  Score: undefined;
  Preview: undefined;
  Export: undefined;
  Relink: undefined;
  DeviceCheck: undefined;
};

export type Navigation = NativeStackNavigationProp<Routes>;

export const navigationRef = createNavigationContainerRef<Routes>();

export const useRoutes = (): Navigation => useNavigation<Navigation>();

/** Replaces the whole stack, leaving the list of projects at the bottom for Back to reach. */
export function startAt(...names: (keyof Routes)[]): void {
  const key = navigationRef.getRootState()?.routes[0]?.key;
  navigationRef.resetRoot({
    index: names.length,
    routes: [{ key, name: 'Tabs' }, ...names.map((name) => ({ name }))],
  });
}
