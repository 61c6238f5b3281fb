import type { Flag, Scores } from '../timeline/clip';

/** A flag's reason in the few words that a row has room for. */
export const FLAG_NAMES: Record<Flag, string> = {
  possibleRally: 'Possible rally',
  disagreement: 'Sound and picture disagree',
  lowConfidence: 'May not be a rally',
};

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
