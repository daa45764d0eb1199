import styled from 'styled-components/native';
import type { ColorName } from '../../theme/palettes';

export const StatusDot = styled.View<{
  $color: ColorName;
  $isHollow?: boolean;
}>`
  width: 10px;
  height: 10px;
  border-radius: 5px;
  border: 1.5px solid ${({ theme, $color }) => theme.colors[$color]};
  background-color: ${({ theme, $color, $isHollow }) => ($isHollow ? 'transparent' : theme.colors[$color])};
`;
