import { setStringAsync } from 'expo-clipboard';
import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import X from 'lucide-react-native/icons/x';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { i18n } from '../../../core/i18n';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { ProgressBar } from '../../components/ProgressBar';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { checkFiles, deviceName } from '../../platform/check-files';
import { device } from '../../platform/device';
import { engine } from '../../platform/engine';
import { loadPainter } from '../../platform/painter';
import { notify, notifyError } from '../../state/notices';
import { useAction } from '../../use-action';
import { checkSteps, reportOf, runCheck, timingOf, type StepResult } from './run-check';

export function DeviceCheckScreen(): ReactElement {
  const [results, setResults] = useState<readonly StepResult[]>([]);
  const { busy, run } = useAction();
  const running = useRef<AbortController>(null);
  useEffect(() => () => running.current?.abort(), []);

  async function check(): Promise<void> {
    running.current = new AbortController();
    setResults([]);
    const setting = { engine, files: checkFiles, loadPainter, signal: running.current.signal };
    await runCheck(setting, (result) => setResults((before) => [...before, result])).finally(
      device.keepAwake(),
    );
  }

  function copy(): void {
    setStringAsync(reportOf(deviceName(), results)).then(
      () => notify(i18n.t('The report is copied.')),
      notifyError,
    );
  }

  const stepCount = checkSteps().length;
  const isDone = results.length === stepCount;
  const failures = results.filter(({ passed }) => !passed).length;
  return (
    <Screen
      title={i18n.t('Check this device')}
      footer={
        <>
          {isDone && <Button label={i18n.t('Copy the report')} icon={Copy} onPress={copy} />}
          <Button
            kind="primary"
            label={isDone ? i18n.t('Check again') : i18n.t('Start the check')}
            busy={busy}
            onPress={() => run(check)}
          />
        </>
      }
    >
      <Text>
        {i18n.t(
          'This analyses six seconds of a simulated match, makes two reels of it, and compares the results with known ones. It touches none of your projects. The details are in English, for the app’s developers.',
        )}
      </Text>
      {busy && <ProgressBar label={i18n.t('The check')} share={results.length / stepCount} />}
      {isDone && failures === 0 && (
        <Notice tone="done" message={i18n.t('This device can analyse and export.')} />
      )}
      {isDone && failures > 0 && (
        <Notice
          tone="error"
          message={i18n.t(
            '{count, plural, one {# step failed} other {# steps failed}}. Copy the report, and send it to whoever gave you the app.',
            { count: failures },
          )}
        />
      )}
      <View>
        {results.map((step) => (
          <Row
            key={step.title}
            icon={step.passed ? Check : X}
            colour={step.passed ? 'kept' : 'danger'}
            label={
              step.passed
                ? i18n.t('{step}: passed', { step: step.title })
                : i18n.t('{step}: failed', { step: step.title })
            }
            hint={`${step.detail}\n${timingOf(step)}`}
          />
        ))}
      </View>
    </Screen>
  );
}
