import { GRAPHS } from './graphs';

/**
 * The layout of the feature graphs' rows, which `training/vision` writes.
 *
 * "Pixels" are those of the analysed picture (see `analysisSize`): 512x288 for 16:9.
 * Sound row `n` describes the 100 ms that start at step `n`.
 */

/** Ball candidates in each step, best first. */
export const CANDIDATES = 12;
export const GRID_COLUMNS = 16;
export const GRID_ROWS = 9;
export const GRID_CELLS = GRID_COLUMNS * GRID_ROWS;

const PICTURE_BYTES = GRAPHS.picture.rowBytes;
const SOUND_BYTES = GRAPHS.sound.rowBytes;
const CANDIDATE_BYTES = 10;
const GRID_AT = CANDIDATES * CANDIDATE_BYTES;
const CAMERA_AT = GRID_AT + GRID_CELLS;

type CandidateField = (picture: Uint8Array, step: number, rank: number) => number;
type StepField = (rows: Uint8Array, step: number) => number;

const pictureByte = (picture: Uint8Array, step: number, at: number): number =>
  picture[step * PICTURE_BYTES + at] ?? 0;

const place =
  (at: number): CandidateField =>
  (picture, step, rank) =>
    (pictureByte(picture, step, rank * CANDIDATE_BYTES + at) * 256 +
      pictureByte(picture, step, rank * CANDIDATE_BYTES + at + 2)) /
    65536;

const travel =
  (at: number): CandidateField =>
  (picture, step, rank) =>
    (pictureByte(picture, step, rank * CANDIDATE_BYTES + at) - 128) / 2;

/** How likely a candidate is to be a moving ball, from 0 to 1. */
export const candidateScore: CandidateField = (picture, step, rank) =>
  pictureByte(picture, step, rank * CANDIDATE_BYTES) / 255;
/** A share of the picture's width. */
export const candidateX: CandidateField = place(1);
/** A share of the picture's height, from the top. */
export const candidateY: CandidateField = place(2);
/** In pixels. */
export const candidateRadius: CandidateField = (picture, step, rank) =>
  pictureByte(picture, step, rank * CANDIDATE_BYTES + 5) / 16;
/** The way to where the ball seems to be one step earlier, in pixels, had the camera kept still. */
export const candidateBackX: CandidateField = travel(6);
export const candidateBackY: CandidateField = travel(7);
/** The same for one step later. */
export const candidateAheadX: CandidateField = travel(8);
export const candidateAheadY: CandidateField = travel(9);

/**
 * The square root of the share of a grid cell that moves, from 0 to 1, with the camera's movement
 * and changes of exposure taken out. Cells run in reading order.
 */
export function motion(picture: Uint8Array, step: number, cell: number): number {
  return pictureByte(picture, step, GRID_AT + cell) / 255;
}

/** The mean luma, from 16 to 235; 0 in a row that was not analysed. */
export const brightness: StepField = (picture, step) => pictureByte(picture, step, CAMERA_AT + 4);
/** The luma's mean distance from `brightness`. Near 0, the picture is blank. */
export const contrast: StepField = (picture, step) => pictureByte(picture, step, CAMERA_AT + 5);

export function isAnalysed(picture: Uint8Array, step: number): boolean {
  return brightness(picture, step) > 0;
}

const shift =
  (at: number): StepField =>
  (picture, step) =>
    isAnalysed(picture, step) ? (pictureByte(picture, step, CAMERA_AT + at) - 128) / 4 : 0;

/** The way to where the whole scene lay one step earlier, in pixels, up to about 19. */
export const sceneBackX: StepField = shift(0);
export const sceneBackY: StepField = shift(1);
/** The same for one step later. */
export const sceneAheadX: StepField = shift(2);
export const sceneAheadY: StepField = shift(3);

/** How far the camera moves in a step, in pixels. Under about 0.5 on a tripod. */
export const shake: StepField = (picture, step) =>
  (Math.hypot(sceneBackX(picture, step), sceneBackY(picture, step)) +
    Math.hypot(sceneAheadX(picture, step), sceneAheadY(picture, step))) /
  2;

/** What the levels below read in silence, in decibels against a full-scale sine. */
export const SILENCE_DB = -100;

const soundField =
  (at: number, unit: number, zero = 0): StepField =>
  (sound, step) =>
    (sound[step * SOUND_BYTES + at] ?? 0) * unit + zero;

export const loudnessDb: StepField = soundField(0, 1 / 2, SILENCE_DB);
/** The level from 2 to 4.5 kHz. */
export const whistleBandDb: StepField = soundField(1, 1 / 2, SILENCE_DB);
/** The level from 0.4 to 2 kHz, where shouts and cheers are. */
export const crowdBandDb: StepField = soundField(2, 1 / 2, SILENCE_DB);
/** How likely it is that a whistle sounds, from 0 to 1, whatever its level. */
export const whistleScore: StepField = soundField(3, 1 / 255);
/** Meaningful only where `whistleScore` is high. Good to about 125 Hz. */
export const whistlePitchHz: StepField = soundField(4, 25);
/** The sharpest rise of 10 ms over the 60 ms before, in decibels. */
export const impactRiseDb: StepField = soundField(5, 1 / 4);
/** The level of the loudest 10 ms, weighted towards high pitches. */
export const impactLevelDb: StepField = soundField(6, 1 / 2, SILENCE_DB);
