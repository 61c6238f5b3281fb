import { useEffect, type ReactNode } from 'react';
import { PALETTES } from '../theme';

/** While it is mounted, the browser's bar, scroll bars and focus ring suit a dark screen. */
export function DarkSystemBars(): ReactNode {
  useEffect(() => {
    // Of the page's theme colours, the first that applies wins. The page's style looks for the id.
    const colour = Object.assign(document.createElement('meta'), {
      id: 'dark-screen',
      name: 'theme-color',
      content: PALETTES.dark.background,
    });
    document.head.prepend(colour);
    return () => colour.remove();
  }, []);
  return null;
}
