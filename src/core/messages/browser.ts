import type { Wording } from './wording';

const WHAT_TO_USE =
  'On an iPhone, iPad or Mac, use Safari 26 or later. On Android, use Chrome. On a computer, a current Chrome, Edge or Firefox also works.';

/** What a browser cannot do. */
export const BROWSER = {
  browserLacksDecoders: `This browser cannot decode video, so it cannot find rallies or make a reel. ${WHAT_TO_USE}`,
  browserLacksEncoder: `This browser can find rallies, but it cannot write a reel. ${WHAT_TO_USE}`,
  browserLacksSound: `This browser cannot decode sound, so it cannot use a recording that has any. ${WHAT_TO_USE}`,
  browserLacksBasics: `This browser is too old for VolleyReel, or a security setting such as Lockdown Mode stops it. ${WHAT_TO_USE}`,
  reelWouldBeSilent: ({ name }: { name: string }) =>
    `This browser cannot decode the sound of ${name}, so the reel would be silent. Try another browser, or turn on Mute in Export for a reel without sound.`,
  tooManyToShare:
    'This browser will not share so much at once. Save the files, and attach them from the other app instead.',
} satisfies Wording;
