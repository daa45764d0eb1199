import type { ReactElement } from 'react';
import type { InputModeOptions } from 'react-native';
import { removeInvisibleCharacters } from '../../model/pastedText';
import { FormField, type FormFieldProps } from './FormField';
import { FramedInput, type FramedInputProps } from './FramedInput';

/** One invisible character makes a value of these modes invalid. */
const EXACT_INPUT_MODES: InputModeOptions[] = ['email', 'url', 'numeric'];

export type TextFieldProps = FormFieldProps &
  Omit<FramedInputProps, 'hasError'>;

export function TextField({
  label,
  hint,
  error,
  onChangeText,
  ...inputProps
}: TextFieldProps): ReactElement {
  const isExact = EXACT_INPUT_MODES.includes(inputProps.inputMode ?? 'text');
  return (
    <FormField label={label} hint={hint} error={error}>
      <FramedInput
        aria-label={label}
        hasError={error !== undefined}
        onChangeText={text =>
          onChangeText?.(isExact ? removeInvisibleCharacters(text) : text)
        }
        {...inputProps}
      />
    </FormField>
  );
}
