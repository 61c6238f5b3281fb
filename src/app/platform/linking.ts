import type { LinkingOptions } from '@react-navigation/native';
import type { Routes } from '../routes';

/** The phone app takes no links. */
export const linking: LinkingOptions<Routes> | undefined = undefined;
