import { Text } from 'react-native';
import type { DatePickerProps } from '../../services/types';

/** Tests fire `select` and `dismiss` events on the element with the label "Date picker". */
export function FakeDatePicker({ value }: DatePickerProps) {
  return <Text aria-label="Date picker">{value}</Text>;
}
