import { createContext, useContext, useMemo } from 'react';
import { useStore } from 'zustand';
import type { Clip } from '../../../core/project';
import { useFilter } from '../../state/filter';
import { useProject } from '../../state/project';
import { useSettings } from '../../state/settings';
import { useSettledProject } from '../../state/settled-project';
import { clipsInGame, type Listing } from './listing';
import type { Session, SessionState } from './session';

export const SessionContext = createContext<Session | null>(null);

export function useSession(): Session {
  const session = useContext(SessionContext);
  if (!session) throw new Error('This belongs inside the Review screen.');
  return session;
}

export const useSessionState = <T>(select: (state: SessionState) => T): T =>
  useStore(useSession().store, select);

export function useSelectedClip(): Clip | undefined {
  const selectedId = useSessionState((state) => state.selectedId);
  return useProject(({ clips }) => clips.find(({ id }) => id === selectedId));
}

const useSettledClips = (): readonly Clip[] => useSettledProject().clips;

export function useSettledSelection(): Clip | undefined {
  const selectedId = useSessionState((state) => state.selectedId);
  return useSettledClips().find(({ id }) => id === selectedId);
}

export const useHasNoClips = (): boolean => !clipsInGame(useSettledProject()).clips.length;

export const useThreshold = (): number => useSettings((settings) => settings.confidenceThreshold);

export function useListing(): Listing {
  const view = useSessionState((state) => state.view);
  const order = useSessionState((state) => state.order);
  const filter = useFilter((state) => state.filter);
  const threshold = useThreshold();
  return useMemo(() => ({ view, order, filter, threshold }), [view, order, filter, threshold]);
}
