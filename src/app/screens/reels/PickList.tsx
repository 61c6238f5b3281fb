import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ArrowUpToLine from 'lucide-react-native/icons/arrow-up-to-line';
import Plus from 'lucide-react-native/icons/plus';
import Timer from 'lucide-react-native/icons/timer';
import Trash from 'lucide-react-native/icons/trash';
import { useCallback, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ReelError } from '../../../core/errors';
import { i18n } from '../../../core/i18n';
import { arranged, fitting, moved, type Arrangement } from '../../../core/saved-reels/arrange';
import { isFound, type FoundPick, type ResolvedPick } from '../../../core/saved-reels/resolve';
import type { SavedPick, SavedReel } from '../../../core/saved-reels/saved-reel';
import { inSlices } from '../../../core/slices';
import { Button } from '../../components/Button';
import { Menu } from '../../components/Menu';
import { notify } from '../../state/notices';
import { changeReel, reelWithId } from '../../state/reels';
import { SPACE } from '../../theme';
import { PanelBody } from '../preview/Panel';
import { rallyNameOf, RallyRow } from '../preview/RallyRow';
import type { Preview } from '../preview/use-preview';
import { FitDialog } from './FitDialog';
import { SortableList } from './SortableList';

interface Props {
  readonly reel: SavedReel;
  readonly resolved: readonly ResolvedPick[];
  /** The ids of the projects whose recordings can be read. */
  readonly readable: ReadonlySet<string>;
  readonly preview: Preview;
  readonly onAdd: () => void;
  /** Shown above the rows. */
  readonly children: ReactNode;
}

const orders = (): { how: Arrangement; label: string; hint: string }[] => [
  {
    how: 'bestFirst',
    label: i18n.t('Best first'),
    hint: i18n.t('Starred, then tagged with a play, then longest'),
  },
  {
    how: 'byPlay',
    label: i18n.t({ id: 'By play (kills, aces, blocks)', message: 'By play' }),
    hint: i18n.t('Kills, aces, blocks and digs together, best first'),
  },
  {
    how: 'asPlayed',
    label: i18n.t('As played'),
    hint: i18n.t('Match by match, from first serve to last'),
  },
];

const keyOf = ({ key }: FoundPick): string => key;
const nameOf = ({ project, clip }: FoundPick): string => rallyNameOf(project, clip);
const handleLabelOf = (found: FoundPick): string =>
  i18n.t('Move or remove: {rally}', { rally: nameOf(found) });

/** Stores a change to many picks, or the loss of one, and offers to undo it. */
export function changePicks(reel: SavedReel, picks: readonly SavedPick[], message: string): void {
  changeReel(reel.id, () => ({ picks }));
  const undo = (): void => {
    // After another change, going back would lose that too.
    if (reelWithId(reel.id)?.picks === picks) changeReel(reel.id, () => ({ picks: reel.picks }));
  };
  notify(message, { label: i18n.t('Undo'), onPress: undo });
}

/** A saved reel's rallies, to play, untick, put in order and fit to a length. */
export function PickList(props: Props): ReactElement {
  const { reel, resolved, readable, preview, onAdd, children } = props;
  const { player, play } = preview;
  const { id } = reel;
  const [open, setOpen] = useState<'order' | 'fit' | FoundPick | null>(null);
  const close = (): void => setOpen(null);
  const found = useMemo(() => resolved.filter(isFound), [resolved]);

  const move = useCallback(
    (from: number, to: number): void => {
      const order = [...moved(found, from, to), ...resolved.filter((it) => !isFound(it))];
      changeReel(id, () => ({ picks: order.map(({ pick }) => pick) }));
    },
    [id, found, resolved],
  );
  const renderItem = useCallback(
    ({ pick, project, clip }: FoundPick, handle: ReactElement) => {
      const toggle = (): void =>
        changeReel(id, ({ picks }) => ({
          picks: picks.map((it) => (it === pick ? { ...it, unticked: !it.unticked } : it)),
        }));
      return (
        <RallyRow
          {...{ player, project, clip }}
          isMissing={!readable.has(project.id)}
          detail={project.name}
          tick={{ on: !pick.unticked, onPress: toggle }}
          onPlay={() => play(project, clip.id)}
        >
          {handle}
        </RallyRow>
      );
    },
    [id, player, play, readable],
  );

  async function fit(targetMs: number): Promise<void> {
    const usable = found.filter(({ project }) => readable.has(project.id));
    const chosen = targetMs < Infinity ? await inSlices(fitting(usable, reel, targetMs)) : found;
    if (!chosen.length) throw new ReelError('invalid', { id: 'noRallyFits', targetMs });
    const ticked = new Set(chosen.map(({ pick }) => pick));
    const picks = reel.picks.map((pick) => ({ ...pick, unticked: !ticked.has(pick) }));
    changePicks(
      reel,
      picks,
      i18n.t('{ticked} of {count, plural, one {# rally is} other {# rallies are}} ticked.', {
        ticked: chosen.length,
        count: found.length,
      }),
    );
  }

  function arrange(how: Arrangement): void {
    const picks = arranged(resolved, how).map(({ pick }) => pick);
    changePicks(reel, picks, i18n.t('The rallies are in their new order.'));
  }

  const header = (
    <>
      {children}
      <View style={styles.tools}>
        <Button icon={Plus} label={i18n.t('Add')} style={styles.tool} onPress={onAdd} />
        <Button
          icon={ArrowDownUp}
          label={i18n.t({ id: 'Order (sort the rallies)', message: 'Order' })}
          disabled={found.length < 2}
          style={styles.tool}
          onPress={() => setOpen('order')}
        />
        <Button
          icon={Timer}
          label={i18n.t({ id: 'Length (of a reel)', message: 'Length' })}
          disabled={!found.length}
          style={styles.tool}
          onPress={() => setOpen('fit')}
        />
      </View>
    </>
  );
  const index = found.findIndex((it) => it === open);
  const opened = found[index];
  return (
    <PanelBody>
      <SortableList
        items={found}
        keyOf={keyOf}
        labelOf={handleLabelOf}
        renderItem={renderItem}
        onMove={move}
        onOpen={setOpen}
        header={header}
      />
      {open === 'fit' && <FitDialog onFit={fit} onClose={close} />}
      {open === 'order' && (
        <Menu
          title={i18n.t('Put in order')}
          items={orders().map(({ how, ...item }) => ({ ...item, onPress: () => arrange(how) }))}
          onClose={close}
        />
      )}
      {opened && (
        <Menu
          title={nameOf(opened)}
          items={[
            ...[
              { label: i18n.t('Move to the start'), icon: ArrowUpToLine, to: 0 },
              { label: i18n.t('Move up'), icon: ArrowUp, to: index - 1 },
              { label: i18n.t('Move down'), icon: ArrowDown, to: index + 1 },
            ].map(({ to, ...item }) => ({
              ...item,
              disabled: to === index || !found[to],
              onPress: () => move(index, to),
            })),
            {
              label: i18n.t('Remove from the reel'),
              icon: Trash,
              danger: true,
              onPress: () =>
                changePicks(
                  reel,
                  reel.picks.filter((pick) => pick !== opened.pick),
                  i18n.t('Taken out of the reel: {rally}', { rally: nameOf(opened) }),
                ),
            },
          ]}
          onClose={close}
        />
      )}
    </PanelBody>
  );
}

const styles = StyleSheet.create({
  tools: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.l,
    paddingVertical: SPACE.s,
  },
  tool: { flexGrow: 1, paddingHorizontal: SPACE.s, gap: SPACE.xs },
});
