import styled from 'styled-components/native';
import type { ColorName } from './palettes';

interface TextOptions {
  $color?: ColorName;
  $isCentered?: boolean;
}

// Without an explicit alignment, Android moves right-to-left titles to the far edge of a row.
// Without an explicit direction, a sentence that starts with such a title is reordered.
export const Body = styled.Text<TextOptions>`
  color: ${({ theme, $color = 'textPrimary' }) => theme.colors[$color]};
  text-align: ${({ $isCentered }) => ($isCentered ? 'center' : 'left')};
  writing-direction: ltr;
  font-size: 16px;
  line-height: 22px;
  font-variant: tabular-nums;
  flex-shrink: 1;
`;

export const BodyStrong = styled(Body)`
  font-weight: 500;
`;

export const Heading = styled(Body).attrs({ role: 'heading' })`
  font-size: 30px;
  line-height: 36px;
  font-weight: 300;
`;

export const Title = styled(Body)`
  font-size: 20px;
  line-height: 26px;
  font-weight: 500;
`;

export const RowTitle = styled(Body)`
  font-size: 17px;
  font-weight: 500;
`;

export const Caption = styled(Body)`
  color: ${({ theme, $color = 'textSecondary' }) => theme.colors[$color]};
  font-size: 14px;
  line-height: 19px;
`;

export const CaptionStrong = styled(Caption)`
  font-weight: 500;
`;

export const SectionLabel = styled(CaptionStrong).attrs({ role: 'heading' })`
  font-size: 12px;
  line-height: 16px;
  letter-spacing: 1px;
  text-transform: uppercase;
`;
