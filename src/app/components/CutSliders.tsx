import type { ReactElement } from 'react';
import { i18n } from '../../core/i18n';
import { formatLength } from '../../core/messages/stats';
import { MAX_MERGE_GAP_MS, MAX_PADDING_MS, type CutOptions } from '../../core/settings';
import { Slider } from './Slider';

interface Props {
  readonly options: CutOptions;
  readonly onChange: (change: Partial<CutOptions>) => void;
  readonly onCommit?: () => void;
}

const sliders = (): { name: keyof CutOptions; label: string; max: number }[] => [
  { name: 'paddingBeforeMs', label: i18n.t('Padding before'), max: MAX_PADDING_MS },
  { name: 'paddingAfterMs', label: i18n.t('Padding after'), max: MAX_PADDING_MS },
  { name: 'mergeGapMs', label: i18n.t('Join gaps up to'), max: MAX_MERGE_GAP_MS },
];

/** The padding and the merge gap, of a project or as the defaults for new ones. */
export function CutSliders({ options, onChange, onCommit }: Props): ReactElement {
  return (
    <>
      {sliders().map(({ name, label, max }) => (
        <Slider
          key={name}
          label={label}
          value={options[name]}
          max={max}
          step={500}
          format={formatLength}
          onChange={(ms) => onChange({ [name]: ms })}
          onCommit={onCommit}
        />
      ))}
    </>
  );
}
