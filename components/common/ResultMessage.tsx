import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { formatWriteError } from '../../formatters/errors';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Column, Fill, Row, WrappingRow } from '../../theme/layout';
import { radius, spacing } from '../../theme/metrics';
import { Caption, CaptionStrong } from '../../theme/typography';
import { Icon, type IconName } from './Icon';
import { TextLink, type TextLinkProps } from './TextLink';

export type MessageTone = 'success' | 'warning' | 'danger' | 'neutral';

const ICONS_BY_TONE: Record<MessageTone, IconName> = {
  success: 'check-circle-outline',
  warning: 'alert-outline',
  danger: 'alert-circle-outline',
  neutral: 'information-outline',
};

export interface MessageProps {
  tone: MessageTone;
  title: string;
  detail?: string;
  icon?: IconName;
  actions?: TextLinkProps[];
  maxFontScale?: number;
}

/** A bordered message about a lasting condition. */
export function Notice({
  tone,
  title,
  detail,
  icon = ICONS_BY_TONE[tone],
  actions,
  maxFontScale,
}: MessageProps): ReactElement {
  const TitleText = detail ? CaptionStrong : Caption;
  return (
    <Frame $gap="md" $tone={tone}>
      <Icon name={icon} color={tone} size={20} />
      <Fill>
        <TitleText $color="textPrimary" maxFontSizeMultiplier={maxFontScale}>
          {title}
        </TitleText>
        {detail ? (
          <Caption $color="textPrimary" maxFontSizeMultiplier={maxFontScale}>
            {detail}
          </Caption>
        ) : null}
        {actions && (
          <Actions>
            {actions.map(action => (
              <TextLink
                key={action.label}
                {...action}
                maxFontScale={maxFontScale}
              />
            ))}
          </Actions>
        )}
      </Fill>
    </Frame>
  );
}

/** A bordered message about the result of an action. Screen readers announce it. */
export function ResultMessage(props: MessageProps): ReactElement {
  useAnnouncement([props.title, props.detail].filter(Boolean).join(' '));
  return (
    <Column role="alert">
      <Notice {...props} />
    </Column>
  );
}

interface WriteErrorProps {
  /** Completes "Couldn't …", as in "start the check". */
  action: string;
  error: unknown;
}

/** Renders nothing while `error` is null. */
export function WriteError({
  action,
  error,
}: WriteErrorProps): ReactElement | null {
  return error ? (
    <ResultMessage tone="danger" title={formatWriteError(action, error)} />
  ) : null;
}

const Frame = styled(Row)<{ $tone: MessageTone }>`
  align-items: flex-start;
  padding: ${spacing.md}px;
  border-radius: ${radius.control}px;
  border: 1px solid ${({ theme, $tone }) => theme.colors[$tone]};
`;

// The links' touch targets extend into the frame's padding.
const Actions = styled(WrappingRow)`
  column-gap: ${spacing.xl}px;
  margin: -${spacing.sm}px 0 -${spacing.md}px;
`;
