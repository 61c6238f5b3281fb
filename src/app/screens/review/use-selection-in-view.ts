import type { LegendListRef } from '@legendapp/list/react-native';
import { useEffect, useEffectEvent, useRef, type RefObject } from 'react';
import type { RowData } from './ClipRow';
import type { Listing } from './listing';
import { useSession, useSessionState } from './use-session';

/** By this time the list has learnt how much of its height a panel took. */
const RESIZE_MS = 100;

/**
 * Scrolls to the selected row when the user asks for a clip or for another list, and never because
 * rows arrive. It follows playback only while the user has not scrolled away from it.
 */
export function useSelectionInView(
  list: RefObject<LegendListRef | null>,
  rows: readonly RowData[],
  listing: Listing,
): void {
  const { player } = useSession();
  const selectedId = useSessionState((state) => state.selectedId);
  const openings = useSessionState((state) => state.openings);
  const panel = useSessionState((state) => state.panel);
  const last = useRef({ selectedId, openings, listing });
  const indexOf = (id: string | null): number => rows.findIndex(({ clip }) => clip.id === id);
  function scrollToSelected(): void {
    const index = indexOf(selectedId);
    if (index >= 0) void list.current?.scrollIndexIntoView({ index, animated: false });
  }

  const reveal = useEffectEvent(() => {
    const before = last.current;
    last.current = { selectedId: selectedId ?? before.selectedId, openings, listing };
    const [index, lastIndex] = [indexOf(selectedId), indexOf(before.selectedId)];
    if (!list.current || index < 0) return;
    if (openings === before.openings && listing === before.listing) {
      const { start, end } = list.current.getState();
      const scrolledAway = lastIndex >= 0 && (lastIndex < start || lastIndex > end);
      if (index === lastIndex || (scrolledAway && player.store.getState().playing)) return;
    }
    scrollToSelected();
  });
  useEffect(() => reveal(), [selectedId, openings, listing]);

  const revealAnyway = useEffectEvent(scrollToSelected);
  useEffect(() => {
    if (!panel) return;
    const timer = setTimeout(revealAnyway, RESIZE_MS);
    return () => clearTimeout(timer);
  }, [panel]);
}
