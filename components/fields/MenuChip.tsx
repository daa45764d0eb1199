import { useState, type ReactElement } from 'react';
import { Chip } from '../common/Chip';
import type { Option } from '../common/Option';
import { OptionSheet } from './OptionSheet';

interface MenuChipProps<Value> {
  /** The sheet's title, which also starts the chip's accessibility label. */
  title: string;
  options: readonly Option<Value>[];
  value: NoInfer<Value>;
  onChange(value: Value): void;
  isSelected?: boolean;
}

/** A chip that shows the current option and opens a sheet of the others. */
export function MenuChip<Value>({
  isSelected,
  ...sheetProps
}: MenuChipProps<Value>): ReactElement {
  const { title, options, value } = sheetProps;
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const label = options.find(option => option.value === value)?.label ?? title;
  return (
    <>
      <Chip
        label={label}
        accessibilityLabel={`${title}: ${label}`}
        trailingIcon="chevron-down"
        isSelected={isSelected}
        onPress={() => setIsSheetVisible(true)}
      />
      <OptionSheet
        {...sheetProps}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
