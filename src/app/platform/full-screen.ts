export interface FullScreen {
  /** Works only just after a tap or a key. Otherwise nothing happens. */
  enter(): void;
  leave(): void;
  isOn(): boolean;
  /** Tells of each change, the user's own too, until the function returned is called. */
  onChange(listener: () => void): () => void;
}

/** A phone app has the whole screen already. */
export const fullScreen: FullScreen | null = null;
