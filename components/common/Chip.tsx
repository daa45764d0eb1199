import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { Row } from '../../theme/layout';
import { radius, spacing } from '../../theme/metrics';
import { Caption, CaptionStrong } from '../../theme/typography';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress(): void;
  isSelected?: boolean;
  /** Use `radio` for a chip that is one choice of several, and `button` for one that opens a menu. */
  role?: 'button' | 'radio';
  accessibilityLabel?: string;
  leadingIcon?: IconName;
  trailingIcon?: IconName;
}

/** A filter control whose border shows its state. */
export function Chip({
  label,
  onPress,
  isSelected = false,
  role = 'button',
  accessibilityLabel = label,
  leadingIcon,
  trailingIcon,
}: ChipProps): ReactElement {
  const color = isSelected ? 'link' : 'textPrimary';
  const Label = isSelected ? CaptionStrong : Caption;
  return (
    <Target
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={role === 'radio' ? isSelected : undefined}
      onPress={() => onPress()}
    >
      <Outline
        $gap="xs"
        $borderWidth={isSelected ? 2 : 1}
        $isSelected={isSelected}
      >
        {leadingIcon && <Icon name={leadingIcon} color={color} size={18} />}
        <Label $color={color}>{label}</Label>
        {trailingIcon && <Icon name={trailingIcon} color={color} size={18} />}
      </Outline>
    </Target>
  );
}

const Target = styled(Touchable)`
  max-width: 100%;
`;

const Outline = styled(Row)<{ $isSelected: boolean; $borderWidth: number }>`
  min-height: 36px;
  padding: 0 ${({ $borderWidth }) => spacing.md - $borderWidth}px;
  border-radius: ${radius.control}px;
  border-width: ${({ $borderWidth }) => $borderWidth}px;
  border-color: ${({ theme, $isSelected }) => ($isSelected ? theme.colors.accent : theme.colors.border)};
`;
