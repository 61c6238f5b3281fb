import { useCallback, useEffect, useMemo, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { countOf } from '../../../core/format';
import { entryIndexAt } from '../../../core/reel/entries';
import { reelCentreAt } from '../../../core/reel/items';
import { planOf } from '../../../core/reel/plan';
import { isCropped, VERTICAL_ASPECT } from '../../../core/reel/size';
import { formatTime } from '../../../core/time';
import { Beside } from '../../components/Beside';
import { Button } from '../../components/Button';
import { FeaturesPending } from '../../components/FeaturesPending';
import { Poster } from '../../components/Poster';
import { ProjectScreen } from '../../components/Screen';
import { ShapeChoice } from '../../components/ShapeChoice';
import { Caption, Text } from '../../components/Text';
import { Keys } from '../../keys';
import {
  Overlays,
  playerKeys,
  PlayerView,
  reelClock,
  Scrubber,
  Transport,
  usePlayer,
} from '../../player';
import { useRoutes } from '../../routes';
import { useFeatures } from '../../state/features';
import { useCut, useProject } from '../../state/project';
import { useReelShape } from '../../state/reel';
import { LINE, makeStyles, SPACE, useLayout } from '../../theme';
import { EntryList } from './EntryList';

/** The most of a phone's height that the picture takes. */
const PICTURE_SHARE = 0.45;
/** Further than this into a clip, Previous leads to its own start, as on a music player. */
const RESTART_MS = 2000;

export function PreviewScreen(): ReactElement {
  const navigation = useRoutes();
  if (useCut().segments.length) return <Reel />;
  return (
    <ProjectScreen
      title="Preview"
      footer={
        <Button kind="primary" label="Back to Review" onPress={() => navigation.popTo('Review')} />
      }
    >
      <Poster
        title="The reel is empty"
        message="No clip is kept. In Review, accept a possible rally, restore a clip or add a rally."
      />
    </ProjectScreen>
  );
}

function Reel(): ReactElement {
  const styles = useStyles();
  const navigation = useRoutes();
  const { wide } = useLayout();
  const window = useWindowDimensions();
  const project = useProject();
  const [source] = project.sources;
  const shape = useReelShape((state) => state.shape);
  const cropped = isCropped(source, shape);
  const analysis = useFeatures(cropped);
  const features = cropped && analysis.status === 'ready' ? analysis.features : undefined;
  const plan = useMemo(() => planOf(project, { shape }, features), [project, shape, features]);
  const { segments, entries, durationMs } = plan;
  const player = usePlayer(project.sources, segments);
  const clock = useMemo(() => reelClock(plan), [plan]);
  useEffect(() => player.play(), [player]);
  const centreOfMatch = useCallback(
    (matchMs: number) => reelCentreAt(plan.items, clock.fromMatch(matchMs)),
    [plan, clock],
  );
  const centre = features && centreOfMatch;

  const jump = (by: 1 | -1): void => {
    const index = entryIndexAt(entries, player.timeMs);
    const restart = by < 0 && player.timeMs - (entries[index]?.matchMs ?? 0) > RESTART_MS;
    const entry = entries[Math.max(0, restart ? index : index + by)];
    if (entry) player.seek(entry.matchMs);
  };
  const keys = { ...playerKeys(player), previous: () => jump(-1), next: () => jump(1) };

  const aspect = centre ? VERTICAL_ASPECT : source.width / source.height;
  const height = Math.min(window.width / aspect, window.height * PICTURE_SHARE);
  const picture = (
    <>
      <PlayerView player={player} centreAt={centre} style={wide ? styles.fill : { height }}>
        <Overlays player={player} overlays={plan.overlays} clock={clock} />
      </PlayerView>
      <View style={styles.margins}>
        <Scrubber player={player} clock={clock} label="Position in the reel">
          {segments.slice(1).map(({ reelStartMs }) => (
            <View
              key={reelStartMs}
              style={[styles.cut, { left: `${(100 * reelStartMs) / durationMs}%` }]}
            />
          ))}
        </Scrubber>
      </View>
      <Transport player={player} clock={clock} onJump={jump} />
    </>
  );
  return (
    <ProjectScreen title="Preview" layout="fill" actions={<Keys withButton actions={keys} />}>
      <Beside player={picture}>
        <View style={[styles.summary, !wide && styles.lined]}>
          <View style={styles.total}>
            <Text testID="reel-length" variant="title">
              {formatTime(durationMs)}
            </Text>
            <Caption>
              {countOf(entries.length, 'clip')} in {countOf(segments.length, 'segment')}
            </Caption>
          </View>
          {isCropped(source, 'vertical') && <ShapeChoice />}
        </View>
        {cropped && analysis.status !== 'ready' && (
          <View style={styles.summary}>
            <View style={styles.fill}>
              <FeaturesPending state={analysis} />
            </View>
          </View>
        )}
        <EntryList player={player} entries={entries} />
        <View style={[styles.footer, styles.lined]}>
          <Button kind="primary" label="Export" onPress={() => navigation.navigate('Export')} />
        </View>
      </Beside>
    </ProjectScreen>
  );
}

const useStyles = makeStyles((colours) => ({
  fill: { flex: 1 },
  margins: { paddingHorizontal: SPACE.l },
  cut: { position: 'absolute', top: 0, bottom: 0, width: 1, backgroundColor: colours.textMuted },
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACE.s,
    paddingHorizontal: SPACE.l,
    paddingVertical: SPACE.s,
    borderBottomWidth: LINE.thin,
    borderBottomColor: colours.line,
  },
  total: { flexGrow: 1 },
  lined: { borderTopWidth: LINE.thick, borderTopColor: colours.text },
  footer: { paddingHorizontal: SPACE.l, paddingVertical: SPACE.s },
}));
