import { create } from 'zustand';
import type { ReelShape } from '../../core/reel/size';

/** Preview and Export share it, so that what is exported is what was last seen. */
export const useReelShape = create<{ shape: ReelShape }>(() => ({ shape: 'wide' }));

export const setReelShape = (shape: ReelShape): void => useReelShape.setState({ shape });
