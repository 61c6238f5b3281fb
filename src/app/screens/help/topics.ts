import { i18n } from '../../../core/i18n';

export interface Entry {
  readonly title: string;
  readonly text: string;
}

// The advice is that of docs/detection.md and docs/guide.md, for someone who reads neither.

export const filming = (): Entry[] => [
  {
    title: i18n.t('Stand behind an end line'),
    text: i18n.t('The middle of a side line, or a corner, also works. Aim at your own court.'),
  },
  {
    title: i18n.t('Show the whole court, and the air above it'),
    text: i18n.t(
      'Leave room up to twice the height of the net. Rallies are found by how the ball flies.',
    ),
  },
  {
    title: i18n.t('Keep the camera still'),
    text: i18n.t('Prop it up or use a tripod if you can, and do not follow the ball.'),
  },
  {
    title: i18n.t('Let it run'),
    text: i18n.t(
      'The pauses are cut out for you, and the long ones show where a set ends. If the camera makes several files, choose them all.',
    ),
  },
];

export const missedRallies = (): Entry[] => [
  {
    title: i18n.t('Look at the possible rallies'),
    text: i18n.t(
      'Review lists the ones that VolleyReel was unsure of. Accept those that are real.',
    ),
  },
  {
    title: i18n.t('Add one yourself'),
    text: i18n.t(
      'In Review, move to the serve, and choose More, then Add rally. Then set where it starts and ends.',
    ),
  },
  {
    title: i18n.t('Many missed, or rallies from another court?'),
    text: i18n.t(
      'In Review, choose More, then Change the game range. Leave out the warm-up, use Draw my court, and analyse again. Rallies that you have checked or changed stay as they are.',
    ),
  },
  {
    title: i18n.t('Not sure if any are missing?'),
    text: i18n.t(
      'In Score, type the result of a set. It tells you how many rallies are missing, and where to look.',
    ),
  },
  {
    title: i18n.t('Help us find them'),
    text: i18n.t(
      'When you have put the rallies right, choose Export, For other tools, then Save a detection report. The file holds no picture, sound or name, and goes nowhere unless you send it.',
    ),
  },
];

export const reelMaking = (): Entry[] => [
  {
    title: i18n.t('Choose your videos'),
    text: i18n.t(
      'Choose a whole day’s at once if you like. The queue analyses them one after another. If one recording holds several matches, Review offers to make a project of each.',
    ),
  },
  {
    title: i18n.t('Check the rallies'),
    text: i18n.t(
      'Review lists them, and flags the ones that need a look. You can start before the analysis has finished.',
    ),
  },
  {
    title: i18n.t('Watch and pick'),
    text: i18n.t(
      'Watch plays one rally after another. Swipe to skip, star the best, and tag who played and how. Share sends the rally that you are watching.',
    ),
  },
  {
    title: i18n.t('Make the reel'),
    text: i18n.t(
      'Export makes a video of every rally, or only of those that you picked. For one player’s rallies from several matches, go to Reels.',
    ),
  },
];

export const glossary = (): Entry[] => [
  { title: i18n.t('Rally'), text: i18n.t('The play from a serve until the ball is dead.') },
  {
    title: i18n.t('Reel'),
    text: i18n.t('A video of rallies, one after another. Your recording is never changed.'),
  },
  {
    title: i18n.t({ id: 'Flag (a mark on a doubtful rally)', message: 'Flag' }),
    text: i18n.t(
      'VolleyReel is unsure of this rally or point. Watch it, and correct it or choose Looks right.',
    ),
  },
  {
    title: i18n.t('Remove'),
    text: i18n.t('It is not a rally. It goes from the reel and from the score.'),
  },
  {
    title: i18n.t('Show in the reel'),
    text: i18n.t(
      'Switch this off, under Edit, for a real rally that you do not want in the reel. Its point still counts.',
    ),
  },
  {
    title: i18n.t('Time around rallies'),
    text: i18n.t('The padding: how much is kept before each serve and after each point.'),
  },
  { title: i18n.t('Side-out'), text: i18n.t('A rally won by the team that received the serve.') },
  { title: i18n.t('Break point'), text: i18n.t('A rally won by the team that served.') },
  {
    title: i18n.t('Project'),
    text: i18n.t(
      'One match: its recording, its rallies and its score. It is kept on this device only.',
    ),
  },
];
