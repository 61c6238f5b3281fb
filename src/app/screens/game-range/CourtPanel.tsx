import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { i18n } from '../../../core/i18n';
import type { Area } from '../../../core/project';
import { Choice } from '../../components/Chip';
import { Caption, Heading, Text } from '../../components/Text';
import { SPACE } from '../../theme';

interface Props {
  readonly area: Area | null;
  readonly onChange: (area: Area | null) => void;
}

const strip = (x: number): Area => ({ x, y: 0, width: 0.6, height: 1 });

const STRIPS = { left: strip(0), middle: strip(0.2), right: strip(0.4) };

/** For those who cannot drag, or would rather not. */
const presets = (): { label: string; value: Area | null }[] => [
  { label: i18n.t({ id: 'Left (part of the picture)', message: 'Left' }), value: STRIPS.left },
  {
    label: i18n.t({ id: 'Middle (part of the picture)', message: 'Middle' }),
    value: STRIPS.middle,
  },
  { label: i18n.t({ id: 'Right (part of the picture)', message: 'Right' }), value: STRIPS.right },
  { label: i18n.t('No frame'), value: null },
];

export function CourtPanel({ area, onChange }: Props): ReactElement {
  return (
    <View style={styles.panel}>
      <Heading>{i18n.t('Draw my court')}</Heading>
      <Text colour="textMuted">
        {i18n.t(
          'Drag across the picture, from one corner to the opposite one. Take in both teams, and the air above them where the ball flies.',
        )}
      </Text>
      <Caption>{i18n.t('Or choose a part of the picture:')}</Caption>
      <Choice
        label={i18n.t('Part of the picture')}
        options={presets()}
        value={area}
        onChange={onChange}
      />
    </View>
  );
}

const styles = StyleSheet.create({ panel: { gap: SPACE.m } });
