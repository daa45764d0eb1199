import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import type { ColorName } from '../../theme/palettes';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress(): void;
  color?: ColorName;
  size?: number;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color = 'textPrimary',
  size = 24,
  isDisabled,
}: IconButtonProps): ReactElement {
  return (
    <Target aria-label={label} disabled={isDisabled} onPress={() => onPress()}>
      <Icon name={icon} color={color} size={size} />
    </Target>
  );
}

// The negative margin aligns the icon, not its touch target, with the content beside it.
const Target = styled(Touchable)`
  align-items: center;
  margin: 0 -12px;
`;
