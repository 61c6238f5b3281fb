import { formatBytes } from '../format';
import { formatTime } from '../time';
import type { Wording } from './wording';

/** Planning, encoding and writing a reel, and its lists and timelines. */
export const REEL = {
  noRallyFits: ({ targetMs }: { targetMs: number }) =>
    `No whole rally fits in ${formatTime(targetMs)}. Allow more time.`,
  tooShortForYouTube:
    'This reel is too short for YouTube chapters, which must be three of 10 seconds or more.',

  missingLetters: ({ names }: { names: readonly string[] }) =>
    `No font on this device has all the letters of "${names.join('" and "')}", so the scoreboard would show boxes in their place.`,
  missingLettersInText: ({ texts }: { texts: readonly string[] }) =>
    `No font on this device has all the letters of "${texts.join('" and "')}", so the reel would show boxes in their place.`,
  overlayNotDrawn: 'This device could not draw the scoreboard or the text.',
  overlayOutside: 'The scoreboard or the text does not fit the picture.',

  notFastStill: 'A title card or a spotlight has to be drawn.',
  notFastCaption: 'Captions have to be drawn into the picture.',
  notFastZoomed: 'Zooming in crops every frame.',
  notFastOverlay: 'The scoreboard has to be drawn into every frame.',
  notFastCropped: 'A vertical reel crops every frame.',
  notFastResized: 'The picture has to be resized.',
  notFastHdr: 'The recording is HDR, and its colours have to be converted.',
  notFastCodec: 'The recording is not H.264, so its picture has to be converted.',
  notFastInterlaced: 'The recording is interlaced, and its picture has to be converted.',
  notFastProfile: 'The recording is a kind of H.264 that not every player could play if copied.',
  notFastMixedFiles: 'The files were recorded with different settings.',
  notFastChangingSize: 'The picture changes its size midway, and has to be fitted.',
  notFastNoKeyFrame: 'No clip holds a key frame from which the picture could be copied.',
  notFastEncoder: 'This device cannot join its own frames to those of the recording.',
  notFastOnPhone: "A phone's own encoder makes every reel, so there is no faster way here.",
  notFastSizeLimit: 'The picture has to be made smaller to fit the size.',

  reelCannotFit: ({
    maxBytes,
    durationMs,
    mostMs,
  }: Record<'maxBytes' | 'durationMs' | 'mostMs', number>) =>
    `A reel of ${formatTime(durationMs)} does not fit in ${formatBytes(maxBytes)}, which holds about ${formatTime(mostMs)} at most. Choose fewer rallies, or allow a larger file.`,
  reelDamaged: ({ name, places }: { name: string; places: string }) =>
    `The recording of "${name}" is damaged at ${places}. The reel freezes, smears or falls silent there.`,
  noFramesInReel: 'The recording has no frames in the kept clips.',
  allFramesDamaged: 'The picture of every kept clip is damaged and cannot be decoded.',
  encodingFailed: ({ detail }: { detail: string }) =>
    `This device could not encode the reel (${detail}). Try a lower resolution.`,
  browserCannotEncode: ({ width, height }: { width: number; height: number }) =>
    `This browser cannot write a video of ${width} × ${height}. Choose a lower resolution, or use Chrome or Edge on a computer.`,
  diskFilledUp:
    'The disk filled up while the reel was being written. Free some space, or choose a lower resolution.',
  reelTooLargeForDisk:
    'The reel is larger than any file that this disk can hold. Save it somewhere else.',
  reelNotWritable: ({ detail }: { detail: string }) =>
    `The reel cannot be written there (${detail}). Save it somewhere else.`,
} satisfies Wording;
