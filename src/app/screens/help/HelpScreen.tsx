import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Card, Columns } from '../../components/Card';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { Framing } from './Framing';
import { FILMING, MISSED, WORDS, type Entry } from './topics';

export function HelpScreen(): ReactElement {
  return (
    <Screen title="Help" layout="wide">
      <Columns>
        <>
          <Card title="How to film a match">
            <Framing />
            <Entries entries={FILMING} />
          </Card>
          <Card title="When rallies are missed">
            <Entries entries={MISSED} />
          </Card>
        </>
        <Card title="What the words mean">
          <Entries entries={WORDS} />
        </Card>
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
