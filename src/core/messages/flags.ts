import { i18n } from '../i18n';
import type { Flag, Scores } from '../timeline/clip';

/** A flag's reason in the few words that a row has room for. */
export function nameFlag(flag: Flag): string {
  switch (flag) {
    case 'possibleRally':
      return i18n.t('Possible rally');
    case 'disagreement':
      return i18n.t('Sound and picture disagree');
    case 'lowConfidence':
      return i18n.t('May not be a rally');
  }
}

/** A flag's reason in plain words. */
export function explainFlag(flag: Flag, clip: Scores): string {
  switch (flag) {
    case 'possibleRally':
      return i18n.t('Possible rally, not in the reel.');
    case 'disagreement':
      return clip.audioScore > clip.videoScore
        ? i18n.t('Disagreement: it sounds like a rally but does not look like one.')
        : i18n.t('Disagreement: it looks like a rally but does not sound like one.');
    case 'lowConfidence':
      return i18n.t('Low confidence: this may not be a rally, or its ends may be off.');
  }
}
