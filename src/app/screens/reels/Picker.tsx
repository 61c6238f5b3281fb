import CircleCheck from 'lucide-react-native/icons/circle-check';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import { useCallback, useEffect, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { filterRallies } from '../../../core/filter';
import { i18n } from '../../../core/i18n';
import type { Clip, Project } from '../../../core/project';
import { specOfPicks } from '../../../core/reel/spec';
import { resolvePicks } from '../../../core/saved-reels/resolve';
import { picksOf, playedAt, type SavedReel } from '../../../core/saved-reels/saved-reel';
import { Beside } from '../../components/Beside';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { Tool } from '../../components/Tool';
import { useShownEntry } from '../../player/reel';
import type { Reel } from '../../state/reel-plan';
import { changeReel, reelWithId, storeReel } from '../../state/reels';
import { SPACE } from '../../theme';
import { onlyPlayerOf } from '../export/use-chosen-reel';
import { PanelBlock, PanelFooter } from '../preview/Panel';
import { RallyList } from '../preview/RallyList';
import { RallyRow } from '../preview/RallyRow';
import { Stage } from '../preview/Stage';
import { usePreview } from '../preview/use-preview';
import { MissingRecordings } from './Missing';
import { newReel } from './new-reel';
import { PickFilters, type Search } from './PickFilters';
import { useMatches } from './use-matches';

interface Props {
  readonly reelId: string;
  /** Undefined until its first rally is picked. */
  readonly reel: SavedReel | undefined;
  readonly onDone: () => void;
}

interface Candidate {
  readonly project: Project;
  readonly clip: Clip;
  readonly isMissing: boolean;
}

const keyOf = ({ project, clip }: Pick<Candidate, 'project' | 'clip'>): string =>
  `${project.id} ${clip.id}`;

/** Picks rallies from any matches. Each tick is stored at once, so leaving loses nothing. */
export function Picker({ reelId, reel, onDone }: Props): ReactElement {
  const { matches, recheck, reread } = useMatches(null);
  const [search, setSearch] = useState<Search>(() => ({
    filter: { tags: reel?.options.player ? [reel.options.player] : [] },
    projectIds: [],
  }));
  const [playedId, setPlayedId] = useState<string | null>(null);

  const played = useMemo(
    () =>
      (matches ?? [])
        .filter(({ project }) => project.clips.length)
        .sort((a, b) => playedAt(a.project) - playedAt(b.project)),
    [matches],
  );
  const projects = useMemo(() => played.map(({ project }) => project), [played]);
  const candidates = useMemo(
    () =>
      played
        .filter(
          ({ project }) => !search.projectIds.length || search.projectIds.includes(project.id),
        )
        .flatMap(({ project, access }) =>
          filterRallies(project, search.filter).map((clip): Candidate => ({
            project,
            clip,
            isMissing: access !== 'ready',
          })),
        ),
    [played, search],
  );
  const picks = reel?.picks;
  const picked = useMemo(() => {
    const resolved = resolvePicks(picks ?? [], projects);
    return new Map(
      resolved.flatMap(({ pick, project, clip }) =>
        project && clip ? [[keyOf({ project, clip }), pick]] : [],
      ),
    );
  }, [picks, projects]);

  // The player holds one match at a time, since a season has thousands of rallies.
  const { shown, following } = useMemo(() => {
    const playable = candidates.filter(({ isMissing }) => !isMissing);
    const project = (playable.find((it) => it.project.id === playedId) ?? playable[0])?.project;
    const own = playable.filter((it) => it.project === project);
    const projects = project ? [project] : [];
    const rallies = own.map(({ project, clip }) => ({ projectId: project.id, clipId: clip.id }));
    const spec = specOfPicks(projects, rallies, { player: onlyPlayerOf(search.filter) });
    const last = own.at(-1);
    const shown: Reel = { projects, spec };
    return { shown, following: last && playable[playable.indexOf(last) + 1] };
  }, [candidates, playedId, search]);
  const preview = usePreview(shown);
  const { player } = preview;
  const play = useCallback(
    ({ project, clip }: Candidate): void => {
      setPlayedId(project.id);
      player.playRally({ projectId: project.id, clipId: clip.id });
    },
    [player],
  );
  useEffect(
    () =>
      player.store.subscribe(({ ended }, before) => {
        if (ended && !before.ended && following) play(following);
      }),
    [player, play, following],
  );

  const add = useCallback(
    (added: readonly Candidate[]): void => {
      const [first] = added;
      if (!first) return;
      const to = reelWithId(reelId) ?? newReel(reelId, onlyPlayerOf(search.filter), first.project);
      const more = [...new Set(added.map(({ project }) => project))].flatMap((project) =>
        picksOf(
          project,
          added.flatMap((it) => (it.project === project ? it.clip : [])),
        ),
      );
      storeReel({ ...to, picks: [...to.picks, ...more] });
    },
    [reelId, search],
  );
  const toggle = useCallback(
    (item: Candidate): void => {
      const pick = picked.get(keyOf(item));
      if (pick) changeReel(reelId, ({ picks }) => ({ picks: picks.filter((it) => it !== pick) }));
      else add([item]);
    },
    [picked, reelId, add],
  );
  const renderItem = useCallback(
    ({ item }: { item: Candidate }) => (
      <RallyRow
        {...item}
        player={player}
        detail={item.project.name}
        tick={{ on: picked.has(keyOf(item)), onPress: () => toggle(item) }}
        onPlay={() => play(item)}
      />
    ),
    [player, picked, toggle, play],
  );
  const entry = useShownEntry(player);
  const playing = candidates.find(
    ({ project, clip }) => clip.id === entry?.clipId && project.id === entry.projectId,
  );
  const isPicked = !!playing && picked.has(keyOf(playing));
  const pickTool = (
    <Tool
      icon={isPicked ? CircleCheck : CirclePlus}
      label={
        isPicked
          ? i18n.t({ id: 'Picked (added to the reel)', message: 'Picked' })
          : i18n.t({ id: 'Pick (add to the reel)', message: 'Pick' })
      }
      colour={isPicked ? 'accentText' : undefined}
      disabled={!playing}
      onPress={() => playing && toggle(playing)}
    />
  );

  const unpicked = candidates.filter((it) => !picked.has(keyOf(it)));
  const withRallies = new Set(candidates.map(({ project }) => project));
  const listed = played.filter(({ project }) => withRallies.has(project));
  const count = reel?.picks.length ?? 0;
  const hasNotes = (matches && !candidates.length) || listed.some((it) => it.access !== 'ready');
  const notes = (
    <PanelBlock>
      <MissingRecordings matches={listed} recheck={recheck} />
      {!candidates.length && (
        <Notice
          message={
            projects.length
              ? i18n.t(
                  'No rally has all of that. Switch a choice off, or tag and star rallies in Watch.',
                )
              : i18n.t('There are no rallies yet. Analyse a match in Projects first.')
          }
        />
      )}
    </PanelBlock>
  );
  return (
    <Screen
      title={i18n.t('Pick rallies')}
      subtitle={
        reel
          ? i18n.t('{count, plural, one {# rally} other {# rallies}} in “{name}”', {
              count,
              name: reel.name,
            })
          : i18n.t('For a new reel')
      }
      layout="fill"
    >
      <Beside player={<Stage preview={preview} onEdited={reread} tool={pickTool} />}>
        <PickFilters projects={projects} search={search} onChange={setSearch} />
        <RallyList
          data={candidates}
          keyOf={keyOf}
          renderItem={renderItem}
          header={hasNotes ? notes : undefined}
        />
        <PanelFooter>
          <View style={styles.line}>
            <Button
              kind={count ? 'outline' : 'primary'}
              label={
                unpicked.length > 1
                  ? i18n.t('Add all {count}', { count: unpicked.length })
                  : i18n.t('Add all')
              }
              disabled={!unpicked.length}
              style={styles.fill}
              onPress={() => (add(unpicked), onDone())}
            />
            {reel && (
              <Button
                kind={count ? 'primary' : 'outline'}
                label={i18n.t('Done')}
                style={styles.fill}
                onPress={onDone}
              />
            )}
          </View>
        </PanelFooter>
      </Beside>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  line: { flexDirection: 'row', gap: SPACE.s },
});
