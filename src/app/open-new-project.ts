import type { PickedRecording } from './platform/contract';
import { navigationRef, startAt } from './routes';
import { useIncomingFiles } from './state/incoming-files';

function show(): void {
  if (navigationRef.getCurrentRoute()?.name !== 'NewProject') startAt('NewProject');
}

/** Opens New project with these videos chosen. It may be called before the first screen shows. */
export function openNewProject(picked: readonly PickedRecording[]): void {
  useIncomingFiles.setState(({ files }) => ({ files: [...files, ...picked] }));
  if (navigationRef.isReady()) return show();
  const stopListening = navigationRef.addListener('ready', () => {
    stopListening();
    show();
  });
}
