import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { Column } from '../../theme/layout';
import { spacing } from '../../theme/metrics';
import type { ColorName } from '../../theme/palettes';
import { Body, Title } from '../../theme/typography';
import { Button, type ButtonProps } from './Button';
import { Icon, type IconName } from './Icon';

interface EmptyStateProps {
  icon: IconName;
  iconColor?: ColorName;
  title: string;
  message: string;
  action?: ButtonProps;
}

/** Says why there is no content and what to do next. */
export function EmptyState({
  icon,
  iconColor = 'link',
  title,
  message,
  action,
}: EmptyStateProps): ReactElement {
  return (
    <Layout $gap="lg">
      <IconRing>
        <IconDisc>
          <Icon name={icon} color={iconColor} size={32} />
        </IconDisc>
      </IconRing>
      <Column $gap="xs">
        <Title role="heading" $isCentered>
          {title}
        </Title>
        <Body $color="textSecondary" $isCentered>
          {message}
        </Body>
      </Column>
      {action && <Button {...action} />}
    </Layout>
  );
}

const Layout = styled(Column)`
  padding: 56px ${spacing.xl}px ${spacing.xl}px;
`;

const IconRing = styled.View`
  align-self: center;
  padding: ${spacing.sm}px;
  border-radius: 48px;
  border: 1px solid ${({ theme }) => theme.colors.border};
`;

const IconDisc = styled.View`
  width: 72px;
  height: 72px;
  align-items: center;
  justify-content: center;
  border-radius: 36px;
  background-color: ${({ theme }) => theme.colors.surfaceRaised};
`;
