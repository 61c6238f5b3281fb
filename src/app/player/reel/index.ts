export { entryIn, isSameRally } from './moments';
export type { ReelPlayer } from './reel-player';
export { ReelView } from './ReelView';
export {
  useAtPlayhead,
  useReelClock,
  useReelPlayer,
  useShownEntry,
  useShownPlan,
} from './use-reel-player';
