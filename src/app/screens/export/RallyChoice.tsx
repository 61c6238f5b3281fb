import ListFilter from 'lucide-react-native/icons/list-filter';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { formatTime } from '../../../core/time';
import { Chip, Choice } from '../../components/Chip';
import { FeaturesPending } from '../../components/FeaturesPending';
import { Notice } from '../../components/Notice';
import { Stepper } from '../../components/Stepper';
import { useFilterSummary } from '../../filter';
import { useExportChoice, type Rallies } from '../../state/export-choice';
import { LENGTH_STEP_MS, type Best } from './use-best';

const CHOICES: readonly { value: Rallies; label: string }[] = [
  { value: 'all', label: 'All' },
  { value: 'starred', label: 'Starred' },
  { value: 'best', label: 'Best' },
  { value: 'one', label: 'One' },
];

interface Props {
  readonly best: Best;
  readonly onChoose: (rallies: Rallies) => void;
}

/** Which of the match's rallies are exported. */
export function RallyChoice({ best, onChoose }: Props): ReactElement {
  const rallies = useExportChoice((choice) => choice.rallies);
  const filter = useFilterSummary();
  return (
    <>
      {filter && (
        <View role="radiogroup" aria-label="Filter from Review">
          <Chip
            icon={ListFilter}
            label={filter.words}
            selected={rallies === 'filter'}
            onPress={() => onChoose('filter')}
          />
        </View>
      )}
      <Choice label="Rallies to export" options={CHOICES} value={rallies} onChange={onChoose} />
      {rallies === 'best' && (
        <>
          <Stepper
            label="Length"
            less="15 seconds shorter"
            more="15 seconds longer"
            value={best.targetMs}
            min={LENGTH_STEP_MS}
            max={best.mostMs}
            step={LENGTH_STEP_MS}
            format={formatTime}
            onChange={(bestMs) => useExportChoice.setState({ bestMs })}
          />
          {best.pending && <FeaturesPending state={best.pending} />}
          {best.overrunMs > 0 && (
            <Notice message="Starred rallies are always in, and they alone take longer. Untick some, or allow more time." />
          )}
        </>
      )}
    </>
  );
}
