import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { i18n } from '../../../core/i18n';
import { Card, Columns } from '../../components/Card';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { Framing } from './Framing';
import { filming, glossary, missedRallies, reelMaking, type Entry } from './topics';

export function HelpScreen(): ReactElement {
  return (
    <Screen title={i18n.t('Help')} layout="wide">
      <Columns>
        <>
          <Card title={i18n.t('How to film a match')}>
            <Framing />
            <Entries entries={filming()} />
          </Card>
          <Card title={i18n.t('When rallies are missed')}>
            <Entries entries={missedRallies()} />
          </Card>
        </>
        <>
          <Card title={i18n.t('From a recording to a reel')}>
            <Entries entries={reelMaking()} />
          </Card>
          <Card title={i18n.t('What the words mean')}>
            <Entries entries={glossary()} />
          </Card>
        </>
      </Columns>
    </Screen>
  );
}

const Entries = ({ entries }: { readonly entries: readonly Entry[] }): ReactNode =>
  entries.map(({ title, text }) => (
    <View key={title}>
      <Text variant="label">{title}</Text>
      <Text colour="textMuted">{text}</Text>
    </View>
  ));
