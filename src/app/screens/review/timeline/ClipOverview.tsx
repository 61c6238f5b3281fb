import { memo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { unanalysedSpans } from '../../../../core/analysed';
import { i18n } from '../../../../core/i18n';
import { useSettledProject } from '../../../state/settled-project';
import { useColours } from '../../../theme';
import { Overview } from '../../../timeline/Overview';
import { blocksPath, hatchPath } from '../../../timeline/paths';
import { useSession } from '../use-session';
import { Rallies } from './Blocks';

const LANE = { top: 5, height: 11 };
const TRACK = { top: 0, height: LANE.top + LANE.height };

/** The whole match with its rallies, hatched where it has not been read. */
export function ClipOverview({ zooms }: { readonly zooms: boolean }): ReactElement {
  const { viewport } = useSession();
  return (
    <Overview viewport={viewport} label={i18n.t('Position in the match')} zooms={zooms}>
      <AllRallies durationMs={viewport.durationMs} />
    </Overview>
  );
}

const AllRallies = memo(function AllRallies({ durationMs }: { durationMs: number }): ReactElement {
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

const styles = StyleSheet.create({ fill: { flex: 1 } });
