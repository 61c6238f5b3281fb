import { memo, useEffect, useState, type ReactElement } from 'react';
import { Image, PixelRatio, StyleSheet, View } from 'react-native';
import { piecesOf, type Sources } from '../../../../core/source';
import { lengthOf } from '../../../../core/span';
import { thumbnails } from '../../../platform/thumbnails';
import { gridOf, xOf, type Scale } from './window';

interface Props {
  readonly sources: Sources;
  readonly scale: Scale;
  readonly height: number;
}

/** A tile that is zoomed or scrolled past sooner than this is never decoded. */
const LINGER_MS = 120;

/** Pictures along the window. Their times are powers of two apart, so a zoom keeps many of them. */
export const Filmstrip = memo(function Filmstrip({ sources, scale, height }: Props): ReactElement {
  const naturalWidth = Math.max(height, (height * sources[0].width) / sources[0].height);
  const tileMs = 2 ** Math.round(Math.log2((lengthOf(scale.window) * naturalWidth) / scale.width));
  const width = Math.ceil((tileMs * scale.width) / lengthOf(scale.window));
  return (
    <>
      {gridOf(scale.window, tileMs).map((timeMs) => (
        <View key={timeMs} style={[styles.tile, { left: xOf(scale, timeMs), width, height }]}>
          <Picture sources={sources} timeMs={timeMs} height={height} />
        </View>
      ))}
    </>
  );
});

const Picture = memo(function Picture(props: Omit<Props, 'scale'> & { readonly timeMs: number }) {
  const { sources, timeMs, height } = props;
  const [uri, setUri] = useState<string | null>(null);
  useEffect(() => {
    const [piece] = piecesOf(sources, { startMs: timeMs, endMs: timeMs + 1 });
    if (!piece) return;
    const wanted = new AbortController();
    const pixels = PixelRatio.getPixelSizeForLayoutSize(height);
    const timer = setTimeout(() => {
      void thumbnails.at(piece.file.uri, piece.startMs, pixels, wanted.signal).then(setUri);
    }, LINGER_MS);
    return () => {
      clearTimeout(timer);
      wanted.abort();
    };
  }, [sources, timeMs, height]);
  return uri && <Image source={{ uri }} fadeDuration={0} style={styles.picture} />;
});

const styles = StyleSheet.create({
  tile: { position: 'absolute', top: 0 },
  picture: { flex: 1 },
});
