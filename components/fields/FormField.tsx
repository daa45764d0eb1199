import type { PropsWithChildren, ReactElement } from 'react';
import styled from 'styled-components/native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Column, Row } from '../../theme/layout';
import { radius, spacing, TOUCH_TARGET_SIZE } from '../../theme/metrics';
import type { ColorName } from '../../theme/palettes';
import { Caption } from '../../theme/typography';

export interface FormFieldProps {
  label: string;
  hint?: string;
  /** Replaces the hint. */
  error?: string;
}

/** Puts a label above an editor, and its hint or error below. */
export function FormField({
  label,
  hint,
  error,
  children,
}: PropsWithChildren<FormFieldProps>): ReactElement {
  useAnnouncement(error);
  const message = error ?? hint;
  return (
    <Column $gap="xs">
      <Caption>{label}</Caption>
      {children}
      {message ? (
        <Caption $color={error ? 'danger' : 'textSecondary'}>{message}</Caption>
      ) : null}
    </Column>
  );
}

/** The filled box of an editor. */
export const InputFrame = styled(Row)<{ $borderColor?: ColorName }>`
  min-height: ${TOUCH_TARGET_SIZE}px;
  gap: ${spacing.sm}px;
  padding: 0 ${spacing.md}px;
  border-radius: ${radius.control}px;
  border: 2px solid
    ${({ theme, $borderColor = 'surfaceRaised' }) => theme.colors[$borderColor]};
  background-color: ${({ theme }) => theme.colors.surfaceRaised};
`;
