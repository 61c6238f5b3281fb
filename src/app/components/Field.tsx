import type { ReactElement } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { LINE, makeStyles, SPACE, TYPE, useColours } from '../theme';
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
        placeholderTextColor={colours.inkMuted}
        returnKeyType="done"
        {...rest}
        style={[styles.input, !!error && styles.wrong]}
      />
      {error ? (
        <Caption role="alert" colour="paintText">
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
    color: colours.ink,
    backgroundColor: colours.board,
    borderWidth: LINE.painted,
    borderColor: colours.ink,
  },
  wrong: { borderColor: colours.paintText },
}));
