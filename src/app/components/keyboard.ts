interface KeyEvent {
  readonly key: string;
  preventDefault(): void;
  stopPropagation(): void;
}

/**
 * Props that make a focused control answer to keys in a browser. Keys that it takes go no further,
 * so a screen's shortcuts do not fire as well. React Native's types lack the prop; phones ignore it.
 */
export const onKeys = (actions: Partial<Record<string, () => void>>): object => ({
  onKeyDown(event: KeyEvent) {
    const action = actions[event.key];
    if (!action) return;
    event.preventDefault();
    event.stopPropagation();
    action();
  },
});
