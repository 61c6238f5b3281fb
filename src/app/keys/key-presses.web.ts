import type { ListenForKeys } from './key-presses';

/**
 * Whether the focus was placed with Tab, and is still being used. A button keeps the focus after it
 * was clicked or pressed, or while the user goes on by shortcuts. It must not then swallow the Space
 * and Enter that are meant for the player and the next clip.
 */
let tabbed = false;
const PRESSING_KEYS = [' ', 'Enter'];

const pressesOnce = ({ target, key }: KeyboardEvent): boolean =>
  PRESSING_KEYS.includes(key) &&
  target instanceof HTMLElement &&
  target.matches('[role="button"]:not([data-repeats])');

addEventListener('pointerdown', () => (tabbed = false), true);
addEventListener('keyup', (event) => (tabbed &&= !pressesOnce(event)), true);
addEventListener(
  'keydown',
  (event) => {
    tabbed ||= event.key === 'Tab';
    // A browser would press the button again and again while Enter is held.
    if (event.repeat && event.key === 'Enter' && pressesOnce(event)) event.preventDefault();
  },
  true,
);

function isForTarget({ target, key }: KeyboardEvent): boolean {
  if (document.querySelector('[aria-modal="true"]')) return true;
  if (!(target instanceof HTMLElement)) return false;
  if (target.matches('textarea, input:not([type="checkbox"])')) return true;
  if (!tabbed || target === document.body) return false;
  return target.matches('[role="slider"]') ? key.startsWith('Arrow') : PRESSING_KEYS.includes(key);
}

export const listenForKeys: ListenForKeys | null = (onPress) => {
  function onKeyDown(event: KeyboardEvent): void {
    if (isForTarget(event)) return;
    const { key, shiftKey: shift, repeat } = event;
    // Windows reports AltGr, which many layouts need for [ and ], as Control with Alt.
    const ctrl = (event.ctrlKey && !event.altKey) || event.metaKey;
    if (event.altKey && key.length > 1) return;
    if (!onPress({ key, ctrl, shift, repeat })) return;
    // A focus ring would promise Enter and Space to a control that no longer gets them.
    tabbed = false;
    if (event.target instanceof HTMLElement) event.target.blur();
    event.preventDefault();
    event.stopPropagation();
  }
  addEventListener('keydown', onKeyDown, true);
  return () => removeEventListener('keydown', onKeyDown, true);
};
