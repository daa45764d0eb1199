import {
  Children,
  Fragment,
  isValidElement,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import styled from 'styled-components/native';
import { Divider, Panel } from '../../theme/layout';
import { spacing } from '../../theme/metrics';

/** A panel with a divider between its rows. */
export function ListPanel({ children }: PropsWithChildren): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Frame>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Frame>
  );
}

const Frame = styled(Panel)`
  padding: 0 ${spacing.lg}px;
`;
