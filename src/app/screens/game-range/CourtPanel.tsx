import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Area } from '../../../core/project';
import { Choice } from '../../components/Chip';
import { Caption, Heading, Text } from '../../components/Text';
import { SPACE } from '../../theme';

interface Props {
  readonly area: Area | null;
  readonly onChange: (area: Area | null) => void;
}

const strip = (x: number): Area => ({ x, y: 0, width: 0.6, height: 1 });

/** For those who cannot drag, or would rather not. */
const PRESETS = [
  { label: 'Left', value: strip(0) },
  { label: 'Middle', value: strip(0.2) },
  { label: 'Right', value: strip(0.4) },
  { label: 'No frame', value: null },
];

export function CourtPanel({ area, onChange }: Props): ReactElement {
  return (
    <View style={styles.panel}>
      <Heading>Draw my court</Heading>
      <Text colour="textMuted">
        Drag across the picture, from one corner to the opposite one. Take in both teams, and the
        air above them where the ball flies.
      </Text>
      <Caption>Or choose a part of the picture:</Caption>
      <Choice label="Part of the picture" options={PRESETS} value={area} onChange={onChange} />
    </View>
  );
}

const styles = StyleSheet.create({ panel: { gap: SPACE.m } });
