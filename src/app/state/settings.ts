import { create } from 'zustand';
import { DEFAULT_SETTINGS, type Settings } from '../../core/settings';
import { save } from './saving';

export const useSettings = create<Settings>(() => DEFAULT_SETTINGS);

let unsaved: Settings | undefined;

/** The latest settings, while the database does not have them yet. */
export const unsavedSettings = (): Settings | undefined => unsaved;

export function changeSettings(change: Partial<Settings>): void {
  useSettings.setState(change);
  const settings = (unsaved = useSettings.getState());
  void save('settings', async (library) => {
    await library.saveSettings(settings);
    if (unsaved === settings) unsaved = undefined;
  });
}
