import { useState, type ReactElement } from 'react';
import { useTheme } from 'styled-components/native';
import { BottomSheet } from '../../components/common/BottomSheet';
import { Button } from '../../components/common/Button';
import { InputFrame } from '../../components/fields/FormField';
import type { DatePickerProps } from '../../services/types';
import { TOUCH_TARGET_SIZE } from '../../theme/metrics';

/** The browser's date input in a sheet, in place of the system's date picker. */
export function PreviewDatePicker({
  label,
  value,
  minimumDate,
  onSelect,
  onDismiss,
}: DatePickerProps): ReactElement {
  const { colors, isDark } = useTheme();
  const [date, setDate] = useState(value);
  const [isValid, setIsValid] = useState(true);
  const inputStyle = {
    flex: 1,
    height: TOUCH_TARGET_SIZE,
    border: 'none',
    background: 'none',
    font: '16px Roboto, sans-serif',
    color: colors.textPrimary,
    colorScheme: isDark ? 'dark' : 'light',
  };

  return (
    <BottomSheet isVisible title={label} onClose={onDismiss}>
      <InputFrame $borderColor={isValid ? undefined : 'danger'}>
        <input
          type="date"
          required
          aria-label={label}
          min={minimumDate}
          value={date}
          style={inputStyle}
          onChange={({ target }) => {
            setDate(target.value);
            setIsValid(target.validity.valid);
          }}
        />
      </InputFrame>
      <Button
        variant="filled"
        label="Done"
        isDisabled={!isValid}
        onPress={() => onSelect(date)}
      />
    </BottomSheet>
  );
}
