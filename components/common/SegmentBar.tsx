import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import type { ColorName } from '../../theme/palettes';

/** A bar with one segment per platform or step. The text beside it gives the same facts in words. */
export function SegmentBar({
  colors,
}: {
  colors: readonly ColorName[];
}): ReactElement {
  return (
    <Bar aria-hidden>
      {colors.map((color, index) => (
        <Segment key={index} $color={color} />
      ))}
    </Bar>
  );
}

interface ProgressBarProps {
  completedCount: number;
  totalCount: number;
}

export function ProgressBar({
  completedCount,
  totalCount,
}: ProgressBarProps): ReactElement {
  const colors = Array.from({ length: totalCount }, (_, index) =>
    index < completedCount ? 'accent' : 'border',
  );
  return <SegmentBar colors={colors} />;
}

const Bar = styled.View`
  flex-direction: row;
  gap: 3px;
`;

const Segment = styled.View<{ $color: ColorName }>`
  flex: 1;
  height: 6px;
  border-radius: 1px;
  background-color: ${({ theme, $color }) => theme.colors[$color]};
`;
