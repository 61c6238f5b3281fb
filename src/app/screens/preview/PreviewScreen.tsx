import { useCallback, useEffect, useMemo, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatPair } from '../../../core/format';
import { i18n } from '../../../core/i18n';
import type { Clip, Project } from '../../../core/project';
import type { ReelEntry } from '../../../core/reel/entries';
import { lengthOf } from '../../../core/span';
import { formatTime } from '../../../core/time';
import { Beside } from '../../components/Beside';
import { Button } from '../../components/Button';
import { FeaturesPending } from '../../components/FeaturesPending';
import { NumberedList } from '../../components/NumberedList';
import { Poster } from '../../components/Poster';
import { ProjectScreen } from '../../components/Screen';
import { Caption, Text } from '../../components/Text';
import { useAtPlayhead } from '../../player/reel';
import { entryIndexIn } from '../../player/reel/moments';
import { useRoutes } from '../../routes';
import { chooseRallies } from '../../state/export-choice';
import { SPACE } from '../../theme';
import { FramingChips } from '../export/setup/FramingChips';
import { changeSetup, useChosenReel, type ChosenReel } from '../export/use-chosen-reel';
import { PanelBlock, PanelBody, PanelFooter } from './Panel';
import { RallyRow } from './RallyRow';
import { Stage } from './Stage';
import { usePreview, type Preview } from './use-preview';

export function PreviewScreen(): ReactElement {
  const navigation = useRoutes();
  const chosen = useChosenReel();
  if (chosen.count) return <Playing chosen={chosen} />;
  return (
    <ProjectScreen
      title={i18n.t({ id: 'Preview (of the reel)', message: 'Preview' })}
      footer={
        <>
          {!chosen.isWhole && <ShowAll />}
          <Button
            kind="primary"
            label={i18n.t('Back to Review')}
            onPress={() => navigation.popTo('Review')}
          />
        </>
      }
    >
      <Poster title={i18n.t('The reel is empty')} message={chosen.whyEmpty} />
    </ProjectScreen>
  );
}

const ShowAll = (): ReactElement => (
  <Button label={i18n.t('Show all rallies')} onPress={() => chooseRallies('all')} />
);

function Playing({ chosen }: { readonly chosen: ChosenReel }): ReactElement {
  const navigation = useRoutes();
  const preview = usePreview(chosen.reel);
  const { player, plan, following } = preview;
  const hasBegun = useRef(false);
  useEffect(() => {
    if (!plan || hasBegun.current) return;
    hasBegun.current = true;
    player.play();
  }, [player, plan]);

  return (
    <ProjectScreen
      title={i18n.t({ id: 'Preview (of the reel)', message: 'Preview' })}
      layout="fill"
    >
      <Beside player={<Stage withTransport preview={preview} />}>
        <View style={styles.chips}>
          <FramingChips
            projects={chosen.reel.projects}
            options={chosen.setup.options}
            onChange={(options) => changeSetup({ options })}
          />
          {!chosen.isWhole && <ShowAll />}
        </View>
        {following && (
          <PanelBlock>
            <FeaturesPending state={following} />
          </PanelBlock>
        )}
        <PanelBody>
          <Entries preview={preview} />
        </PanelBody>
        <PanelFooter>
          <View style={styles.line}>
            <View style={styles.fill}>
              <Text testID="reel-length" variant="heading">
                {plan ? formatTime(plan.durationMs) : ' '}
              </Text>
              <Caption numberOfLines={2}>
                {[
                  i18n.t('{count, plural, one {# rally} other {# rallies}}', {
                    count: chosen.count,
                  }),
                  chosen.words,
                ]
                  .filter(Boolean)
                  .join(' · ')}
              </Caption>
            </View>
            <Button
              kind="primary"
              label={i18n.t({ id: 'Export (make the video)', message: 'Export' })}
              style={styles.fill}
              onPress={() => navigation.navigate('Export')}
            />
          </View>
        </PanelFooter>
      </Beside>
    </ProjectScreen>
  );
}

interface Listed {
  readonly entry: ReelEntry;
  readonly project: Project;
  readonly clip: Clip;
}

const keyOf = ({ clip }: Listed): string => clip.id;

function detailOf({ matchMs, score, joined }: ReelEntry): string {
  const from = i18n.t('From {time} in the match', { time: formatTime(matchMs, 1) });
  return [score && formatPair(score.points), from, joined && i18n.t('No cut before it')]
    .filter(Boolean)
    .join(' · ');
}

function Entries({ preview }: { readonly preview: Preview }): ReactElement {
  const { player, plan, reel } = preview;
  const current = useAtPlayhead(player, (shown, reelMs) =>
    shown ? entryIndexIn(shown, reelMs) : -1,
  );
  const project = reel.projects[0];
  const data = useMemo((): Listed[] => {
    const clips = new Map(project?.clips.map((clip) => [clip.id, clip]));
    return (plan?.entries ?? []).flatMap((entry) => {
      const clip = clips.get(entry.clipId);
      return project && clip ? { entry, project, clip } : [];
    });
  }, [plan, project]);
  const renderItem = useCallback(
    ({ item: { entry, project, clip } }: { item: Listed }) => (
      <RallyRow
        {...{ player, project, clip }}
        lengthMs={lengthOf(entry.reel)}
        detail={detailOf(entry)}
        onPlay={() => player.playRally(entry)}
      />
    ),
    [player],
  );
  return <NumberedList data={data} current={current} keyOf={keyOf} renderItem={renderItem} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACE.s,
    paddingHorizontal: SPACE.l,
    paddingVertical: SPACE.s,
  },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACE.m },
});
