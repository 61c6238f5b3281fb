import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Scissors from 'lucide-react-native/icons/scissors';
import Share from 'lucide-react-native/icons/share';
import Star from 'lucide-react-native/icons/star';
import Tag from 'lucide-react-native/icons/tag';
import X from 'lucide-react-native/icons/x';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { i18n } from '../../../core/i18n';
import type { Clip } from '../../../core/project';
import { isPossible, needsReview } from '../../../core/timeline/clip';
import { Button } from '../../components/Button';
import { Tool } from '../../components/Tool';
import { useRoutes } from '../../routes';
import { useSettledProject } from '../../state/settled-project';
import { SPACE } from '../../theme';
import { confirm, openForSelected, toggleRemoved, toggleStar } from './edits';
import { clipsInGame, filtered } from './listing';
import { nextToCheck } from './order';
import { useListing, useSession, useSessionState, useSettledSelection } from './use-session';

interface Props {
  /** The main button has room to say where it leads. */
  readonly roomy?: boolean;
  /** More tools. */
  readonly children?: ReactNode;
}

/** What can be done with the selected clip, within the thumb's reach. It never goes away. */
export function Dock({ roomy, children }: Props): ReactElement {
  const session = useSession();
  const clip = useSettledSelection();
  const panel = useSessionState((state) => state.panel);
  const possible = clip !== undefined && isPossible(clip);
  const removed = clip?.kept === false && !possible;
  const style = roomy ? styles.roomyTool : styles.tool;
  // The same functions for every clip, so that only the tools that change are drawn again.
  const act = useMemo(
    () => ({
      star: () => toggleStar(session),
      tag: () => session.togglePanel('tags'),
      edit: () => session.togglePanel('edit'),
      remove: () => toggleRemoved(session),
      share: () => openForSelected(session, 'share'),
    }),
    [session],
  );
  return (
    <View style={styles.dock}>
      <Tool
        icon={Star}
        label={i18n.t({ id: 'Star (give a rally a star)', message: 'Star' })}
        aria-label={clip?.starred ? i18n.t('Take the star away') : undefined}
        colour={clip?.starred ? 'star' : 'text'}
        filled={clip?.starred}
        disabled={!clip}
        style={style}
        onPress={act.star}
      />
      <Tool
        icon={Tag}
        label={i18n.t({ id: 'Tag (give a rally tags)', message: 'Tag' })}
        open={panel === 'tags'}
        style={style}
        onPress={act.tag}
      />
      <Tool
        icon={Share}
        label={i18n.t({ id: 'Share (send to someone)', message: 'Share' })}
        aria-label={i18n.t('Share this rally')}
        disabled={!clip?.kept}
        style={style}
        onPress={act.share}
      />
      <Tool
        icon={Scissors}
        label={i18n.t({ id: 'Edit (change a clip)', message: 'Edit' })}
        open={panel === 'edit'}
        style={style}
        onPress={act.edit}
      />
      {children}
      <Tool
        icon={removed ? RotateCcw : X}
        label={removed ? i18n.t('Restore') : i18n.t('Remove')}
        disabled={!clip}
        style={roomy ? style : styles.remove}
        onPress={act.remove}
      />
      <Verdict clip={clip} roomy={roomy} />
    </View>
  );
}

/** The main button's words, by where it leads. */
type Verdicts = Record<'alone' | 'next' | 'flagged' | 'possible', string>;

function verdictsFor(clip: Clip | undefined): Verdicts {
  if (clip?.kept) {
    return {
      alone: i18n.t('Looks right'),
      next: i18n.t('Looks right, next'),
      flagged: i18n.t('Looks right, next flagged'),
      possible: i18n.t('Looks right, next possible'),
    };
  }
  if (clip && isPossible(clip)) {
    return {
      alone: i18n.t('Accept'),
      next: i18n.t('Accept, next'),
      flagged: i18n.t('Accept, next flagged'),
      possible: i18n.t('Accept, next possible'),
    };
  }
  return {
    alone: i18n.t('Go on'),
    next: i18n.t('Go on, next'),
    flagged: i18n.t('Go on, next flagged'),
    possible: i18n.t('Go on, next possible'),
  };
}

function onwardTo(next: Clip | undefined, threshold: number): keyof Verdicts {
  if (!next) return 'alone';
  if (isPossible(next)) return 'possible';
  return needsReview(next, threshold) ? 'flagged' : 'next';
}

/** A list can come to its end while other clips are still unchecked. */
function finishedLabel(clips: readonly Clip[]): string {
  const unchecked = clips.filter((clip) => !clip.reviewed).length;
  return unchecked
    ? i18n.t('See the reel ({unchecked, plural, one {# unchecked} other {# unchecked}})', {
        unchecked,
      })
    : i18n.t('All checked. See the reel');
}

/** The main button. On a phone it shows its first words, and is read out whole. */
function Verdict({ clip, roomy }: { clip: Clip | undefined; roomy?: boolean }): ReactElement {
  const session = useSession();
  const navigation = useRoutes();
  const project = useSettledProject();
  const { view, filter, threshold } = useListing();
  const id = clip?.id ?? null;
  const next = nextToCheck(filtered(project, filter, id), id, view, threshold);
  const preview = (): void => navigation.navigate('Preview');
  const finished = !next && (!clip || clip.reviewed);
  const verdicts = verdictsFor(clip);
  const [brief, whole] = finished
    ? [i18n.t('See the reel'), finishedLabel(clipsInGame(project).clips)]
    : [verdicts.alone, verdicts[onwardTo(next, threshold)]];
  return (
    <Button
      kind="primary"
      label={roomy ? whole : brief}
      aria-label={whole}
      style={[styles.main, roomy && styles.roomyMain]}
      onPress={finished ? preview : () => confirm(session, preview)}
    />
  );
}

const styles = StyleSheet.create({
  dock: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: 2,
    paddingLeft: SPACE.xs,
    paddingRight: SPACE.s,
  },
  tool: { flexGrow: 1, paddingHorizontal: 0 },
  roomyTool: { minWidth: 64 },
  remove: { flexGrow: 1, paddingHorizontal: 0, minWidth: 52, marginRight: SPACE.s },
  main: { flexGrow: 2, flexBasis: 100, minHeight: 44, paddingHorizontal: SPACE.s },
  roomyMain: { flexGrow: 0, flexBasis: 250, marginLeft: SPACE.l },
});
