/** In pixels. */
export interface Size {
  readonly width: number;
  readonly height: number;
}

/** In pixels, from the top left. */
export interface Box extends Size {
  readonly x: number;
  readonly y: number;
}
