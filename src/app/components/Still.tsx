import Volleyball from 'lucide-react-native/icons/volleyball';
import type { ReactElement } from 'react';
import { Image, View, type StyleProp, type ViewStyle } from 'react-native';
import type { Sources } from '../../core/source';
import { makeStyles, useColours } from '../theme';
import { useStill } from '../use-still';

interface Props {
  /** Null where the recording cannot be read. */
  readonly sources: Sources | null;
  /** On the match's clock. */
  readonly timeMs: number;
  readonly height: number;
  readonly style?: StyleProp<ViewStyle>;
}

/** A picture from the recording, cropped to fill its box. */
export function Still({ sources, timeMs, height, style }: Props): ReactElement {
  const styles = useStyles();
  const { removed } = useColours();
  const uri = useStill(sources, timeMs, height);
  return (
    <View aria-hidden style={[styles.box, { height }, style]}>
      {uri ? (
        <Image source={{ uri }} fadeDuration={0} style={styles.image} />
      ) : (
        <Volleyball color={removed} />
      )}
    </View>
  );
}

const useStyles = makeStyles((colours) => ({
  box: {
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colours.video,
  },
  image: { width: '100%', height: '100%' },
}));
