import type { ReactElement } from 'react';
import { FormField, type FormFieldProps } from './FormField';
import { FramedInput, type FramedInputProps } from './FramedInput';

export type TextFieldProps = FormFieldProps &
  Omit<FramedInputProps, 'hasError'>;

export function TextField({
  label,
  hint,
  error,
  ...inputProps
}: TextFieldProps): ReactElement {
  return (
    <FormField label={label} hint={hint} error={error}>
      <FramedInput
        aria-label={label}
        hasError={error !== undefined}
        {...inputProps}
      />
    </FormField>
  );
}
