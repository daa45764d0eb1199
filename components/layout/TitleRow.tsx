import type { PropsWithChildren, ReactElement } from 'react';
import styled from 'styled-components/native';
import { WrappingRow } from '../../theme/layout';
import { MAX_HEADER_FONT_SCALE, spacing } from '../../theme/metrics';
import { RowTitle } from '../../theme/typography';

/** A header's title and, beside it or wrapped below it, its children. */
export function TitleRow({
  title,
  children,
}: PropsWithChildren<{ title?: string }>): ReactElement {
  return (
    <Layout>
      {title ? (
        <RowTitle role="heading" maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}>
          {title}
        </RowTitle>
      ) : null}
      {children}
    </Layout>
  );
}

const Layout = styled(WrappingRow)`
  flex: 1;
  justify-content: space-between;
  column-gap: ${spacing.md}px;
`;
