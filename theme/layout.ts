import styled from 'styled-components/native';
import { radius, SCREEN_MARGIN, spacing, type SpacingName } from './metrics';

export const Column = styled.View<{ $gap?: SpacingName }>`
  gap: ${({ $gap }) => ($gap ? spacing[$gap] : 0)}px;
`;

export const Row = styled(Column)`
  flex-direction: row;
  align-items: center;
`;

export const WrappingRow = styled(Row)`
  flex-wrap: wrap;
`;

export const CenteredRow = styled(WrappingRow)`
  justify-content: center;
`;

/** Takes the remaining space of a row or column. */
export const Fill = styled(Column)`
  flex: 1;
`;

export const Panel = styled(Column)`
  padding: ${spacing.md}px ${spacing.lg}px;
  border-radius: ${radius.panel}px;
  background-color: ${({ theme }) => theme.colors.surface};
`;

/** A square background for an icon, a platform mark or a cover. */
export const Tile = styled.View<{ $size: number }>`
  width: ${({ $size }) => $size}px;
  height: ${({ $size }) => $size}px;
  align-items: center;
  justify-content: center;
  overflow: hidden;
  border-radius: ${radius.control}px;
  background-color: ${({ theme }) => theme.colors.surfaceRaised};
`;

export const Divider = styled.View`
  height: 1px;
  background-color: ${({ theme }) => theme.colors.border};
`;

/** The `contentContainerStyle` of a list that fills a screen. */
export const listContentStyle = {
  paddingHorizontal: SCREEN_MARGIN,
  paddingBottom: spacing.xl,
};
