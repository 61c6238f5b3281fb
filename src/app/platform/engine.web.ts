import { createBrowserEngine } from '../../media/browser/engine';
import { openSource } from './browser/sources';
import { outputFileOf } from './browser/targets';

export const engine = createBrowserEngine({ resolveFile: openSource, resolveTarget: outputFileOf });
