import { LibreFranklin_400Regular } from '@expo-google-fonts/libre-franklin/400Regular';
import { LibreFranklin_600SemiBold } from '@expo-google-fonts/libre-franklin/600SemiBold';
import { LibreFranklin_800ExtraBold } from '@expo-google-fonts/libre-franklin/800ExtraBold';
import { loadAsync } from 'expo-font';
import { FONT } from './theme';

/** Text falls back to the system's font, which is no reason not to start. */
export const loadFonts = (): Promise<void> =>
  loadAsync({
    [FONT.regular]: LibreFranklin_400Regular,
    [FONT.semibold]: LibreFranklin_600SemiBold,
    [FONT.heavy]: LibreFranklin_800ExtraBold,
  }).catch(() => undefined);
