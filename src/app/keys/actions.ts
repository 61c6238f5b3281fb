/* eslint-disable lingui/no-unlocalized-strings -- These name keys. The words that are shown are in words.ts. */

export type KeyGroup = 'play' | 'move' | 'edit' | 'help';

interface KeyAction {
  /** As `chordOf` writes them. The help shows them all. */
  readonly keys: readonly string[];
  readonly group: KeyGroup;
  /** Holding the key down repeats it. */
  readonly repeats?: true;
  /** What the help shows in place of a long run of keys. */
  readonly shown?: string;
}

/** Every shortcut in the app. A screen binds those that it has a use for. */
const ACTIONS = {
  toggle: { keys: ['Space'], group: 'play' },
  rewind: { keys: ['J'], group: 'play' },
  pause: { keys: ['K'], group: 'play' },
  forward: { keys: ['L'], group: 'play' },
  replay: { keys: ['R'], group: 'play' },
  slower: { keys: ['['], group: 'play' },
  faster: { keys: [']'], group: 'play' },
  endsOnly: { keys: ['E'], group: 'play' },
  watch: { keys: ['W'], group: 'play' },
  fullScreen: { keys: ['V'], group: 'play' },
  filter: { keys: ['/'], group: 'play' },
  leave: { keys: ['Escape'], group: 'play' },

  frameBack: { keys: [','], group: 'move', repeats: true },
  frameOn: { keys: ['.'], group: 'move', repeats: true },
  skipBack: { keys: ['←'], group: 'move', repeats: true },
  skipOn: { keys: ['→'], group: 'move', repeats: true },
  leapBack: { keys: ['Shift+←'], group: 'move', repeats: true },
  leapOn: { keys: ['Shift+→'], group: 'move', repeats: true },
  previous: { keys: ['↑'], group: 'move', repeats: true },
  next: { keys: ['↓'], group: 'move', repeats: true },
  previousEvent: { keys: ['↑'], group: 'move', repeats: true },
  nextEvent: { keys: ['↓'], group: 'move', repeats: true },
  // A presenter's remote sends PageUp and PageDown.
  previousRally: { keys: ['↑', 'PageUp'], group: 'move', repeats: true },
  nextRally: { keys: ['↓', 'PageDown'], group: 'move', repeats: true },
  zoomIn: { keys: ['+', '='], group: 'move', repeats: true },
  zoomOut: { keys: ['-'], group: 'move', repeats: true },
  zoomOff: { keys: ['0'], group: 'move' },
  look: { keys: ['W', 'A', 'S', 'D'], group: 'move', repeats: true },
  moveRing: { keys: ['↑', '←', '↓', '→'], group: 'move', repeats: true },

  confirm: { keys: ['Enter'], group: 'edit' },
  markIn: { keys: ['I'], group: 'edit' },
  markOut: { keys: ['O'], group: 'edit' },
  split: { keys: ['S'], group: 'edit' },
  add: { keys: ['A'], group: 'edit' },
  remove: { keys: ['Delete', 'Backspace'], group: 'edit' },
  leaveOut: { keys: ['X'], group: 'edit' },
  star: { keys: ['F'], group: 'edit' },
  tag: { keys: ['T'], group: 'edit' },
  note: { keys: ['N'], group: 'edit' },
  tagByNumber: { keys: [...'123456789'], shown: '1–9', group: 'edit' },
  addPlayer: { keys: ['P'], group: 'edit' },
  spotlight: { keys: ['O'], group: 'edit' },
  keepRing: { keys: ['Enter'], group: 'edit' },
  share: { keys: ['E'], group: 'edit' },
  flip: { keys: ['F'], group: 'edit' },
  pointToA: { keys: ['1'], group: 'edit' },
  pointToB: { keys: ['2'], group: 'edit' },
  deleteEvent: { keys: ['Delete', 'Backspace'], group: 'edit' },
  addEvent: { keys: ['A'], group: 'edit' },
  sideSwitch: { keys: ['S'], group: 'edit' },
  newSet: { keys: ['N'], group: 'edit' },
  result: { keys: ['R'], group: 'edit' },
  undo: { keys: ['Ctrl+Z'], group: 'edit', repeats: true },
  redo: { keys: ['Ctrl+Shift+Z', 'Ctrl+Y'], group: 'edit', repeats: true },

  help: { keys: ['?'], group: 'help' },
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
