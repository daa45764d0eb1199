import type { ReactElement } from 'react';
import { Icon } from '../common/Icon';
import { PressableRow, type PressableRowProps } from '../common/ListRow';

const ICONS_BY_ROLE = {
  checkbox: { checked: 'checkbox-marked', unchecked: 'checkbox-blank-outline' },
  radio: { checked: 'radiobox-marked', unchecked: 'radiobox-blank' },
} as const;

interface ChoiceRowProps extends Omit<
  PressableRowProps,
  'trailing' | 'aria-checked'
> {
  role: keyof typeof ICONS_BY_ROLE;
  isChecked: boolean;
}

/** A checkbox or radio button whose whole row is the touch target. */
export function ChoiceRow({
  isChecked,
  ...rowProps
}: ChoiceRowProps): ReactElement {
  const icons = ICONS_BY_ROLE[rowProps.role];
  const icon = (
    <Icon
      name={isChecked ? icons.checked : icons.unchecked}
      color={isChecked ? 'link' : 'neutral'}
      size={24}
    />
  );
  return (
    <PressableRow {...rowProps} aria-checked={isChecked} trailing={icon} />
  );
}
