import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { BottomSheet, type SheetProps } from '../common/BottomSheet';
import type { Option } from '../common/Option';
import { ChoiceRow } from './ChoiceRow';

interface OptionSheetProps<Value> extends SheetProps {
  options: readonly Option<Value>[];
  value: Value;
  onChange(value: Value): void;
}

/** A short list of choices that closes on selection. */
export function OptionSheet<Value>({
  options,
  value,
  onChange,
  ...sheetProps
}: OptionSheetProps<Value>): ReactElement {
  function selectOption(option: Option<Value>): void {
    sheetProps.onClose();
    onChange(option.value);
  }

  return (
    <BottomSheet {...sheetProps}>
      <ScrollView role="radiogroup" aria-label={sheetProps.title}>
        {options.map(option => (
          <ChoiceRow
            key={option.label}
            role="radio"
            title={option.label}
            isChecked={option.value === value}
            onPress={() => selectOption(option)}
          />
        ))}
      </ScrollView>
    </BottomSheet>
  );
}
