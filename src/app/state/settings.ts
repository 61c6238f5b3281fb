import { create } from 'zustand';
import { DEFAULT_SETTINGS, type Settings } from '../../core/settings';
import { save } from './saving';

export const useSettings = create<Settings>(() => DEFAULT_SETTINGS);

export function changeSettings(change: Partial<Settings>): void {
  useSettings.setState(change);
  const settings = useSettings.getState();
  void save('settings', (library) => library.saveSettings(settings));
}
