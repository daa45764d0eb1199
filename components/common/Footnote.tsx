import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { Row } from '../../theme/layout';
import { Caption } from '../../theme/typography';
import { Icon, type IconName } from './Icon';

interface FootnoteProps {
  text: string;
  icon?: IconName;
}

export function Footnote({
  text,
  icon = 'information-outline',
}: FootnoteProps): ReactElement {
  return (
    <Layout $gap="sm">
      <Icon name={icon} size={18} />
      <Caption>{text}</Caption>
    </Layout>
  );
}

const Layout = styled(Row)`
  align-items: flex-start;
`;
