import type { LinkingOptions } from '@react-navigation/native';
import type { Routes } from '../routes';

/**
 * Gives each screen an entry in the browser's history, so that its Back button works. The path never
 * changes, which lets any static host serve the app from any folder. A load starts at Projects.
 */
export const linking: LinkingOptions<Routes> | undefined = {
  prefixes: [],
  getPathFromState: ({ routes }) =>
    location.pathname + (routes.length > 1 ? `?screen=${routes.at(-1)?.name}` : ''),
  getStateFromPath: () => undefined,
};
