import type {ReactNode} from 'react';
import {StyleSheet, Text, type TextProps} from 'react-native';
import {usePalette} from '../context/paletteContext';
import type {Tone} from '../utils/palette';
import {typography, type TextKind} from '../utils/typography';

interface Props extends TextProps {
  kind?: TextKind;
  tone?: Tone;
  centred?: boolean;
}

export function AppText({
  kind = 'body',
  tone = 'strong',
  centred,
  style,
  ...rest
}: Props): ReactNode {
  const palette = usePalette();
  return (
    <Text
      style={[
        styles.text,
        typography[kind],
        {color: palette[tone]},
        centred && styles.centred,
        style,
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  // Lets text wrap instead of running off the edge.
  text: {flexShrink: 1, maxWidth: '100%'},
  centred: {textAlign: 'center'},
});
