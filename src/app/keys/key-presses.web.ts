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
  if (target.matches('[role="slider"]')) return key.startsWith('Arrow');
  return tabbed && target !== document.body && (key === ' ' || key === 'Enter');
}

export const listenForKeys: ListenForKeys | null = (onPress) => {
  function onKeyDown(event: KeyboardEvent): void {
    if (isForTarget(event)) return;
    const { key, shiftKey: shift, repeat } = event;
    // Windows reports AltGr, which many layouts need for [ and ], as Control with Alt.
    const ctrl = (event.ctrlKey && !event.altKey) || event.metaKey;
    if (event.altKey && key.length > 1) return;
    if (!onPress({ key, ctrl, shift, repeat })) return;
    event.preventDefault();
    event.stopPropagation();
  }
  addEventListener('keydown', onKeyDown, true);
  return () => removeEventListener('keydown', onKeyDown, true);
};
