import { useState, type ReactElement } from 'react';
import { Chip } from '../common/Chip';
import type { IconName } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import type { Option } from '../common/Option';
import { OptionSheet } from './OptionSheet';

interface MenuChipProps<Value> {
  /** The sheet's title, which also starts the chip's accessibility label. */
  title: string;
  options: readonly Option<Value>[];
  value: NoInfer<Value>;
  onChange(value: Value): void;
  /** Replaces the trailing chevron. */
  icon?: IconName;
  isIconOnly?: boolean;
  isSelected?: boolean;
}

/** A chip that shows the current option and opens a sheet of the others. */
export function MenuChip<Value>({
  icon,
  isIconOnly,
  isSelected,
  ...sheetProps
}: MenuChipProps<Value>): ReactElement {
  const { title, options, value } = sheetProps;
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const label = options.find(option => option.value === value)?.label ?? title;
  const accessibilityLabel = `${title}: ${label}`;
  const openSheet = (): void => setIsSheetVisible(true);
  return (
    <>
      {icon && isIconOnly ? (
        <IconButton
          icon={icon}
          label={accessibilityLabel}
          onPress={openSheet}
        />
      ) : (
        <Chip
          label={label}
          accessibilityLabel={accessibilityLabel}
          leadingIcon={icon}
          trailingIcon={icon ? undefined : 'chevron-down'}
          isSelected={isSelected}
          onPress={openSheet}
        />
      )}
      <OptionSheet
        {...sheetProps}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
