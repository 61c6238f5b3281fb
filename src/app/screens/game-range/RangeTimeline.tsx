import FastForward from 'lucide-react-native/icons/fast-forward';
import Rewind from 'lucide-react-native/icons/rewind';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { i18n } from '../../../core/i18n';
import type { Span } from '../../../core/span';
import { playableSpans } from '../../../core/timeline/range';
import { IconButton } from '../../components/Button';
import { PlayButton, Transport } from '../../player';
import { useProject } from '../../state/project';
import { LINE, SPACE, useColours, useLayout } from '../../theme';
import { lanesOf } from '../../timeline/Backdrop';
import { Overview } from '../../timeline/Overview';
import { blocksPath } from '../../timeline/paths';
import { Strip } from '../../timeline/Strip';
import type { Viewport } from '../../timeline/viewport';
import { TrackMarks } from './Marks';

interface Props {
  readonly viewport: Viewport;
  /** The section that is being marked, if one is. */
  readonly draft: Span | null;
  /** Proposed matches. They show in place of the game range. */
  readonly matches: readonly Span[] | undefined;
}

const LANES = { compact: lanesOf(36, 6, 24), roomy: lanesOf(64, 8, 40) };
const LEAP_MS = 10_000;

/** What moves the playhead: the buttons, the zoomed strip of pictures, and the whole recording. */
export function RangeTimeline({ viewport, draft, matches }: Props): ReactElement {
  const { player } = viewport;
  const project = useProject();
  const colours = useColours();
  const { wide, short } = useLayout();
  const lanes = LANES[wide && !short ? 'roomy' : 'compact'];
  const everything = { top: LINE.thin, height: lanes.height - LINE.thick };
  return (
    <>
      {!short && (
        <Transport player={player}>
          <IconButton
            repeats
            icon={Rewind}
            label={i18n.t('Ten seconds back')}
            onPress={() => player.skip(-LEAP_MS)}
          />
          <IconButton
            repeats
            icon={FastForward}
            label={i18n.t('Ten seconds on')}
            onPress={() => player.skip(LEAP_MS)}
          />
        </Transport>
      )}
      <Strip
        viewport={viewport}
        lanes={lanes}
        marks={(scale) => (
          <Svg width={scale.width} height={lanes.height} style={styles.layer}>
            <Path
              d={blocksPath(scale, matches ?? playableSpans(project), lanes.clips)}
              fill={colours.kept}
            />
            {draft && (
              <Path
                d={blocksPath(scale, [draft], everything)}
                fill={colours.scrim}
                stroke={colours.text}
                strokeWidth={LINE.thick}
              />
            )}
          </Svg>
        )}
      />
      <View style={styles.row}>
        {short && <PlayButton player={player} />}
        <Overview viewport={viewport} label={i18n.t('Position in the recording')} zooms>
          <TrackMarks project={project} draft={draft} />
        </Overview>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute' },
  row: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: SPACE.xs },
});
