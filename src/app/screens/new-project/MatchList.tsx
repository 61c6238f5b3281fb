import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { i18n } from '../../../core/i18n';
import { projectNameSchema } from '../../../core/project';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Field } from '../../components/Field';
import { Notice } from '../../components/Notice';
import { RecordingNotes } from '../../components/RecordingNotes';
import { SPACE } from '../../theme';
import { FileRow } from './FileRow';
import type { PlannedMatch } from './plan-matches';

interface Props {
  readonly matches: readonly PlannedMatch[];
  readonly busy: boolean;
  /** Each of these is given the address of a file. A match goes by that of its first. */
  readonly onName: (uri: string, name: string) => void;
  readonly onBegins: (uri: string, begins: boolean) => void;
  readonly onRemove: (uri: string) => void;
}

/** Separate matches, each with its name and its files. */
export function MatchList({ matches, busy, onName, onBegins, onRemove }: Props): ReactElement {
  return (
    <View style={styles.list}>
      {matches.map(({ name, sources, problem }, index) => (
        <Card key={sources[0].uri} style={styles.card}>
          <Field
            label={i18n.t('Name of match {number}', { number: index + 1 })}
            value={name}
            error={projectNameSchema.safeParse(name).error?.issues[0]?.message}
            onChangeText={(typed) => onName(sources[0].uri, typed)}
          />
          <View>
            {sources.map((file, part) => (
              <FileRow
                key={file.uri}
                file={file}
                withTime
                last={part === sources.length - 1}
                busy={busy}
                onRemove={onRemove}
              >
                {index + part > 0 && (
                  <Button
                    kind="quiet"
                    label={part ? i18n.t('Split here') : i18n.t('Join above')}
                    aria-label={
                      part
                        ? i18n.t('Split here: begin a new match with {file}', { file: file.name })
                        : i18n.t('Join above: add {file} to the match before', { file: file.name })
                    }
                    style={styles.join}
                    disabled={busy}
                    onPress={() => onBegins(file.uri, part > 0)}
                  />
                )}
              </FileRow>
            ))}
          </View>
          <RecordingNotes sources={sources} />
          {problem && (
            <Notice tone="warning" message={`${problem} ${i18n.t('It will be left out.')}`} />
          )}
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  join: { marginRight: -SPACE.m, paddingHorizontal: SPACE.xs },
  list: { gap: SPACE.m },
  card: { gap: SPACE.xs, paddingBottom: SPACE.s },
});
