import type { ReactElement } from 'react';
import { View } from 'react-native';
import { GestureDetector, usePanGesture, useTapGesture } from 'react-native-gesture-handler';
import type { Size } from '../../../core/geometry';
import { i18n } from '../../../core/i18n';
import type { Point } from '../../../core/project';
import { itemAt, windowCentreAt } from '../../../core/reel/items';
import { keptInside } from '../../../core/reel/placement';
import { tappedIn, type Tapped } from '../../../core/reel/points';
import { onKeys } from '../../components/keyboard';
import type { ReelPlayer } from '../../player/reel';
import { placeIn } from '../../player/reel/framing';
import { LINE, makeStyles } from '../../theme';

/* What lies over the picture while the user adjusts the rally that it shows. */

interface Props {
  readonly player: ReelPlayer;
  readonly picture: Size;
}

const ACTIVATE = [{ name: 'activate' }];
const ADJUST = [{ name: 'increment' }, { name: 'decrement' }];

/** A key or a screen reader has no place to tap, so it rings the middle of the picture. */
export function PlacingSpotlight(
  props: Props & { readonly onPlace: (tapped: Tapped) => void },
): ReactElement {
  const { player, picture, onPlace } = props;
  const styles = useStyles();
  const place = (tap: Point): void => {
    const tapped = player.plan && tappedIn(player.plan, player.timeMs, tap);
    if (tapped) onPlace(tapped);
  };
  const tap = useTapGesture({
    disableReanimated: true,
    maxDistance: 12,
    onActivate: ({ x, y }) => place({ x: x / picture.width, y: y / picture.height }),
  });
  const inMiddle = (): void => place({ x: 0.5, y: 0.5 });
  return (
    <GestureDetector gesture={tap}>
      <View
        accessible
        tabIndex={0}
        role="button"
        aria-label={i18n.t('Place the spotlight')}
        accessibilityActions={ACTIVATE}
        onAccessibilityAction={inMiddle}
        {...onKeys({ Enter: inMiddle })}
        style={styles.cover}
      />
    </GestureDetector>
  );
}

/** How far a key moves the picture, as a share of what is shown. */
const KEY_STEP = 0.1;

export function Aiming(props: Props & { readonly onAim: (aim: Point) => void }): ReactElement {
  const { player, picture, onAim } = props;
  const styles = useStyles();

  /** Moves the picture by so many points. */
  function drag(right: number, down: number): void {
    const { plan, aim } = player.reel.getState();
    const item = plan && itemAt(plan.items, player.timeMs);
    if (!plan || !item) return;
    const from = aim ?? windowCentreAt(item, player.timeMs);
    const place = placeIn(item, plan, picture);
    const centre = {
      x: from.x - (right / place.width) * item.window.width,
      y: from.y - (down / place.height) * item.window.height,
    };
    player.reel.setState({ aim: keptInside(centre, item.window) });
  }

  function drop(): void {
    const { aim } = player.reel.getState();
    if (aim) onAim(aim);
  }

  const pan = usePanGesture({
    disableReanimated: true,
    minDistance: 2,
    onActivate: () => player.pause(),
    onUpdate: ({ changeX, changeY }) => drag(changeX, changeY),
    onDeactivate: drop,
  });
  const look = (right: number, down: number): void => {
    drag(-right * KEY_STEP * picture.width, -down * KEY_STEP * picture.height);
    drop();
  };
  return (
    <GestureDetector gesture={pan}>
      <View
        accessible
        tabIndex={0}
        role="group"
        aria-label={i18n.t('Aim of the picture')}
        accessibilityActions={ADJUST}
        onAccessibilityAction={({ nativeEvent }) =>
          look(nativeEvent.actionName === 'increment' ? 1 : -1, 0)
        }
        {...onKeys({
          ArrowLeft: () => look(-1, 0),
          ArrowRight: () => look(1, 0),
          ArrowUp: () => look(0, -1),
          ArrowDown: () => look(0, 1),
        })}
        style={styles.cover}
      />
    </GestureDetector>
  );
}

const useStyles = makeStyles((colours) => ({
  cover: {
    position: 'absolute',
    inset: 0,
    borderWidth: LINE.thick,
    borderColor: colours.accent,
    cursor: 'pointer',
  },
}));
