/** The browser's decoders have threads of their own, or one piece of hardware to share. */
export const MAX_WORKERS = 4;
