import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { i18n } from '../../core/i18n';
import { lengthOf } from '../../core/span';
import { IconButton } from '../components/Button';
import { Scrubber } from '../player';
import { LINE, makeStyles, RADIUS, SPACE } from '../theme';
import { useWindow, ZOOM_STEP, type Viewport } from './viewport';
import { MIN_WINDOW_MS } from './window';

interface Props {
  readonly viewport: Viewport;
  readonly label: string;
  /** Marks the strip's window on the track, and puts a zoom button at either end. */
  readonly zooms: boolean;
  /** Marks inside the track. */
  readonly children: ReactNode;
}

/** The whole recording as one track. */
export function Overview({ viewport, label, zooms, children }: Props): ReactElement {
  const styles = useStyles();
  const { player, durationMs } = viewport;
  const windowMs = useStore(viewport.store, (window) => Math.round(lengthOf(window)));
  const track = (
    <Scrubber player={player} label={label}>
      {children}
      {zooms && <WindowMark viewport={viewport} />}
    </Scrubber>
  );
  if (!zooms) return <View style={styles.fill}>{track}</View>;
  return (
    <View style={styles.row}>
      <IconButton
        repeats
        icon={ZoomOut}
        label={i18n.t('Zoom out')}
        disabled={windowMs >= durationMs}
        onPress={() => viewport.zoom(1 / ZOOM_STEP)}
      />
      <View style={styles.fill}>{track}</View>
      <IconButton
        repeats
        icon={ZoomIn}
        label={i18n.t('Zoom in')}
        disabled={windowMs <= MIN_WINDOW_MS}
        onPress={() => viewport.zoom(ZOOM_STEP)}
      />
    </View>
  );
}

function WindowMark({ viewport }: Pick<Props, 'viewport'>): ReactElement {
  const styles = useStyles();
  const window = useWindow(viewport);
  const percent = (timeMs: number): `${number}%` => `${(100 * timeMs) / viewport.durationMs}%`;
  const place = { left: percent(window.startMs), width: percent(lengthOf(window)) };
  return <View style={[styles.window, place]} />;
}

const useStyles = makeStyles((colours) => ({
  row: { flex: 1, flexDirection: 'row' },
  fill: { flex: 1 },
  window: {
    position: 'absolute',
    top: -SPACE.xs,
    bottom: -SPACE.xs,
    borderRadius: RADIUS.s / 2,
    borderWidth: LINE.thin,
    borderColor: colours.text,
  },
}));
