import type { ReactElement } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { LINE, makeStyles, RADIUS, SPACE, TYPE, useColours } from '../theme';
import { Caption, Text } from './Text';

interface Props extends Omit<TextInputProps, 'style'> {
  readonly label: string;
  readonly error?: string | null;
}

export function Field({ label, error, ...rest }: Props): ReactElement {
  const styles = useStyles();
  const colours = useColours();
  return (
    <View style={styles.field}>
      <Text variant="label">{label}</Text>
      <TextInput
        aria-label={label}
        placeholderTextColor={colours.textMuted}
        returnKeyType="done"
        {...rest}
        style={[styles.input, rest.multiline && styles.lines, !!error && styles.wrong]}
      />
      {error ? (
        <Caption role="alert" colour="danger">
          {error}
        </Caption>
      ) : null}
    </View>
  );
}

const useStyles = makeStyles((colours) => ({
  field: { gap: SPACE.xs },
  input: {
    fontFamily: TYPE.body.fontFamily,
    fontSize: TYPE.body.fontSize,
    minHeight: 48,
    paddingHorizontal: SPACE.m,
    color: colours.text,
    backgroundColor: colours.surface,
    borderRadius: RADIUS.m,
    borderWidth: LINE.thin,
    borderColor: colours.outline,
  },
  lines: { minHeight: 88, paddingVertical: SPACE.m, textAlignVertical: 'top' },
  wrong: { borderColor: colours.danger },
}));
