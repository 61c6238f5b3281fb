import EyeOff from 'lucide-react-native/icons/eye-off';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { i18n } from '../../../core/i18n';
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
            const times = { start: formatTime(span.startMs), end: formatTime(span.endMs) };
            const length = formatTime(lengthOf(span));
            return (
              <Row
                key={span.startMs}
                label={i18n.t('{start} to {end}', times)}
                hint={
                  overlaps(span, game)
                    ? i18n.t('{length} ignored', { length })
                    : i18n.t('{length} ignored · outside the game range', { length })
                }
              >
                <IconButton
                  icon={LocateFixed}
                  label={i18n.t('Go to {start} to {end}', times)}
                  onPress={() => onSeek(span.startMs)}
                />
                <IconButton
                  icon={Trash}
                  label={i18n.t('Stop ignoring {start} to {end}', times)}
                  onPress={() => edit((project) => removeIgnored(project, span))}
                />
              </Row>
            );
          })}
        </View>
      ) : (
        <Caption>
          {i18n.t('For anything that must never reach the reel, such as an injury.')}
        </Caption>
      )}
      <Button icon={EyeOff} label={i18n.t('Add ignored section')} onPress={onAdd} />
    </>
  );
}
