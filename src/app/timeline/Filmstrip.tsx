import { memo, type ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import type { Sources } from '../../core/source';
import { lengthOf } from '../../core/span';
import { useStill } from '../use-still';
import { gridOf, xOf, type Scale } from './window';

interface Props {
  readonly sources: Sources;
  readonly scale: Scale;
  readonly height: number;
}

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
  const uri = useStill(sources, timeMs, height);
  return uri && <Image source={{ uri }} fadeDuration={0} style={styles.picture} />;
});

const styles = StyleSheet.create({
  tile: { position: 'absolute', top: 0 },
  picture: { flex: 1 },
});
