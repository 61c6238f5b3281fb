import RectangleHorizontal from 'lucide-react-native/icons/rectangle-horizontal';
import RectangleVertical from 'lucide-react-native/icons/rectangle-vertical';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { i18n } from '../../../../core/i18n';
import type { Project } from '../../../../core/project';
import type { ReelOptions } from '../../../../core/reel/options';
import { isCropped } from '../../../../core/reel/size';
import { Chip, Choice } from '../../../components/Chip';
import { SPACE, useLayout } from '../../../theme';

const shapes = (withIcons: boolean) =>
  [
    {
      value: 'wide',
      label: i18n.t({ id: 'Wide (video shape)', message: 'Wide' }),
      icon: withIcons ? RectangleHorizontal : undefined,
    },
    {
      value: 'vertical',
      label: i18n.t({ id: 'Vertical (video shape)', message: 'Vertical' }),
      icon: withIcons ? RectangleVertical : undefined,
    },
  ] as const;

interface Props {
  readonly projects: readonly Project[];
  readonly options: ReelOptions;
  readonly onChange: (options: Partial<ReelOptions>) => void;
}

/** The reel's shape, and whether it is cropped closer to the play. */
export function FramingChips({ projects, options, onChange }: Props): ReactElement {
  const { short } = useLayout();
  const canCrop = projects.some(({ sources }) => isCropped(sources[0], 'vertical'));
  return (
    <View style={styles.line}>
      {(canCrop || options.shape === 'vertical') && (
        <View style={styles.shapes}>
          <Choice
            compact
            label={i18n.t({ id: 'Shape (of the video)', message: 'Shape' })}
            options={shapes(!short)}
            value={options.shape}
            onChange={(shape) => onChange({ shape })}
          />
        </View>
      )}
      <Chip
        multiple
        compact
        icon={ZoomIn}
        label={i18n.t('Zoom in')}
        selected={options.zoom}
        onPress={() => onChange({ zoom: !options.zoom })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexGrow: 1, flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.s },
  shapes: { flexGrow: 1 },
});
