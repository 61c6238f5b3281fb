import { memo, useCallback, type ReactElement } from 'react';
import { lengthOf } from '../../../core/span';
import { formatTime } from '../../../core/time';
import { NumberedList, NumberedRow } from '../../components/NumberedList';
import { Caption, Text } from '../../components/Text';
import { usePlayerState, type Player } from '../../player';
import { stopIndexAt, type Stop } from './stops';

interface Props {
  readonly player: Player;
  readonly stops: readonly Stop[];
}

const keyOf = (stop: Stop): string => stop.clipId;

export function StopList({ player, stops }: Props): ReactElement {
  const current = usePlayerState(player, ({ timeMs }) => stopIndexAt(stops, timeMs));
  const renderItem = useCallback(
    ({ item }: { item: Stop }) => <StopRow player={player} stops={stops} stop={item} />,
    [player, stops],
  );
  return <NumberedList data={stops} current={current} keyOf={keyOf} renderItem={renderItem} />;
}

const StopRow = memo(function StopRow({ player, stops, stop }: Props & { readonly stop: Stop }) {
  const current = usePlayerState(
    player,
    ({ timeMs }) => stops[stopIndexAt(stops, timeMs)] === stop,
  );
  const jump = (): void => {
    player.seek(stop.matchMs);
    player.play();
  };
  return (
    <NumberedRow testID="stop" number={stop.number} current={current} onPress={jump}>
      <Text variant="figure">
        {formatTime(stop.reel.startMs)} · {(lengthOf(stop.reel) / 1000).toFixed(1)} s
      </Text>
      <Caption>
        From {formatTime(stop.matchMs, 1)} in the match{stop.joined && ', with no cut before it'}
      </Caption>
    </NumberedRow>
  );
});
