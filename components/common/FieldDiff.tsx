import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import styled from 'styled-components/native';
import { FIELD_LABELS, formatFieldValue } from '../../formatters/fieldChanges';
import type { FieldChange } from '../../model/alert';
import { Fill, Panel, WrappingRow } from '../../theme/layout';
import { Body, BodyStrong, Caption } from '../../theme/typography';
import { Icon } from './Icon';

const MIN_COLUMN_WIDTH = 100;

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
  const minWidth = MIN_COLUMN_WIDTH * fontScale;
  return (
    <Panel $gap="xs" accessible>
      <BodyStrong>{FIELD_LABELS[change.field]}</BodyStrong>
      <WrappingRow $gap="sm">
        <ValueColumn $minWidth={minWidth}>
          <Caption>{beforeLabel}</Caption>
          <BeforeValue $field={change.field}>
            {formatFieldValue(change.field, change.before)}
          </BeforeValue>
        </ValueColumn>
        <Icon name={icon} size={16} />
        <ValueColumn $minWidth={minWidth}>
          <Caption>{afterLabel}</Caption>
          <Value $field={change.field} $color={afterColor}>
            {formatFieldValue(change.field, change.after)}
          </Value>
        </ValueColumn>
      </WrappingRow>
    </Panel>
  );
}

const ValueColumn = styled(Fill)<{ $minWidth: number }>`
  min-width: ${({ $minWidth }) => $minWidth}px;
  align-self: flex-start;
`;
