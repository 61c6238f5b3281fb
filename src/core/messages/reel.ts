import { formatBytes } from '../format';
import { i18n } from '../i18n';
import { formatTime } from '../time';
import { quoteAll } from './lists';
import type { Wording } from './wording';

/** Planning, encoding and writing a reel, and its lists and timelines. */
export const REEL = {
  noRallyFits: ({ targetMs }: { targetMs: number }) =>
    i18n.t('No whole rally fits in {length}. Allow more time.', { length: formatTime(targetMs) }),
  tooShortForYouTube: () =>
    i18n.t(
      'This reel is too short for YouTube chapters, which must be at least three, of 10 seconds or more each.',
    ),

  missingLetters: ({ names }: { names: readonly string[] }) =>
    i18n.t(
      'No font on this device has all the letters of {names}, so the scoreboard would show boxes in their place.',
      { names: quoteAll(names) },
    ),
  missingLettersInText: ({ texts }: { texts: readonly string[] }) =>
    i18n.t(
      'No font on this device has all the letters of {texts}, so the reel would show boxes in their place.',
      { texts: quoteAll(texts) },
    ),
  overlayNotDrawn: () => i18n.t('This device could not draw the scoreboard or the text.'),
  overlayOutside: () => i18n.t('The scoreboard or the text does not fit the picture.'),

  notFastStill: () => i18n.t('A title card or a spotlight has to be drawn.'),
  notFastCaption: () => i18n.t('Captions have to be drawn into the picture.'),
  notFastZoomed: () => i18n.t('Zooming in crops every frame.'),
  notFastOverlay: () => i18n.t('The scoreboard has to be drawn into every frame.'),
  notFastCropped: () => i18n.t('A vertical reel crops every frame.'),
  notFastResized: () => i18n.t('The picture has to be resized.'),
  notFastHdr: () => i18n.t('The recording is HDR, and its colours have to be converted.'),
  notFastCodec: () => i18n.t('The recording is not H.264, so its picture has to be converted.'),
  notFastInterlaced: () =>
    i18n.t('The recording is interlaced, and its picture has to be converted.'),
  notFastProfile: () =>
    i18n.t('The recording is a kind of H.264 that not every player could play if copied.'),
  notFastMixedFiles: () => i18n.t('The files were recorded with different settings.'),
  notFastChangingSize: () => i18n.t('The picture changes its size midway, and has to be fitted.'),
  notFastNoKeyFrame: () =>
    i18n.t('No clip holds a key frame from which the picture could be copied.'),
  notFastEncoder: () => i18n.t('This device cannot join its own frames to those of the recording.'),
  notFastOnPhone: () =>
    i18n.t("A phone's own encoder makes every reel, so there is no faster way here."),
  notFastSizeLimit: () => i18n.t('The picture has to be made smaller to fit the size.'),

  reelCannotFit: ({
    maxBytes,
    durationMs,
    mostMs,
  }: Record<'maxBytes' | 'durationMs' | 'mostMs', number>) =>
    i18n.t(
      'A reel of {length} does not fit in {size}, which holds about {longest} at most. Choose fewer rallies, or allow a larger file.',
      { length: formatTime(durationMs), size: formatBytes(maxBytes), longest: formatTime(mostMs) },
    ),
  reelDamaged: ({ name, places }: { name: string; places: string }) =>
    i18n.t(
      'The recording of "{name}" is damaged at {places}. The reel freezes, smears or falls silent there.',
      { name, places },
    ),
  noFramesInReel: () => i18n.t('The recording has no frames in the kept clips.'),
  allFramesDamaged: () =>
    i18n.t('The picture of every kept clip is damaged and cannot be decoded.'),
  encodingFailed: ({ detail }: { detail: string }) =>
    i18n.t('This device could not encode the reel ({detail}). Try a lower resolution.', { detail }),
  browserCannotEncode: ({ width, height }: { width: number; height: number }) =>
    i18n.t(
      'This browser cannot write a video of {width} × {height}. Choose a lower resolution, or use Chrome or Edge on a computer.',
      { width, height },
    ),
  diskFilledUp: () =>
    i18n.t(
      'The disk filled up while the reel was being written. Free some space, or choose a lower resolution.',
    ),
  reelTooLargeForDisk: () =>
    i18n.t('The reel is larger than any file that this disk can hold. Save it somewhere else.'),
  reelNotWritable: ({ detail }: { detail: string }) =>
    i18n.t('The reel cannot be written there ({detail}). Save it somewhere else.', { detail }),
} satisfies Wording;
