import type { MediaEngine } from '../../media/engine';
import { createPhoneEngine } from '../../media/phone/engine';
import { host } from './phone/host';

export const engine: MediaEngine = createPhoneEngine(host);
