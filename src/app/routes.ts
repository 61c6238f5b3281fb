import {
  createNavigationContainerRef,
  useNavigation,
  type NavigatorScreenParams,
} from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { newId } from './state/ids';

export type TabRoutes = { Projects: undefined; Reels: undefined; Settings: undefined };

/** The screens of a project take no id: they all show the open one. */
export type Routes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  NewProject: undefined;
  GameRange: undefined;
  Analysis: undefined;
  Review: undefined;
  /** Plays the rallies of the current filter, from this one or else the first. */
  Watch: { clipId?: string } | undefined;
  Score: undefined;
  Stats: undefined;
  Preview: undefined;
  Export: undefined;
  Relink: undefined;
  DeviceCheck: undefined;
  /** A saved reel. It needs no open project. */
  Reel: { reelId: string };
  Queue: undefined;
  Help: undefined;
};

export const JOB_SCREENS = { analysis: 'Analysis', export: 'Export' } as const;

export type Navigation = NativeStackNavigationProp<Routes>;

export const navigationRef = createNavigationContainerRef<Routes>();

export const useRoutes = (): Navigation => useNavigation<Navigation>();

/** Replaces the whole stack, leaving the list of projects at the bottom for Back to reach. */
export function startAt(...names: (keyof Routes)[]): void {
  // The stack keeps its identity, or a browser's history would lose count of its depth.
  const state = navigationRef.getRootState();
  if (!state) return;
  const fresh = names.map((name) => ({ name, key: `${name}-${newId()}` }));
  const routes = [...state.routes.slice(0, 1), ...fresh];
  navigationRef.resetRoot({ ...state, routes, index: names.length });
}
