interface KeyAction {
  /** As `chordOf` writes them. The help shows them all. */
  readonly keys: readonly string[];
  readonly label: string;
  readonly group: 'Play' | 'Move' | 'Edit' | 'Help';
  /** Holding the key down repeats it. */
  readonly repeats?: true;
  /** What the help shows in place of a long run of keys. */
  readonly shown?: string;
}

/** Every shortcut in the app. A screen binds those that it has a use for. */
const ACTIONS = {
  toggle: { keys: ['Space'], label: 'Play or pause', group: 'Play' },
  rewind: { keys: ['J'], label: 'Rewind; again for faster', group: 'Play' },
  pause: { keys: ['K'], label: 'Pause', group: 'Play' },
  forward: { keys: ['L'], label: 'Play; again for faster', group: 'Play' },
  replay: { keys: ['R'], label: 'Play the clip from its start', group: 'Play' },
  slower: { keys: ['['], label: 'Slower', group: 'Play' },
  faster: { keys: [']'], label: 'Faster', group: 'Play' },
  endsOnly: { keys: ['E'], label: 'Play only the ends of rallies', group: 'Play' },
  watch: { keys: ['W'], label: 'Watch in full screen', group: 'Play' },
  fullScreen: { keys: ['V'], label: 'Full screen, or back to the window', group: 'Play' },
  filter: { keys: ['/'], label: 'Choose which rallies to watch', group: 'Play' },
  leave: { keys: ['Escape'], label: 'Leave', group: 'Play' },

  frameBack: { keys: [','], label: 'One frame back', group: 'Move', repeats: true },
  frameOn: { keys: ['.'], label: 'One frame on', group: 'Move', repeats: true },
  skipBack: { keys: ['←'], label: 'One second back', group: 'Move', repeats: true },
  skipOn: { keys: ['→'], label: 'One second on', group: 'Move', repeats: true },
  leapBack: { keys: ['Shift+←'], label: 'Ten seconds back', group: 'Move', repeats: true },
  leapOn: { keys: ['Shift+→'], label: 'Ten seconds on', group: 'Move', repeats: true },
  previous: { keys: ['↑'], label: 'Previous clip', group: 'Move', repeats: true },
  next: { keys: ['↓'], label: 'Next clip', group: 'Move', repeats: true },
  previousEvent: { keys: ['↑'], label: 'Previous point', group: 'Move', repeats: true },
  nextEvent: { keys: ['↓'], label: 'Next point', group: 'Move', repeats: true },
  // A presenter's remote sends PageUp and PageDown.
  previousRally: { keys: ['↑', 'PageUp'], label: 'Previous rally', group: 'Move', repeats: true },
  nextRally: { keys: ['↓', 'PageDown'], label: 'Next rally', group: 'Move', repeats: true },
  zoomIn: { keys: ['+', '='], label: 'Zoom in', group: 'Move', repeats: true },
  zoomOut: { keys: ['-'], label: 'Zoom out', group: 'Move', repeats: true },
  zoomOff: { keys: ['0'], label: 'Show the whole picture', group: 'Move' },
  look: {
    keys: ['W', 'A', 'S', 'D'],
    label: 'Look around when zoomed in',
    group: 'Move',
    repeats: true,
  },
  moveRing: { keys: ['↑', '←', '↓', '→'], label: 'Move the ring', group: 'Move', repeats: true },

  confirm: { keys: ['Enter'], label: 'Looks right, or accept; then next', group: 'Edit' },
  markIn: { keys: ['I'], label: 'Start at the playhead', group: 'Edit' },
  markOut: { keys: ['O'], label: 'End at the playhead', group: 'Edit' },
  split: { keys: ['S'], label: 'Split at the playhead', group: 'Edit' },
  add: { keys: ['A'], label: 'Add a rally', group: 'Edit' },
  remove: { keys: ['Delete', 'Backspace'], label: 'Remove, restore or dismiss', group: 'Edit' },
  leaveOut: { keys: ['X'], label: 'Show in the reel, or not', group: 'Edit' },
  star: { keys: ['F'], label: 'Star', group: 'Edit' },
  tag: { keys: ['T'], label: 'Tags and note', group: 'Edit' },
  note: { keys: ['N'], label: 'Write a note', group: 'Edit' },
  tagByNumber: {
    keys: [...'123456789'],
    shown: '1–9',
    label: 'The tag with that number',
    group: 'Edit',
  },
  addPlayer: { keys: ['P'], label: 'Add a player', group: 'Edit' },
  spotlight: { keys: ['O'], label: 'Ring a player with a spotlight', group: 'Edit' },
  keepRing: { keys: ['Enter'], label: 'Keep the spotlight', group: 'Edit' },
  share: { keys: ['E'], label: 'Share this rally', group: 'Edit' },
  flip: { keys: ['F'], label: 'Flip the point', group: 'Edit' },
  pointToA: { keys: ['1'], label: 'Point to team A', group: 'Edit' },
  pointToB: { keys: ['2'], label: 'Point to team B', group: 'Edit' },
  deleteEvent: { keys: ['Delete', 'Backspace'], label: 'No point, or delete', group: 'Edit' },
  addEvent: { keys: ['A'], label: 'Add at the playhead', group: 'Edit' },
  sideSwitch: { keys: ['S'], label: 'Insert a side switch', group: 'Edit' },
  newSet: { keys: ['N'], label: 'Start a new set', group: 'Edit' },
  result: { keys: ['R'], label: "Type the set's result", group: 'Edit' },
  undo: { keys: ['Ctrl+Z'], label: 'Undo', group: 'Edit', repeats: true },
  redo: { keys: ['Ctrl+Shift+Z', 'Ctrl+Y'], label: 'Redo', group: 'Edit', repeats: true },

  help: { keys: ['?'], label: 'Show these keys', group: 'Help' },
} as const satisfies Record<string, KeyAction>;

export type ActionName = keyof typeof ACTIONS;

/** Each of their keys does something else, so they are told its place among them. */
const SERIES = ['look', 'moveRing', 'tagByNumber'] as const;
type SeriesName = (typeof SERIES)[number];
const isSeries = (name: ActionName): name is SeriesName => SERIES.some((own) => own === name);

export type KeyActions = {
  [Name in ActionName]?: Name extends SeriesName ? (place: number) => unknown : () => unknown;
};

export interface KeyPress {
  /** The character typed, or the key's name, as a browser gives it. */
  readonly key: string;
  /** Control, or Command on a Mac. */
  readonly ctrl: boolean;
  readonly shift: boolean;
  readonly repeat: boolean;
}

const KEY_NAMES: Record<string, string> = {
  ' ': 'Space',
  ArrowLeft: '←',
  ArrowRight: '→',
  ArrowUp: '↑',
  ArrowDown: '↓',
};

function chordOf({ key, ctrl, shift }: KeyPress): string {
  const name = KEY_NAMES[key] ?? (key.length === 1 ? key.toUpperCase() : key);
  // Which signs need Shift depends on the keyboard's layout, so for them it does not count.
  const isSign = !(key in KEY_NAMES) && !/^[a-z]/i.test(key);
  return `${ctrl ? 'Ctrl+' : ''}${shift && !isSign ? 'Shift+' : ''}${name}`;
}

export const ACTION_LIST = Object.entries(ACTIONS) as [ActionName, KeyAction][];

/** Runs the action that a key stands for. Returns whether the key is one of those bound. */
export function runKey(actions: KeyActions, press: KeyPress): boolean {
  const chord = chordOf(press);
  const [name, action] =
    ACTION_LIST.find(([bound, { keys }]) => actions[bound] && keys.includes(chord)) ?? [];
  if (!name || !action) return false;
  if (press.repeat && !action.repeats) return true;
  if (isSeries(name)) actions[name]?.(action.keys.indexOf(chord));
  else actions[name]?.();
  return true;
}
