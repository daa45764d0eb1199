import type { ReactElement } from 'react';
import { Fill } from '../../theme/layout';
import { Body } from '../../theme/typography';
import { Icon } from '../common/Icon';
import { FormField, InputFrame, type FormFieldProps } from './FormField';
import { PickerTrigger, type PickerTriggerProps } from './PickerTrigger';

interface PickerFieldProps extends FormFieldProps, PickerTriggerProps {
  placeholder: string;
}

export function PickerField({
  hint,
  error,
  placeholder,
  ...pickerProps
}: PickerFieldProps): ReactElement {
  const selectedOption = pickerProps.options.find(
    option => option.value === pickerProps.value,
  );
  return (
    <FormField label={pickerProps.label} hint={hint} error={error}>
      <PickerTrigger {...pickerProps}>
        <InputFrame $borderColor={error ? 'danger' : undefined}>
          <Fill>
            <Body $color={selectedOption ? 'textPrimary' : 'textSecondary'}>
              {selectedOption?.label ?? placeholder}
            </Body>
          </Fill>
          <Icon name="chevron-down" />
        </InputFrame>
      </PickerTrigger>
    </FormField>
  );
}
