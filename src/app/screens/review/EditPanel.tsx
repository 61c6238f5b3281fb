import ArrowLeftToLine from 'lucide-react-native/icons/arrow-left-to-line';
import ArrowRightToLine from 'lucide-react-native/icons/arrow-right-to-line';
import Check from 'lucide-react-native/icons/check';
import Repeat from 'lucide-react-native/icons/repeat';
import Scissors from 'lucide-react-native/icons/scissors';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { i18n } from '../../../core/i18n';
import { formatTime } from '../../../core/time';
import { Button } from '../../components/Button';
import { Pressable } from '../../components/Pressable';
import { Caption, Text } from '../../components/Text';
import { Toggle } from '../../components/Toggle';
import { Tool } from '../../components/Tool';
import { useProject } from '../../state/project';
import { makeStyles, RADIUS, SPACE, TARGET } from '../../theme';
import { shownSpan, type Edge } from './clips';
import { isLeftOut, markSelectedReviewed, splitAtPlayhead, toggleLeftOut } from './edits';
import { useSelectedClip, useSession, useSettledSelection } from './use-session';
import { markEdge, nudgeEdge } from './trims';

/** The finer edits of the selected clip. */
export function EditPanel(): ReactElement {
  const styles = useStyles();
  const session = useSession();
  const clip = useSettledSelection();
  const leftOut = useProject((project) => clip !== undefined && isLeftOut(project, clip));
  return (
    <View style={styles.panel}>
      <View style={styles.edges}>
        <EdgeRow edge="start" disabled={!clip} />
        <EdgeRow edge="end" disabled={!clip} />
      </View>
      <View style={styles.tools}>
        <Tool
          icon={Repeat}
          label={i18n.t({ id: 'Replay (play this clip again)', message: 'Replay' })}
          disabled={!clip}
          style={styles.tool}
          onPress={() => session.replay()}
        />
        <Tool
          icon={ArrowLeftToLine}
          label={i18n.t('Start here')}
          style={styles.tool}
          onPress={() => markEdge(session, 'start')}
        />
        <Tool
          icon={Scissors}
          label={i18n.t({ id: 'Split (cut a clip in two)', message: 'Split' })}
          disabled={!clip}
          style={styles.tool}
          onPress={() => splitAtPlayhead(session)}
        />
        <Tool
          icon={ArrowRightToLine}
          label={i18n.t('End here')}
          style={styles.tool}
          onPress={() => markEdge(session, 'end')}
        />
        <Tool
          icon={Check}
          label={
            clip?.reviewed
              ? i18n.t('Reviewed')
              : clip?.kept === false
                ? i18n.t('Accept')
                : i18n.t('Mark reviewed')
          }
          disabled={!clip || clip.reviewed}
          style={styles.tool}
          onPress={() => markSelectedReviewed(session)}
        />
      </View>
      <Toggle
        label={i18n.t('Show in the reel')}
        hint={i18n.t('Switch off a dull rally. Its point still counts.')}
        value={!!clip?.kept && !leftOut}
        disabled={!clip?.kept}
        onChange={() => toggleLeftOut(session)}
      />
      <Button
        label={i18n.t('Time around rallies')}
        onPress={() => session.togglePanel('padding')}
      />
    </View>
  );
}

const NUDGES = [
  { direction: -1, unit: 'tenth' },
  { direction: -1, unit: 'frame' },
  { direction: 1, unit: 'frame' },
  { direction: 1, unit: 'tenth' },
] as const;

type Nudge = (typeof NUDGES)[number];

const amountOf = ({ direction, unit }: Nudge): string =>
  `${direction < 0 ? '−' : '+'}${i18n.number(unit === 'frame' ? 1 : 0.1)}`;

const unitOf = ({ unit }: Nudge): string =>
  unit === 'frame'
    ? i18n.t({ id: 'frame (of video, under −1 or +1)', message: 'frame' })
    : i18n.t({ id: 'second (of time, under −0.1 or +0.1)', message: 'second' });

const EdgeRow = memo(function EdgeRow({
  edge,
  disabled,
}: {
  readonly edge: Edge;
  readonly disabled: boolean;
}): ReactElement {
  const styles = useStyles();
  const session = useSession();
  const name =
    edge === 'start'
      ? i18n.t({ id: 'Start (of a clip)', message: 'Start' })
      : i18n.t({ id: 'End (of a clip)', message: 'End' });
  return (
    <View style={styles.edge}>
      <View style={styles.time}>
        <Caption>{name}</Caption>
        <EdgeTime edge={edge} />
      </View>
      {NUDGES.map((nudge, place) => (
        <Pressable
          key={place}
          repeats
          role="button"
          aria-label={`${name} ${amountOf(nudge)} ${unitOf(nudge)}`}
          disabled={disabled}
          onPress={() => nudgeEdge(session, edge, nudge.direction, nudge.unit)}
          style={({ pressed }) => [
            styles.nudge,
            pressed && styles.pressed,
            disabled && styles.disabled,
          ]}
        >
          <Text variant="label" maxFontSizeMultiplier={1.3}>
            {amountOf(nudge)}
          </Text>
          <Caption maxFontSizeMultiplier={1.3}>{unitOf(nudge)}</Caption>
        </Pressable>
      ))}
    </View>
  );
});

function EdgeTime({ edge }: { readonly edge: Edge }): ReactElement {
  const clip = useSelectedClip();
  const time = useProject((project) =>
    clip ? formatTime(shownSpan(project, clip)[`${edge}Ms`], 2) : '–',
  );
  return (
    <Text testID={`${edge}-time`} variant="figure">
      {time}
    </Text>
  );
}

const useStyles = makeStyles((colours) => ({
  panel: { gap: SPACE.s },
  edges: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: SPACE.xs,
    columnGap: SPACE.xl,
  },
  edge: { flexGrow: 1, flexShrink: 1, flexBasis: 260, maxWidth: 400, flexDirection: 'row' },
  time: { minWidth: 76, justifyContent: 'center', paddingRight: SPACE.s },
  nudge: {
    flex: 1,
    minWidth: TARGET,
    minHeight: TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    marginLeft: SPACE.xs,
    borderRadius: RADIUS.m,
    backgroundColor: colours.fill,
  },
  pressed: { backgroundColor: colours.line },
  disabled: { opacity: 0.4 },
  tools: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACE.xs },
  tool: { flexGrow: 1, paddingHorizontal: 2 },
}));
