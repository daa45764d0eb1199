import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import moment from 'moment';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { useTheme } from 'styled-components/native';
import { BottomSheet } from '../../components/common/BottomSheet';
import { Button } from '../../components/common/Button';
import { CenteredRow } from '../../theme/layout';
import type { DatePickerProps } from '../types';

export function NativeDatePicker(props: DatePickerProps): ReactElement {
  return Platform.OS === 'android' ? (
    <DateDialog {...props} />
  ) : (
    <DateSheet {...props} />
  );
}

function DateDialog({
  value,
  minimumDate,
  onSelect,
  onDismiss,
}: DatePickerProps): null {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: 'date',
      value: parseDate(value),
      minimumDate: parseDate(minimumDate),
      onValueChange: (_event, date) => onSelect(formatDate(date)),
      onDismiss,
    }),
  );

  // Opens once per mount, because opening again resets the user's selection.
  useEffect(() => {
    openDialog();
    return () => {
      DateTimePickerAndroid.dismiss('date');
    };
  }, []);

  return null;
}

/** The iOS calendar also changes its value with the month, so a button confirms the date. */
function DateSheet({
  label,
  value,
  minimumDate,
  onSelect,
  onDismiss,
}: DatePickerProps): ReactElement {
  const { colors, isDark } = useTheme();
  const [selectedDate, setSelectedDate] = useState(value);

  return (
    <BottomSheet isVisible title={label} onClose={onDismiss}>
      <CenteredRow>
        <DateTimePicker
          mode="date"
          display="inline"
          value={parseDate(selectedDate)}
          minimumDate={parseDate(minimumDate)}
          accentColor={colors.accent}
          themeVariant={isDark ? 'dark' : 'light'}
          onValueChange={(_event, date) => setSelectedDate(formatDate(date))}
        />
      </CenteredRow>
      <Button
        variant="filled"
        label="Done"
        onPress={() => onSelect(selectedDate)}
      />
    </BottomSheet>
  );
}

/** Returns local midnight. `new Date(date)` would return midnight in UTC. */
function parseDate(date: string): Date {
  return moment(date, moment.HTML5_FMT.DATE).toDate();
}

function formatDate(date: Date): string {
  return moment(date).format(moment.HTML5_FMT.DATE);
}
