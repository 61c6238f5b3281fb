import ListFilter from 'lucide-react-native/icons/list-filter';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { i18n } from '../../../core/i18n';
import { formatTime } from '../../../core/time';
import { Chip, Choice } from '../../components/Chip';
import { FeaturesPending } from '../../components/FeaturesPending';
import { Notice } from '../../components/Notice';
import { Stepper } from '../../components/Stepper';
import { useFilterSummary } from '../../filter';
import { useExportChoice, type Rallies } from '../../state/export-choice';
import { LENGTH_STEP_MS, type Best } from './use-best';

const choices = (): { value: Rallies; label: string }[] => [
  { value: 'all', label: i18n.t({ id: 'All (rallies)', message: 'All' }) },
  { value: 'starred', label: i18n.t({ id: 'Starred (rallies)', message: 'Starred' }) },
  { value: 'best', label: i18n.t({ id: 'Best (rallies)', message: 'Best' }) },
  { value: 'one', label: i18n.t({ id: 'One (rally)', message: 'One' }) },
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
        <View role="radiogroup" aria-label={i18n.t('Filter from Review')}>
          <Chip
            icon={ListFilter}
            label={filter.words}
            selected={rallies === 'filter'}
            onPress={() => onChoose('filter')}
          />
        </View>
      )}
      <Choice
        label={i18n.t('Rallies to export')}
        options={choices()}
        value={rallies}
        onChange={onChoose}
      />
      {rallies === 'best' && (
        <>
          <Stepper
            label={i18n.t({ id: 'Length (of a reel)', message: 'Length' })}
            less={i18n.t('15 seconds shorter')}
            more={i18n.t('15 seconds longer')}
            value={best.targetMs}
            min={LENGTH_STEP_MS}
            max={best.mostMs}
            step={LENGTH_STEP_MS}
            format={formatTime}
            onChange={(bestMs) => useExportChoice.setState({ bestMs })}
          />
          {best.pending && <FeaturesPending state={best.pending} />}
          {best.overrunMs > 0 && (
            <Notice
              message={i18n.t(
                'Starred rallies are always in, and they alone take longer. Untick some, or allow more time.',
              )}
            />
          )}
        </>
      )}
    </>
  );
}
