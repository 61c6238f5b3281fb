import Hash from 'lucide-react-native/icons/hash';
import MonitorPlay from 'lucide-react-native/icons/monitor-play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Scissors from 'lucide-react-native/icons/scissors';
import Share from 'lucide-react-native/icons/share';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { countOf } from '../../../core/format';
import type { Clip } from '../../../core/project';
import { durationOf } from '../../../core/source';
import { formatTime } from '../../../core/time';
import { isPossible, needsReview } from '../../../core/timeline/clip';
import { Button } from '../../components/Button';
import { Caption, Text } from '../../components/Text';
import { Tool } from '../../components/Tool';
import { useRoutes } from '../../routes';
import { clipCountOf, cutFor, useProject } from '../../state/project';
import { LINE, makeStyles, SPACE } from '../../theme';
import { confirm, toggleRemoved } from './edits';
import { nextToCheck } from './order';
import {
  useSession,
  useSessionState,
  useSettledClips,
  useSettledSelection,
  useThreshold,
} from './session';

function onwardLabel(next: Clip, threshold: number): string {
  if (isPossible(next)) return 'next possible';
  return needsReview(next, threshold) ? 'next flagged' : 'next';
}

function verdictLabel(clip: Clip): string {
  if (clip.kept) return 'Looks right';
  return isPossible(clip) ? 'Accept' : 'Not a rally';
}

/** A filter can come to its end while other clips are still unchecked. */
function finishedLabel(clips: readonly Clip[]): string {
  const unchecked = clips.filter((clip) => !clip.reviewed).length;
  return unchecked ? `See the reel (${unchecked} unchecked)` : 'All checked. See the reel';
}

/** The buttons that confirm or remove the selected clip, within the thumb's reach. */
export function ClipDock({ withEdit }: { readonly withEdit: boolean }): ReactElement {
  const styles = useStyles();
  const session = useSession();
  const navigation = useRoutes();
  const threshold = useThreshold();
  const clips = useSettledClips();
  const clip = useSettledSelection();
  const filter = useSessionState((state) => state.filter);
  const editing = useSessionState((state) => state.panel === 'edit');
  const next = nextToCheck(clips, clip?.id ?? null, filter, threshold);
  const preview = (): void => navigation.navigate('Preview');
  const finished = !next && (!clip || clip.reviewed);
  const steps = [clip ? verdictLabel(clip) : 'Go on', next && onwardLabel(next, threshold)];
  const possible = clip !== undefined && isPossible(clip);
  const removed = clip?.kept === false && !possible;
  return (
    <View style={styles.dock}>
      <Tool
        icon={removed ? RotateCcw : X}
        label={removed ? 'Restore' : possible ? 'Not a rally' : 'Remove'}
        disabled={!clip}
        style={styles.verdict}
        onPress={() => toggleRemoved(session)}
      />
      {withEdit && (
        <Tool
          icon={Scissors}
          label="Edit"
          open={editing}
          style={styles.verdict}
          onPress={() => session.togglePanel('edit')}
        />
      )}
      <Button
        kind="primary"
        label={finished ? finishedLabel(clips) : steps.filter(Boolean).join(', ')}
        style={styles.main}
        onPress={finished ? preview : () => confirm(session, preview)}
      />
    </View>
  );
}

/** Replaces those buttons while the sliders hide the list. */
export function DoneDock(): ReactElement {
  const styles = useStyles();
  const session = useSession();
  return (
    <View style={styles.dock}>
      <Button
        kind="primary"
        label="Done"
        style={styles.main}
        onPress={() => session.togglePanel('length')}
      />
    </View>
  );
}

/** The reel's length, and the buttons that lead to the next screens. */
export function ReelBar(): ReactElement {
  const styles = useStyles();
  const session = useSession();
  const navigation = useRoutes();
  const adjusting = useSessionState((state) => state.panel === 'length');
  const empty = useProject((project) => cutFor(project).durationMs === 0);
  return (
    <View style={styles.bar}>
      <Total />
      <Tool
        icon={SlidersHorizontal}
        label="Length"
        open={adjusting}
        onPress={() => session.togglePanel('length')}
      />
      <Tool icon={Hash} label="Score" onPress={() => navigation.navigate('Score')} />
      <Tool
        icon={MonitorPlay}
        label="Preview"
        disabled={empty}
        onPress={() => navigation.navigate('Preview')}
      />
      <Tool icon={Share} label="Export" onPress={() => navigation.navigate('Export')} />
    </View>
  );
}

function Total(): ReactElement {
  const styles = useStyles();
  const total = useProject(
    (project) =>
      `${formatTime(durationOf(project.sources))} to ${formatTime(cutFor(project).durationMs)}`,
  );
  const rallies = useProject((project) => clipCountOf(cutFor(project)));
  return (
    <View style={styles.total}>
      <Text testID="total" variant="figure">
        {total}
      </Text>
      <Caption numberOfLines={1}>{countOf(rallies, 'rally', 'rallies')} in the reel</Caption>
    </View>
  );
}

const useStyles = makeStyles((colours) => ({
  dock: {
    flexDirection: 'row',
    paddingVertical: SPACE.s,
    paddingLeft: SPACE.s,
    paddingRight: SPACE.l,
    borderTopWidth: LINE.thick,
    borderColor: colours.text,
  },
  verdict: { minWidth: 62 },
  main: { flex: 1, marginLeft: SPACE.s },
  bar: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingLeft: SPACE.l,
    paddingRight: SPACE.s,
    borderTopWidth: LINE.thin,
    borderColor: colours.line,
  },
  total: { flexBasis: '38%', flexShrink: 1, justifyContent: 'center', paddingVertical: SPACE.xs },
}));
