import Check from 'lucide-react-native/icons/check';
import Star from 'lucide-react-native/icons/star';
import X from 'lucide-react-native/icons/x';
import { memo, type ReactElement } from 'react';
import type { Clip } from '../../../core/project';
import { formatTime } from '../../../core/time';
import { isPossible, playSpan } from '../../../core/timeline/clip';
import { IconButton } from '../../components/Button';
import { NumberedRow } from '../../components/NumberedList';
import { Caption, Text } from '../../components/Text';
import { useProject } from '../../state/project';
import { useColours } from '../../theme';
import { ClipMark } from './ClipMark';
import { stateOf } from './clips';
import { judgeInList } from './edits';
import { statusOf, timesOf } from './row-text';
import { useSession, useSessionState, useThreshold } from './session';

interface Props {
  readonly clip: Clip;
  readonly number: number | undefined;
}

export const ClipRow = memo(function ClipRow({ clip, number }: Props): ReactElement {
  const { text } = useColours();
  const session = useSession();
  const threshold = useThreshold();
  const selected = useSessionState((state) => state.selectedId === clip.id);
  const state = useProject((project) => stateOf(project, clip, threshold));
  const status = useProject((project) => statusOf(project, clip, threshold));
  const possible = isPossible(clip);
  const marks = (
    <>
      {clip.starred && <Star size={18} color={text} fill={text} aria-hidden />}
      <ClipMark state={state} />
    </>
  );
  return (
    <NumberedRow
      testID="clip"
      number={number ?? (possible ? '?' : '–')}
      current={selected}
      marks={!possible && marks}
      buttons={possible && <Verdicts clip={clip} />}
      onPress={() => session.open(clip)}
    >
      <Times clip={clip} />
      <Caption colour={possible || state === 'flagged' ? 'flagText' : 'textMuted'}>
        {status}
      </Caption>
    </NumberedRow>
  );
});

function Verdicts({ clip }: { readonly clip: Clip }): ReactElement {
  const it = `the possible rally at ${formatTime(playSpan(clip).startMs)}`;
  return (
    <>
      <IconButton
        kind="outline"
        icon={X}
        label={`Dismiss ${it}`}
        onPress={() => judgeInList(clip, 'dismiss')}
      />
      <IconButton
        kind="outline"
        icon={Check}
        colour="kept"
        label={`Accept ${it}`}
        onPress={() => judgeInList(clip, 'accept')}
      />
    </>
  );
}

/** The only part of a row that re-renders while a slider or a handle is dragged. */
function Times({ clip }: { readonly clip: Clip }): ReactElement {
  const times = useProject((project) => timesOf(project, clip));
  return <Text variant="figure">{times}</Text>;
}
