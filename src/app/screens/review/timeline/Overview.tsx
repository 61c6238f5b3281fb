import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { memo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { unanalysedSpans } from '../../../../core/analysed';
import { durationOf } from '../../../../core/source';
import { lengthOf } from '../../../../core/span';
import { IconButton } from '../../../components/Button';
import { Scrubber } from '../../../player';
import { LINE, makeStyles, RADIUS, SPACE, useColours } from '../../../theme';
import { useSession, useSessionState, useSettledProject } from '../use-session';
import { Rallies } from './Blocks';
import { blocksPath, hatchPath } from './paths';
import { MIN_WINDOW_MS } from './window';

export const ZOOM_STEP = 2;
const LANE = { top: 5, height: 11 };
const TRACK = { top: 0, height: LANE.top + LANE.height };

/** The whole match, hatched where it has not been read. If it `zooms`, the strip's window is marked on it, between the two buttons. */
export function Overview({ zooms }: { readonly zooms: boolean }): ReactElement {
  const styles = useStyles();
  const session = useSession();
  const durationMs = durationOf(session.player.sources);
  const windowMs = useSessionState(({ window }) => Math.round(lengthOf(window)));
  const track = (
    <Scrubber player={session.player} label="Position in the match">
      <AllRallies durationMs={durationMs} />
      {zooms && <WindowMark durationMs={durationMs} />}
    </Scrubber>
  );
  if (!zooms) return <View style={styles.fill}>{track}</View>;
  return (
    <View style={styles.row}>
      <IconButton
        repeats
        icon={ZoomOut}
        label="Zoom out"
        disabled={windowMs >= durationMs}
        onPress={() => session.zoom(1 / ZOOM_STEP)}
      />
      <View style={styles.fill}>{track}</View>
      <IconButton
        repeats
        icon={ZoomIn}
        label="Zoom in"
        disabled={windowMs <= MIN_WINDOW_MS}
        onPress={() => session.zoom(ZOOM_STEP)}
      />
    </View>
  );
}

const AllRallies = memo(function AllRallies({ durationMs }: { durationMs: number }): ReactElement {
  const styles = useStyles();
  const { background, outline } = useColours();
  const project = useSettledProject();
  const unread = unanalysedSpans(project);
  const [width, setWidth] = useState(0);
  const scale = { window: { startMs: 0, endMs: durationMs }, width };
  return (
    <View style={styles.fill} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      <Svg width={width} height={TRACK.height}>
        {width > 0 && (
          <>
            <Path testID="unread" d={blocksPath(scale, unread, TRACK)} fill={background} />
            <Path d={hatchPath(scale, unread, TRACK)} stroke={outline} />
            <Rallies scale={scale} lane={LANE} clips={project.clips} />
          </>
        )}
      </Svg>
    </View>
  );
});

function WindowMark({ durationMs }: { readonly durationMs: number }): ReactElement {
  const styles = useStyles();
  const window = useSessionState((state) => state.window);
  const percent = (timeMs: number): `${number}%` => `${(100 * timeMs) / durationMs}%`;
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
