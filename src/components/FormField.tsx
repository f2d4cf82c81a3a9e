import type {ReactNode} from 'react';
import {useController} from 'react-hook-form';
import {FieldFrame, useProblemText} from './FieldFrame';
import {TextBox, type TextBoxProps} from './TextBox';

interface Props extends TextBoxProps {
  name: string;
  label: string;
  hint?: string;
  onTyped?(text: string): void;
}

/**
 * A text field of the form around it. The text is cleaned only when it is
 * checked: rewriting it while it is typed would break Japanese input.
 */
export function FormField({
  name,
  label,
  hint,
  onTyped,
  ...input
}: Props): ReactNode {
  const {field, fieldState} = useController({name});
  const problem = useProblemText(fieldState.error);
  return (
    <FieldFrame label={label} hint={hint} problem={problem}>
      <TextBox
        ref={field.ref}
        aria-label={label}
        accessibilityHint={problem ?? hint}
        invalid={fieldState.invalid}
        value={field.value}
        onChangeText={text => {
          field.onChange(text);
          onTyped?.(text);
        }}
        onBlur={field.onBlur}
        {...input}
      />
    </FieldFrame>
  );
}
