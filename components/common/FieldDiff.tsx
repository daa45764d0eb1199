import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import styled from 'styled-components/native';
import { FIELD_LABELS, formatFieldValue } from '../../formatters/fieldChanges';
import type { FieldChange } from '../../model/alert';
import { Fill, Panel, Row, WrappingRow } from '../../theme/layout';
import { spacing } from '../../theme/metrics';
import {
  Body,
  BODY_LINE_HEIGHT,
  BodyStrong,
  Caption,
  CAPTION_LINE_HEIGHT,
} from '../../theme/typography';
import { Icon } from './Icon';
import { WrappingCell } from './WrappingCell';

const MIN_COLUMN_WIDTH = 100;
const ICON_SIZE = 16;

// At the body size, two ISRCs do not fit side by side on a small phone.
const Value = styled(Body)<{ $field: FieldChange['field'] }>`
  font-size: ${({ $field }) => ($field === 'isrcs' ? 14 : 16)}px;
`;

const ReplacedValue = styled(Value).attrs({ $color: 'textSecondary' })`
  text-decoration-line: line-through;
`;

const VARIANTS = {
  change: {
    beforeLabel: 'Before',
    afterLabel: 'Now',
    icon: 'arrow-right',
    afterColor: 'warning',
    BeforeValue: ReplacedValue,
  },
  history: {
    beforeLabel: 'Before',
    afterLabel: 'After',
    icon: 'arrow-right',
    afterColor: 'textPrimary',
    BeforeValue: Value,
  },
  mismatch: {
    beforeLabel: 'Expected',
    afterLabel: 'Found',
    icon: 'not-equal-variant',
    afterColor: 'danger',
    BeforeValue: Value,
  },
} as const;

interface FieldDiffProps {
  change: FieldChange;
  variant: keyof typeof VARIANTS;
}

/** Two values of one field, side by side where both fit. */
export function FieldDiff({ change, variant }: FieldDiffProps): ReactElement {
  const { beforeLabel, afterLabel, icon, afterColor, BeforeValue } =
    VARIANTS[variant];
  const { fontScale } = useWindowDimensions();
  return (
    <Panel $gap="xs" accessible>
      <BodyStrong>{FIELD_LABELS[change.field]}</BodyStrong>
      <ValueRow $gap="sm">
        <WrappingCell minWidth={MIN_COLUMN_WIDTH}>
          <Fill>
            <Caption>{beforeLabel}</Caption>
            <BeforeValue $field={change.field}>
              {formatFieldValue(change.field, change.before)}
            </BeforeValue>
          </Fill>
        </WrappingCell>
        <WrappingCell minWidth={MIN_COLUMN_WIDTH + ICON_SIZE + spacing.sm}>
          <IconCell $fontScale={fontScale}>
            <Icon name={icon} size={ICON_SIZE} />
          </IconCell>
          <Fill>
            <Caption>{afterLabel}</Caption>
            <Value $field={change.field} $color={afterColor}>
              {formatFieldValue(change.field, change.after)}
            </Value>
          </Fill>
        </WrappingCell>
      </ValueRow>
    </Panel>
  );
}

const ValueRow = styled(WrappingRow)`
  align-items: flex-start;
`;

// Skips the caption's line and spans the value's first line.
const IconCell = styled(Row)<{ $fontScale: number }>`
  margin-right: ${spacing.sm}px;
  margin-top: ${({ $fontScale }) => CAPTION_LINE_HEIGHT * $fontScale}px;
  height: ${({ $fontScale }) => BODY_LINE_HEIGHT * $fontScale}px;
`;
