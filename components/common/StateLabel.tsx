import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { Row } from '../../theme/layout';
import type { ColorName } from '../../theme/palettes';
import { CaptionStrong } from '../../theme/typography';
import { Icon, type IconName } from './Icon';

export interface StateLabelProps {
  label: string;
  icon: IconName;
  color: ColorName;
}

/** A state as icon, word and colour. */
export function StateLabel({
  label,
  icon,
  color,
}: StateLabelProps): ReactElement {
  return (
    <Layout $gap="xs">
      <Icon name={icon} color={color} size={16} />
      <CaptionStrong $color={color}>{label}</CaptionStrong>
    </Layout>
  );
}

const Layout = styled(Row)`
  flex-shrink: 1;
`;
