import { LibreFranklin_600SemiBold } from '@expo-google-fonts/libre-franklin/600SemiBold';
import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import type { Painter } from '../../media/graphics/painter';
import { skiaPainter } from '../../media/graphics/skia';

/** Draws the scoreboard. Skia starts only then, so a match without a score never pays for it. */
export async function loadPainter(): Promise<Painter> {
  const { Skia } = await import('@shopify/react-native-skia');
  const { localUri, uri } = await Asset.fromModule(LibreFranklin_600SemiBold).downloadAsync();
  return skiaPainter(Skia, Skia.Data.fromBytes(await new File(localUri ?? uri).bytes()));
}
