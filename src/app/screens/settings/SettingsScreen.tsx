import { useFocusEffect } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import ExternalLink from 'lucide-react-native/icons/external-link';
import { useCallback, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { version } from '../../../../package.json';
import { formatBytes } from '../../../core/format';
import { i18n } from '../../../core/i18n';
import type { CutOptions } from '../../../core/settings';
import { Button } from '../../components/Button';
import { Card, Columns } from '../../components/Card';
import { CutSliders } from '../../components/CutSliders';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { Slider } from '../../components/Slider';
import { Caption, Text } from '../../components/Text';
import { device } from '../../platform/device';
import { featureStore } from '../../platform/feature-store';
import { useRoutes } from '../../routes';
import { notifyError } from '../../state/notices';
import { changeSettings, useSettings } from '../../state/settings';
import { TagSettings } from '../../tags';
import { SPACE, useColours } from '../../theme';
import { useAction } from '../../use-action';
import { LanguageCard } from './LanguageCard';

export function SettingsScreen(): ReactElement {
  const navigation = useRoutes();
  const { textMuted } = useColours();
  const settings = useSettings();

  const defaults: CutOptions = {
    paddingBeforeMs: settings.defaultPaddingBeforeMs,
    paddingAfterMs: settings.defaultPaddingAfterMs,
    mergeGapMs: settings.defaultMergeGapMs,
  };
  const changeDefaults = (change: Partial<CutOptions>): void => {
    const next = { ...defaults, ...change };
    changeSettings({
      defaultPaddingBeforeMs: next.paddingBeforeMs,
      defaultPaddingAfterMs: next.paddingAfterMs,
      defaultMergeGapMs: next.mergeGapMs,
    });
  };

  return (
    <Screen tab title={i18n.t('Settings')} layout="wide">
      <Columns>
        <>
          <Card style={styles.list}>
            <Row
              last
              icon={CircleQuestionMark}
              label={i18n.t('Help')}
              hint={i18n.t(
                'How to film, what to do about missed rallies, and what the words mean.',
              )}
              onPress={() => navigation.navigate('Help')}
            >
              <ChevronRight color={textMuted} aria-hidden />
            </Row>
          </Card>
          <LanguageCard style={styles.list} />
          <Card title={i18n.t('Players and plays')}>
            <TagSettings />
          </Card>
          <Card title={i18n.t('New projects')}>
            <Caption>
              {i18n.t(
                'How much is kept around each rally. To change one project, choose Time around rallies in its Review.',
              )}
            </Caption>
            <View>
              <CutSliders options={defaults} onChange={changeDefaults} />
            </View>
          </Card>
        </>
        <>
          <Card title={i18n.t({ id: 'Flags (marks on doubtful rallies)', message: 'Flags' })}>
            <Slider
              label={i18n.t('Confidence threshold')}
              hint={i18n.t(
                'A rally that VolleyReel is less sure of than this is flagged for you to check.',
              )}
              value={Math.round(settings.confidenceThreshold * 100)}
              max={100}
              step={5}
              format={(percent) => i18n.number(percent / 100, { style: 'percent' })}
              onChange={(percent) => changeSettings({ confidenceThreshold: percent / 100 })}
            />
          </Card>
          <Storage />
          <Card title={i18n.t('Privacy')}>
            <Text>
              {i18n.t(
                'Your recordings never leave this device. VolleyReel has no account, no advertising, no analytics and no tracking, and it works in airplane mode. It reads only the files you choose, and never changes them.',
              )}
            </Text>
          </Card>
          <About />
        </>
      </Columns>
    </Screen>
  );
}

function About(): ReactElement {
  const navigation = useRoutes();
  const { textMuted } = useColours();
  const { openStorePage } = device;
  return (
    <Card title={i18n.t('About')}>
      <Text>
        {i18n.t(
          'VolleyReel {version} is free software under the MIT licence. Finding rallies is only an aid: it can miss or misjudge a play, so check the cut before you share it.',
          { version },
        )}
      </Text>
      <View>
        <Row
          label={i18n.t('Check this device')}
          hint={i18n.t('Tries reading, analysing and exporting on a short clip.')}
          onPress={() => navigation.navigate('DeviceCheck')}
        >
          <ChevronRight color={textMuted} aria-hidden />
        </Row>
        {openStorePage ? (
          <Row
            last
            label={i18n.t('Rate the app')}
            onPress={() => void openStorePage().catch(notifyError)}
          >
            <ExternalLink color={textMuted} aria-hidden />
          </Row>
        ) : (
          <Row
            last
            label={i18n.t('Rate the app')}
            colour="textMuted"
            hint={i18n.t('This copy did not come from a store.')}
          />
        )}
      </View>
    </Card>
  );
}

function Storage(): ReactElement {
  const [bytes, setBytes] = useState<number | null>(null);
  const { busy, run } = useAction();
  const measure = useCallback(() => void featureStore.size().then(setBytes, notifyError), []);
  useFocusEffect(measure);
  return (
    <Card title={i18n.t('Storage')}>
      <Caption>
        {i18n.t(
          'The analysis cache spares reading a recording twice. Clearing it leaves your projects and clips as they are.',
        )}
      </Caption>
      <Button
        label={
          bytes === null
            ? i18n.t('Clear analysis cache')
            : i18n.t('Clear analysis cache ({size})', { size: formatBytes(bytes) })
        }
        busy={busy}
        disabled={!bytes}
        onPress={() => run(() => featureStore.clear().finally(measure))}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ list: { paddingVertical: SPACE.xs } });
