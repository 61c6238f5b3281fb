import type { Flag, Scores } from '../timeline/clip';

/** A flag's reason in plain words. */
export function explainFlag(flag: Flag, clip: Scores): string {
  switch (flag) {
    case 'possibleRally':
      return 'Possible rally, not in the reel.';
    case 'disagreement':
      return clip.audioScore > clip.videoScore
        ? 'Disagreement: it sounds like a rally but does not look like one.'
        : 'Disagreement: it looks like a rally but does not sound like one.';
    case 'lowConfidence':
      return 'Low confidence: this may not be a rally, or its ends may be off.';
  }
}
