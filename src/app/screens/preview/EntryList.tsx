import { memo, useCallback, type ReactElement } from 'react';
import { lengthOf } from '../../../core/span';
import { formatTime } from '../../../core/time';
import { NumberedList, NumberedRow } from '../../components/NumberedList';
import { Caption, Text } from '../../components/Text';
import { usePlayerState, type Player } from '../../player';
import { entryIndexAt, type ReelEntry } from '../../../core/reel/entries';

interface Props {
  readonly player: Player;
  readonly entries: readonly ReelEntry[];
}

const keyOf = (entry: ReelEntry): string => entry.clipId;

export function EntryList({ player, entries }: Props): ReactElement {
  const current = usePlayerState(player, ({ timeMs }) => entryIndexAt(entries, timeMs));
  const renderItem = useCallback(
    ({ item }: { item: ReelEntry }) => <EntryRow player={player} entries={entries} entry={item} />,
    [player, entries],
  );
  return <NumberedList data={entries} current={current} keyOf={keyOf} renderItem={renderItem} />;
}

const EntryRow = memo(function EntryRow({
  player,
  entries,
  entry,
}: Props & { readonly entry: ReelEntry }) {
  const current = usePlayerState(
    player,
    ({ timeMs }) => entries[entryIndexAt(entries, timeMs)] === entry,
  );
  const jump = (): void => {
    player.seek(entry.matchMs);
    player.play();
  };
  return (
    <NumberedRow testID="stop" number={entry.number} current={current} onPress={jump}>
      <Text variant="figure">
        {formatTime(entry.reel.startMs)} · {(lengthOf(entry.reel) / 1000).toFixed(1)} s
      </Text>
      <Caption>
        From {formatTime(entry.matchMs, 1)} in the match{entry.joined && ', with no cut before it'}
      </Caption>
    </NumberedRow>
  );
});
