import type { PropsWithChildren, ReactElement } from 'react';
import styled from 'styled-components/native';
import { Column, Row } from '../../theme/layout';
import { spacing } from '../../theme/metrics';
import { SectionLabel } from '../../theme/typography';
import { TextLink, type TextLinkProps } from './TextLink';

interface SectionProps extends PropsWithChildren {
  title: string;
  action?: TextLinkProps;
}

export function Section({
  title,
  action,
  children,
}: SectionProps): ReactElement {
  return (
    <Column>
      <Header $gap="md">
        <SectionLabel>{title}</SectionLabel>
        {action && <TextLink {...action} />}
      </Header>
      <Column $gap="md">{children}</Column>
    </Column>
  );
}

const Header = styled(Row)`
  min-height: ${spacing.xxl}px;
  justify-content: space-between;
`;
