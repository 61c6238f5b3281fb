import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { i18n } from '../../../core/i18n';
import { Button } from '../../components/Button';
import { Heading, Text } from '../../components/Text';
import { useRoutes } from '../../routes';
import { useIsAnalysing } from '../../state/analysis-progress';
import { SPACE } from '../../theme';
import { FilmingAdvice, NotAnalysed } from './AnalysisNotes';
import { addAtPlayhead } from './edits';
import { useSession } from './use-session';

export function NoRallies(): ReactElement {
  const session = useSession();
  const navigation = useRoutes();
  if (useIsAnalysing()) {
    return (
      <ScrollView contentContainerStyle={styles.content}>
        <Heading>{i18n.t('Finding rallies…')}</Heading>
        <Text>
          {i18n.t('They appear here as they are found. You can play the video meanwhile.')}
        </Text>
      </ScrollView>
    );
  }
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <Heading>{i18n.t('No rallies found')}</Heading>
      <Text>
        {i18n.t(
          'Check that the game range covers the match, and that the ball can be seen above your court. You can also play the video and add each rally yourself.',
        )}
      </Text>
      <NotAnalysed />
      <Button
        kind="primary"
        label={i18n.t('Change the game range')}
        onPress={() => navigation.navigate('GameRange')}
      />
      <Button
        label={i18n.t('Add a rally at the playhead')}
        onPress={() => addAtPlayhead(session)}
      />
      <FilmingAdvice />
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { gap: SPACE.m, padding: SPACE.l } });
