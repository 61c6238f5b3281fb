import { createBrowserEngine } from '../../media/browser/engine';
import { openSource } from './browser/sources';
import { openTarget } from './browser/targets';

export const engine = createBrowserEngine({ resolveFile: openSource, resolveTarget: openTarget });
