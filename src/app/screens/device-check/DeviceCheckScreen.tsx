import { setStringAsync } from 'expo-clipboard';
import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import X from 'lucide-react-native/icons/x';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { version } from '../../../../package.json';
import { countOf } from '../../../core/format';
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
import { reportOf, runCheck, STEP_COUNT, timingOf, type StepResult } from './run-check';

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
    const report = reportOf(`VolleyReel ${version} on ${deviceName()}`, results);
    setStringAsync(report).then(() => notify('The report is copied.'), notifyError);
  }

  const isDone = results.length === STEP_COUNT;
  const failures = results.filter(({ passed }) => !passed).length;
  return (
    <Screen
      title="Check this device"
      footer={
        <>
          {isDone && <Button label="Copy the report" icon={Copy} onPress={copy} />}
          <Button
            kind="primary"
            label={isDone ? 'Check again' : 'Start the check'}
            busy={busy}
            onPress={() => run(check)}
          />
        </>
      }
    >
      <Text>
        This analyses six seconds of a simulated match, makes two reels of it, and compares the
        results with known ones. It touches none of your projects.
      </Text>
      {busy && <ProgressBar label="The check" share={results.length / STEP_COUNT} />}
      {isDone && failures === 0 && (
        <Notice tone="done" message="This device can analyse and export." />
      )}
      {isDone && failures > 0 && (
        <Notice
          tone="error"
          message={`${countOf(failures, 'step')} failed. Copy the report, and send it to whoever gave you the app.`}
        />
      )}
      <View>
        {results.map((step) => (
          <Row
            key={step.title}
            icon={step.passed ? Check : X}
            colour={step.passed ? 'kept' : 'danger'}
            label={`${step.title}: ${step.passed ? 'passed' : 'failed'}`}
            hint={`${step.detail}\n${timingOf(step)}`}
          />
        ))}
      </View>
    </Screen>
  );
}
