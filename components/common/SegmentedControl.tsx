import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { radius, spacing } from '../../theme/metrics';
import { Caption, CaptionStrong } from '../../theme/typography';
import type { Option } from './Option';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange(value: Value): void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  return (
    <Track role="radiogroup" aria-label={label}>
      {options.map(option => {
        const isSelected = option.value === value;
        const Label = isSelected ? CaptionStrong : Caption;
        return (
          <Segment
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            $isSelected={isSelected}
            onPress={() => onChange(option.value)}
          >
            <Label
              $color={isSelected ? 'textPrimary' : 'textSecondary'}
              $isCentered
            >
              {option.label}
            </Label>
          </Segment>
        );
      })}
    </Track>
  );
}

const Track = styled.View`
  flex-direction: row;
  flex-wrap: wrap;
  border-radius: ${radius.panel}px;
  background-color: ${({ theme }) => theme.colors.surface};
`;

// A segment is never narrower than its label, so large text wraps between segments.
const Segment = styled(Touchable)<{ $isSelected: boolean }>`
  flex-grow: 1;
  flex-shrink: 1;
  min-width: 30%;
  padding: 0 ${spacing.xs}px;
  border-radius: ${radius.panel}px;
  border: 3px solid ${({ theme }) => theme.colors.surface};
  background-color: ${({ theme, $isSelected }) => ($isSelected ? theme.colors.border : theme.colors.surface)};
`;
