import type { PropsWithChildren, ReactElement } from 'react';
import { Animated } from 'react-native';
import styled from 'styled-components/native';
import { useLoopProgress } from '../../hooks/useAnimatedProgress';
import { Column, Fill, Row, Tile } from '../../theme/layout';
import { radius, spacing } from '../../theme/metrics';

const PULSE_PERIOD_MS = 1_600;

/** Pulses its children, which are blocks in the shape of the content that is loading. */
export function Skeleton({ children }: PropsWithChildren): ReactElement {
  const progress = useLoopProgress(true, PULSE_PERIOD_MS);
  const opacity = progress.interpolate({
    inputRange: [0, 0.5, 1],
    outputRange: [1, 0.5, 1],
  });
  return (
    <Animated.View
      accessible
      tabIndex={0}
      role="progressbar"
      aria-label="Loading"
      style={{ opacity }}
    >
      <Column $gap="lg">{children}</Column>
    </Animated.View>
  );
}

export const SkeletonBlock = styled.View<{
  $height: number;
  $widthPercent?: number;
}>`
  width: ${({ $widthPercent = 100 }) => $widthPercent}%;
  height: ${({ $height }) => $height}px;
  border-radius: ${radius.control}px;
  background-color: ${({ theme }) => theme.colors.surfaceRaised};
`;

interface SkeletonRowsProps {
  rowCount?: number;
  tileSize?: number;
}

export function SkeletonRows({
  rowCount = 5,
  tileSize = 56,
}: SkeletonRowsProps): ReactElement[] {
  return Array.from({ length: rowCount }, (_, index) => (
    <SkeletonRow key={index} $gap="md">
      <Tile $size={tileSize} />
      <Fill $gap="sm">
        <SkeletonBlock $height={16} $widthPercent={70} />
        <SkeletonBlock $height={12} $widthPercent={45} />
      </Fill>
    </SkeletonRow>
  ));
}

const SkeletonRow = styled(Row)`
  padding-top: ${spacing.sm}px;
`;
