import type { ListenForKeys } from './key-presses';

/**
 * Whether the focus was placed with Tab. A button that was merely clicked keeps the focus too, and
 * must not swallow the Space that was meant for the player.
 */
let tabbed = false;
addEventListener('keydown', ({ key }) => (tabbed ||= key === 'Tab'), true);
addEventListener('pointerdown', () => (tabbed = false), true);

function isForTarget({ target, key }: KeyboardEvent): boolean {
  if (document.querySelector('[aria-modal="true"]')) return true;
  if (!(target instanceof HTMLElement)) return false;
  if (target.matches('textarea, input:not([type="checkbox"])')) return true;
  if (!tabbed || target === document.body) return false;
  return target.matches('[role="slider"]') ? key.startsWith('Arrow') : [' ', 'Enter'].includes(key);
}

export const listenForKeys: ListenForKeys | null = (onPress) => {
  function onKeyDown(event: KeyboardEvent): void {
    if (isForTarget(event)) return;
    const { key, shiftKey: shift, repeat } = event;
    // Windows reports AltGr, which many layouts need for [ and ], as Control with Alt.
    const ctrl = (event.ctrlKey && !event.altKey) || event.metaKey;
    if (event.altKey && key.length > 1) return;
    if (!onPress({ key, ctrl, shift, repeat })) return;
    // The key would otherwise draw a focus ring around whatever was clicked last.
    if (!tabbed && event.target instanceof HTMLElement) event.target.blur();
    event.preventDefault();
    event.stopPropagation();
  }
  addEventListener('keydown', onKeyDown, true);
  return () => removeEventListener('keydown', onKeyDown, true);
};
