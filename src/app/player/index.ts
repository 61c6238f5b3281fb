export { reelClock } from './clock';
export type { Player } from './player';
export { playerKeys } from './player-keys';
export { PlayerView } from './PlayerView';
export { Scrubber } from './Scrubber';
export { Transport } from './Transport';
export { usePlayer, usePlayerState, usePlayhead } from './use-player';
export { Overlays } from './Overlays';
