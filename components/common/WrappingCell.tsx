import type { PropsWithChildren, ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import styled from 'styled-components/native';

interface WrappingCellProps extends PropsWithChildren {
  /** At the default text size. */
  minWidth: number;
}

/** A row that shares a line of a `WrappingRow`, and takes its own line when large text needs the room. */
export function WrappingCell({
  minWidth,
  children,
}: WrappingCellProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  return <Cell $basis={minWidth * fontScale}>{children}</Cell>;
}

const Cell = styled.View<{ $basis: number }>`
  flex: 1 1 ${({ $basis }) => $basis}px;
  flex-direction: row;
  justify-content: flex-end;
`;
