import {useState, type ReactNode, type Ref} from 'react';
import {StyleSheet, TextInput, type TextInputProps} from 'react-native';
import {useIsDark, usePalette} from '../context/paletteContext';
import {FieldBox} from './FieldFrame';

export interface TextBoxProps extends TextInputProps {
  ref?: Ref<TextInput>;
  invalid?: boolean;
  /** Large spaced digits, for a code. */
  large?: boolean;
  start?: ReactNode;
  end?: ReactNode;
}

export function TextBox({
  invalid,
  large,
  start,
  end,
  onBlur,
  ...input
}: TextBoxProps): ReactNode {
  const palette = usePalette();
  const dark = useIsDark();
  const [focused, setFocused] = useState(false);
  return (
    <FieldBox invalid={invalid} focused={focused}>
      {start}
      <TextInput
        placeholderTextColor={palette.muted}
        keyboardAppearance={dark ? 'dark' : 'light'}
        onFocus={() => setFocused(true)}
        onBlur={event => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, large && styles.large, {color: palette.strong}]}
        {...input}
      />
      {end}
    </FieldBox>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: 14,
    fontSize: 16,
    fontWeight: '500',
  },
  large: {
    minHeight: 68,
    fontSize: 32,
    fontWeight: '900',
    letterSpacing: 10,
    textAlign: 'center',
  },
});
