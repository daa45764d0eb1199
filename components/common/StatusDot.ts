import styled from 'styled-components/native';
import type { ColorName } from '../../theme/palettes';

export const StatusDot = styled.View<{ $color: ColorName }>`
  width: 10px;
  height: 10px;
  border-radius: 5px;
  background-color: ${({ theme, $color }) => theme.colors[$color]};
`;
