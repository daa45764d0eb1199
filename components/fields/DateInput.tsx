import { useState, type ReactElement } from 'react';
import { useServices } from '../../contexts/RuntimeContext';
import { formatReleaseDate } from '../../formatters/dates';
import { Fill } from '../../theme/layout';
import { Body } from '../../theme/typography';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { FormField, InputFrame, type FormFieldProps } from './FormField';

/** Dates have the form YYYY-MM-DD. */
interface DateInputProps extends FormFieldProps {
  value: string;
  minimumDate: string;
  onChange(date: string): void;
}

export function DateInput({
  value,
  minimumDate,
  onChange,
  ...fieldProps
}: DateInputProps): ReactElement {
  const { DatePicker } = useServices();
  const [isPicking, setIsPicking] = useState(false);
  const formattedDate = formatReleaseDate(value);

  function selectDate(date: string): void {
    setIsPicking(false);
    onChange(date);
  }

  return (
    <FormField {...fieldProps}>
      <Touchable
        aria-label={`${fieldProps.label}, ${formattedDate}`}
        onPress={() => setIsPicking(true)}
      >
        <InputFrame>
          <Fill>
            <Body>{formattedDate}</Body>
          </Fill>
          <Icon name="calendar-blank-outline" />
        </InputFrame>
      </Touchable>
      {isPicking && (
        <DatePicker
          label={fieldProps.label}
          value={value}
          minimumDate={minimumDate}
          onSelect={selectDate}
          onDismiss={() => setIsPicking(false)}
        />
      )}
    </FormField>
  );
}
