export interface Entry {
  readonly title: string;
  readonly text: string;
}

// The advice is that of docs/detection.md and docs/guide.md, for someone who reads neither.

export const FILMING: readonly Entry[] = [
  {
    title: 'Stand behind an end line',
    text: 'The middle of a side line, or a corner, also works. Aim at your own court.',
  },
  {
    title: 'Show the whole court, and the air above it',
    text: 'Leave room up to twice the height of the net. Rallies are found by how the ball flies.',
  },
  {
    title: 'Keep the camera still',
    text: 'Prop it up or use a tripod if you can, and do not follow the ball.',
  },
  {
    title: 'Let it run',
    text: 'The pauses are cut out for you, and the long ones show where a set ends. If the camera makes several files, choose them all.',
  },
];

export const MISSED: readonly Entry[] = [
  {
    title: 'Look at the possible rallies',
    text: 'Review lists the ones that VolleyReel was unsure of. Accept those that are real.',
  },
  {
    title: 'Add one yourself',
    text: 'In Review, move to the serve, and choose More, then Add rally. Then set where it starts and ends.',
  },
  {
    title: 'Many missed, or another court’s found?',
    text: 'In Review, choose More, then Change the game range. Leave out the warm-up, use Draw my court, and analyse again. Rallies that you have checked or changed stay as they are.',
  },
  {
    title: 'Not sure if any are missing?',
    text: 'In Score, type the result of a set. It tells you how many rallies are missing, and where to look.',
  },
];

export const WORDS: readonly Entry[] = [
  { title: 'Rally', text: 'The play from a serve until the ball is dead.' },
  {
    title: 'Reel',
    text: 'A video of rallies, one after another. Your recording is never changed.',
  },
  {
    title: 'Flag',
    text: 'VolleyReel is unsure of this rally or point. Watch it, and correct it or choose Looks right.',
  },
  { title: 'Remove', text: 'It is not a rally. It goes from the reel and from the score.' },
  {
    title: 'Leave out',
    text: 'It is a rally, but you do not want it in the reel. Its point still counts.',
  },
  {
    title: 'Star and tag',
    text: 'Star the best rallies, and tag who played and how. Then make a reel of only those.',
  },
  { title: 'Side-out', text: 'A rally won by the team that received the serve.' },
  { title: 'Break point', text: 'A rally won by the team that served.' },
  {
    title: 'Project',
    text: 'One match: its recording, its rallies and its score. It is kept on this device only.',
  },
];
