import { i18n } from '../i18n';
import type { Wording } from './wording';

const withWhatToUse = (problem: string): string =>
  `${problem} ${i18n.t('On an iPhone, iPad or Mac, use Safari 26 or later. On Android, use Chrome. On a computer, a current Chrome, Edge or Firefox also works.')}`;

/** What a browser cannot do. */
export const BROWSER = {
  browserLacksDecoders: () =>
    withWhatToUse(
      i18n.t('This browser cannot decode video, so it cannot find rallies or make a reel.'),
    ),
  browserLacksEncoder: () =>
    withWhatToUse(i18n.t('This browser can find rallies, but it cannot write a reel.')),
  browserLacksSound: () =>
    withWhatToUse(
      i18n.t('This browser cannot decode sound, so it cannot use a recording that has any.'),
    ),
  browserLacksBasics: () =>
    withWhatToUse(
      i18n.t(
        'This browser is too old for VolleyReel, or a security setting such as Lockdown Mode stops it.',
      ),
    ),
  reelWouldBeSilent: ({ name }: { name: string }) =>
    i18n.t(
      'This browser cannot decode the sound of {name}, so the reel would be silent. Try another browser, or turn on Mute in Export for a reel without sound.',
      { name },
    ),
  tooManyToShare: () =>
    i18n.t(
      'This browser will not share so much at once. Save the files, and attach them from the other app instead.',
    ),
} satisfies Wording;
