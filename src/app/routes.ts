import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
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

export const useRoutes = (): Navigation => useNavigation<Navigation>();

/** Shows a screen with only the tabs beneath it, so that Back leads to the list of projects. */
export function startAt(navigation: Navigation, name: keyof Routes): void {
  navigation.reset({ index: 1, routes: [{ name: 'Tabs' }, { name }] });
}
