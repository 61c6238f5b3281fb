import Star from 'lucide-react-native/icons/star';
import { memo, type ReactElement } from 'react';
import type { Clip } from '../../../core/project';
import { lengthOf, overlapping } from '../../../core/span';
import { formatTime } from '../../../core/time';
import { explainFlag, flagsOf, rawSpan } from '../../../core/timeline/clip';
import { playableSpans } from '../../../core/timeline/range';
import { NumberedRow } from '../../components/NumberedList';
import { Caption, Text } from '../../components/Text';
import { useProject } from '../../state/project';
import { useColours } from '../../theme';
import { ClipMark } from './ClipMark';
import { shownSpan, stateOf } from './clips';
import { useSession, useSessionState, useThreshold } from './session';

function statusOf(clip: Clip, playable: boolean): string {
  if (!playable && clip.kept && !clip.leftOut)
    return 'Not in the reel: ignored, or outside the game range';
  const where = !clip.kept ? 'Removed' : clip.leftOut ? 'Left out' : 'Kept';
  const history = [
    clip.origin === 'manual' && 'added',
    clip.origin === 'split' && 'split',
    clip.manualTrim && 'trimmed',
    clip.starred && 'starred',
  ].filter(Boolean);
  const merelyChecked = clip.reviewed && clip.kept && !clip.leftOut && !history.length;
  return [where, ...(merelyChecked ? ['reviewed'] : history)].join(', ');
}

/** The first flag is the most telling, and the others add nothing that the user could act on. */
function reasonOf(clip: Clip, threshold: number): string | null {
  const [flag] = clip.reviewed ? [] : flagsOf(clip, threshold);
  return flag ? explainFlag(flag, clip) : null;
}

export const ClipRow = memo(function ClipRow(props: { clip: Clip; number: number }): ReactElement {
  const { clip, number } = props;
  const { ink } = useColours();
  const session = useSession();
  const threshold = useThreshold();
  const selected = useSessionState((state) => state.selectedId === clip.id);
  const playable = useProject(
    (project) => overlapping(playableSpans(project), rawSpan(clip)).length > 0,
  );
  const reason = reasonOf(clip, threshold);
  const marks = (
    <>
      {clip.starred && <Star size={18} color={ink} fill={ink} aria-hidden />}
      <ClipMark state={stateOf(clip, threshold)} />
    </>
  );
  return (
    <NumberedRow
      testID="clip"
      number={number}
      current={selected}
      marks={marks}
      onPress={() => session.open(clip)}
    >
      <Times clip={clip} />
      {reason ? (
        <Caption colour="flagText">{clip.kept ? reason : `Removed. ${reason}`}</Caption>
      ) : (
        <Caption>{statusOf(clip, playable)}</Caption>
      )}
    </NumberedRow>
  );
});

/** All that a row draws again while a slider or a handle is dragged. */
function Times({ clip }: { readonly clip: Clip }): ReactElement {
  const times = useProject((project) => {
    const span = shownSpan(project, clip);
    return `${formatTime(span.startMs, 1)} · ${(lengthOf(span) / 1000).toFixed(1)} s`;
  });
  return <Text variant="figure">{times}</Text>;
}
