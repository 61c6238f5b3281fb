import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import type { Size } from '../../../core/geometry';
import type { Point } from '../../../core/project';
import { RING_RADIUS } from '../../../core/reel/overlays';
import { usePlayerState } from '../../player';
import { makeStyles, RADIUS } from '../../theme';
import { useCurrentClip, useWatch, useWatchState } from './session';

/** A stored ring shows this long before and after its moment. Watch does not stop for it. */
const SHOWN_MS = 300;

/** The spotlight that is being placed, and the rally's own as their moments pass. */
export function Rings({ picture }: { readonly picture: Size }): ReactElement {
  const styles = useStyles();
  const spotlights = useCurrentClip()?.spotlights;
  const draft = useWatchState((state) => state.spotlight?.point);
  const due = usePlayerState(
    useWatch().player,
    useShallow(({ timeMs }) =>
      spotlights?.filter((it) => Math.abs(it.matchMs - timeMs) < SHOWN_MS),
    ),
  );
  const size = 2 * RING_RADIUS * Math.min(picture.width, picture.height);
  const placeOf = ({ x, y }: Point): object => ({
    left: x * picture.width - size / 2,
    top: y * picture.height - size / 2,
    width: size,
    height: size,
  });
  return (
    <>
      {(draft ? [draft] : due)?.map((point, index) => (
        <View key={index} testID="ring" style={[styles.ring, placeOf(point)]} />
      ))}
    </>
  );
}

const useStyles = makeStyles((colours) => ({
  ring: {
    position: 'absolute',
    borderRadius: RADIUS.pill,
    borderWidth: 3,
    borderColor: colours.star,
    boxShadow: `0 0 6px ${colours.video}`,
  },
}));
