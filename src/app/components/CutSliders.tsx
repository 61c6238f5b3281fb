import type { ReactElement } from 'react';
import { MAX_MERGE_GAP_MS, MAX_PADDING_MS, type CutOptions } from '../../core/settings';
import { Slider } from './Slider';

interface Props {
  readonly options: CutOptions;
  readonly onChange: (change: Partial<CutOptions>) => void;
  readonly onCommit?: () => void;
}

const SLIDERS = [
  { name: 'paddingBeforeMs', label: 'Padding before', max: MAX_PADDING_MS },
  { name: 'paddingAfterMs', label: 'Padding after', max: MAX_PADDING_MS },
  { name: 'mergeGapMs', label: 'Join gaps up to', max: MAX_MERGE_GAP_MS },
] as const;

const inSeconds = (ms: number): string => `${(ms / 1000).toFixed(1)} s`;

/** The padding and the merge gap, of a project or as the defaults for new ones. */
export function CutSliders({ options, onChange, onCommit }: Props): ReactElement {
  return (
    <>
      {SLIDERS.map(({ name, label, max }) => (
        <Slider
          key={name}
          label={label}
          value={options[name]}
          max={max}
          step={500}
          format={inSeconds}
          onChange={(ms) => onChange({ [name]: ms })}
          onCommit={onCommit}
        />
      ))}
    </>
  );
}
