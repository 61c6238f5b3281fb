import { findRallies } from '../../core/detection/find-rallies';
import { servesIn } from '../../core/score/serves';

/** Long enough for the screen to show that scoring has begun. */
const PAINT_MS = 50;

/** A phone's scrolling and animations have their own thread, and go on meanwhile. */
const afterPaint =
  <Given extends unknown[], Found>(work: (...given: Given) => Found) =>
  async (...given: Given): Promise<Found> => {
    await new Promise((resolve) => setTimeout(resolve, PAINT_MS));
    return work(...given);
  };

export const find = afterPaint(findRallies);
export const findServes = afterPaint(servesIn);
