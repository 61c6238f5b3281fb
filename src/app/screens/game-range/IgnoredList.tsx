import EyeOff from 'lucide-react-native/icons/eye-off';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { lengthOf, overlaps, type Span } from '../../../core/span';
import { formatTime } from '../../../core/time';
import { removeIgnored } from '../../../core/timeline/range';
import { Button, IconButton } from '../../components/Button';
import { Row } from '../../components/Row';
import { Caption } from '../../components/Text';
import { edit } from '../../state/project';

interface Props {
  readonly ignored: readonly Span[];
  readonly game: Span;
  readonly onSeek: (timeMs: number) => void;
  readonly onAdd: () => void;
}

export function IgnoredList({ ignored, game, onSeek, onAdd }: Props): ReactElement {
  return (
    <>
      {ignored.length ? (
        <View>
          {ignored.map((span) => {
            const name = `${formatTime(span.startMs)} to ${formatTime(span.endMs)}`;
            const outside = overlaps(span, game) ? '' : ' · outside the game range';
            return (
              <Row
                key={span.startMs}
                label={name}
                hint={`${formatTime(lengthOf(span))} ignored${outside}`}
              >
                <IconButton
                  icon={LocateFixed}
                  label={`Go to ${name}`}
                  onPress={() => onSeek(span.startMs)}
                />
                <IconButton
                  icon={Trash}
                  label={`Stop ignoring ${name}`}
                  onPress={() => edit((project) => removeIgnored(project, span))}
                />
              </Row>
            );
          })}
        </View>
      ) : (
        <Caption>For anything that must never reach the reel, such as an injury.</Caption>
      )}
      <Button icon={EyeOff} label="Add ignored section" onPress={onAdd} />
    </>
  );
}
