import type { HostInstance } from 'react-native';

/** A turn of the mouse's wheel, or a slide or a pinch on a trackpad. Distances are in points. */
export interface WheelTurn {
  /** The pointer's place in the view. */
  readonly x: number;
  readonly y: number;
  /** Above 1 to zoom in; 1 for a turn sideways. */
  readonly zoom: number;
  /** To the right; 0 for a turn that zooms. */
  readonly slide: number;
}

/** Takes the wheel over a view for itself, until the function returned is called. */
export type ListenForWheel = (view: HostInstance, onTurn: (turn: WheelTurn) => void) => () => void;

export const listenForWheel: ListenForWheel | null = null;
