import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { i18n } from '../../core/i18n';
import type { Clip } from '../../core/project';
import { hasTag, isPlayer, shownLabelOf, tagKey, type Tag } from '../../core/tags';
import { device } from '../platform/device';
import { addTagTo, toggleTagOn, useOfferedTags } from '../state/tags';
import { SPACE } from '../theme';
import { TagChip } from './TagChip';
import { TagDialog } from './TagDialog';

/**
 * `wrap` shows every chip. Otherwise the players and the plays each scroll sideways: one above the
 * other in `rows`, and side by side in `line`.
 */
type Layout = 'wrap' | 'rows' | 'line';

interface ViewProps {
  readonly offered: readonly Tag[];
  readonly clip: Pick<Clip, 'tags'>;
  readonly layout?: Layout;
  /** The space before the first chip of a line and after its last. */
  readonly inset?: number;
  readonly shortcutOf?: (tag: Tag) => string | undefined;
  readonly onToggle: (tag: Tag) => void;
  readonly onAdd: (kind: Tag['kind']) => void;
}

/** The chips alone, for a screen that decides for itself which rally a press is for. */
export function TagChipsView(props: ViewProps): ReactElement {
  const { offered, clip, layout = 'wrap', inset = 0, shortcutOf, onToggle, onAdd } = props;
  const chipsOf = (tags: readonly Tag[]): ReactNode =>
    tags.map((tag) => (
      <TagChip
        key={tagKey(tag)}
        label={shownLabelOf(tag)}
        checked={hasTag(clip, tag)}
        shortcut={shortcutOf?.(tag)}
        onPress={() => onToggle(tag)}
      />
    ));
  const players = (
    <>
      {chipsOf(offered.filter(isPlayer))}
      <TagChip
        icon={Plus}
        label={
          offered.some(isPlayer)
            ? i18n.t({ id: 'Player (a person)', message: 'Player' })
            : i18n.t('Add a player')
        }
        name={i18n.t('Add a player')}
        onPress={() => onAdd('player')}
      />
    </>
  );
  const plays = (
    <>
      {chipsOf(offered.filter((tag) => !isPlayer(tag)))}
      <TagChip
        icon={Plus}
        label={i18n.t({ id: 'Other (another kind of play)', message: 'Other' })}
        name={i18n.t('Add some other play')}
        onPress={() => onAdd('play')}
      />
    </>
  );
  const line = { layout, inset };
  return (
    <View role="group" aria-label={i18n.t('Tags')} style={layout === 'line' && styles.halves}>
      <Line {...line}>{players}</Line>
      <Line {...line}>{plays}</Line>
    </View>
  );
}

function Line(props: { layout: Layout; inset: number; children: ReactNode }): ReactElement {
  const style = [styles.line, { paddingHorizontal: props.inset }];
  if (props.layout === 'wrap') return <View style={[style, styles.wrap]}>{props.children}</View>;
  return (
    <ScrollView
      style={props.layout === 'line' && styles.half}
      horizontal
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={style}
    >
      {props.children}
    </ScrollView>
  );
}

interface Props extends Pick<ViewProps, 'layout' | 'inset'> {
  readonly clip: Clip;
  /** A name is about to be typed: the time to pause a player. */
  readonly onTyping?: () => void;
}

/** One tap gives a rally of the open project a player or a play, and another takes it away. */
export function TagChips({ clip, onTyping, ...rest }: Props): ReactElement {
  const offered = useOfferedTags();
  // The new tag is for the rally that was shown when it was asked for.
  const [adding, setAdding] = useState<{ kind: Tag['kind']; clipId: string } | null>(null);
  return (
    <>
      <TagChipsView
        {...{ offered, clip, ...rest }}
        onToggle={(tag) => toggleTagOn(clip.id, tag) && device.tick()}
        onAdd={(kind) => {
          onTyping?.();
          setAdding({ kind, clipId: clip.id });
        }}
      />
      {adding && (
        <TagDialog
          kind={adding.kind}
          onSubmit={(tag) => addTagTo(adding.clipId, tag)}
          onClose={() => setAdding(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', columnGap: SPACE.s },
  halves: { flexDirection: 'row', columnGap: SPACE.s },
  half: { flex: 1 },
  wrap: { flexWrap: 'wrap' },
});
