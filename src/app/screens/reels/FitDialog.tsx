import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { i18n } from '../../../core/i18n';
import { formatTime } from '../../../core/time';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { Stepper } from '../../components/Stepper';
import { Text } from '../../components/Text';
import { SPACE } from '../../theme';
import { useAction } from '../../use-action';
import { LENGTH_STEP_MS } from '../export/use-best';

const USUAL_MS = [30_000, 60_000, 90_000, 120_000, 180_000];
const [OTHER_MS, MOST_MS] = [150_000, 3_600_000];

interface Props {
  /** Infinity ticks every rally. */
  readonly onFit: (targetMs: number) => Promise<void>;
  readonly onClose: () => void;
}

export function FitDialog({ onFit, onClose }: Props): ReactElement {
  const [otherMs, setOtherMs] = useState(OTHER_MS);
  const { busy, run } = useAction();
  const fit = (targetMs: number): void => run(() => onFit(targetMs).finally(onClose));
  return (
    <Dialog title={i18n.t('Fit to a length')} onClose={onClose}>
      <Text colour="textMuted">
        {i18n.t(
          'Starred rallies come first, then those tagged with a play, then the longest. The rest are unticked, and stay in the list.',
        )}
      </Text>
      <View style={styles.lengths}>
        {USUAL_MS.map((targetMs) => (
          <Button
            key={targetMs}
            label={formatTime(targetMs)}
            disabled={busy}
            style={styles.length}
            onPress={() => fit(targetMs)}
          />
        ))}
        <Button
          label={i18n.t('No limit')}
          disabled={busy}
          style={styles.length}
          onPress={() => fit(Infinity)}
        />
      </View>
      <Stepper
        label={i18n.t('Another length')}
        less={i18n.t('15 seconds shorter')}
        more={i18n.t('15 seconds longer')}
        value={otherMs}
        min={LENGTH_STEP_MS}
        max={MOST_MS}
        step={LENGTH_STEP_MS}
        format={formatTime}
        onChange={setOtherMs}
      />
      <Button
        label={i18n.t('Fit to {length}', { length: formatTime(otherMs) })}
        busy={busy}
        onPress={() => fit(otherMs)}
      />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  lengths: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.s },
  length: { flexGrow: 1, flexBasis: '30%' },
});
