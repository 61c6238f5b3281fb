/** Input beyond these is refused at once. Each is set well above real use. */
export const LIMITS = {
  durationMs: 12 * 3_600_000,
  /** Either side of the picture, in pixels: 8K fits. */
  pictureSide: 8192,
  files: 100,
  clips: 10_000,
  tagsPerClip: 40,
  /** In characters. */
  noteLength: 500,
  /** An edit list or a project file. */
  documentBytes: 10_000_000,
} as const;
