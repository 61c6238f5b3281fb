import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { clamp } from '../../core/maths';
import { makeStyles, RADIUS, SPACE } from '../theme';
import { IconButton } from './Button';
import { Text } from './Text';

interface Props {
  readonly label: string;
  /** What the two buttons are called when read out. */
  readonly less: string;
  readonly more: string;
  readonly value: number;
  readonly min: number;
  readonly max: number;
  readonly step: number;
  readonly format?: (value: number) => string;
  readonly onChange: (value: number) => void;
}

/** A number that goes down and up in steps. */
export function Stepper(props: Props): ReactElement {
  const { label, less, more, value, min, max, step, format = String, onChange } = props;
  const styles = useStyles();
  const move = (by: number): void => onChange(clamp(value + by, min, max));
  return (
    <View role="group" aria-label={label} style={styles.row}>
      <Text variant="label" style={styles.label}>
        {label}
      </Text>
      <View style={styles.control}>
        <IconButton
          repeats
          icon={Minus}
          label={less}
          disabled={value <= min}
          onPress={() => move(-step)}
        />
        <Text variant="figure" aria-live="polite" style={styles.value}>
          {format(value)}
        </Text>
        <IconButton
          repeats
          icon={Plus}
          label={more}
          disabled={value >= max}
          onPress={() => move(step)}
        />
      </View>
    </View>
  );
}

const useStyles = makeStyles((colours) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.m },
  label: { flex: 1 },
  control: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colours.fill,
  },
  value: { minWidth: 64, textAlign: 'center' },
}));
