import type { ReactElement } from 'react';
import { Text as PlainText, StyleSheet, type TextProps } from 'react-native';
import { TYPE, useColours, type ColourName } from '../theme';

interface Props extends TextProps {
  readonly variant?: keyof typeof TYPE;
  readonly colour?: ColourName;
}

const variants = StyleSheet.create(TYPE);

export function Text({ variant = 'body', colour = 'text', style, ...rest }: Props): ReactElement {
  const color = useColours()[colour];
  return <PlainText {...rest} style={[variants[variant], { color }, style]} />;
}

/** Small second-rank text. */
export const Caption = (props: Props): ReactElement => (
  <Text variant="caption" colour="textMuted" {...props} />
);

export function Heading({ level = 2, ...rest }: Props & { readonly level?: 1 | 2 }): ReactElement {
  return <Text role="heading" variant="heading" {...{ 'aria-level': level }} {...rest} />;
}
