import { create } from 'zustand';
import type { PickedRecording } from '../platform/contract';

/** Videos that another app has handed over, until New project takes them. */
export const useIncomingFiles = create<{ files: readonly PickedRecording[] }>(() => ({
  files: [],
}));
