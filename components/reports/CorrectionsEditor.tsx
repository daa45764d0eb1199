import { useState, type ReactElement } from 'react';
import styled from 'styled-components/native';
import { CORRECTION_LABELS } from '../../formatters/drafts/wrongDetails';
import type { FieldChange } from '../../model/alert';
import { Column, Fill, Panel, Row } from '../../theme/layout';
import { spacing } from '../../theme/metrics';
import { BodyStrong } from '../../theme/typography';
import { Button } from '../common/Button';
import { IconButton } from '../common/IconButton';
import { OptionSheet } from '../fields/OptionSheet';
import { TextField } from '../fields/TextField';

const CORRECTABLE_FIELDS = [
  'title',
  'date',
  'artistName',
  'trackCount',
  'upc',
  'isrcs',
] as const;

const VALUE_INPUT_PROPS = {
  multiline: true,
  submitBehavior: 'blurAndSubmit',
  autoCorrect: false,
  // The limit of `FieldChange` in server/openapi.yaml.
  maxLength: 10_000,
} as const;

interface CorrectionsEditorProps {
  addLabel: string;
  /** `before` is the correct value and `after` the one that the platform shows. */
  corrections: FieldChange[];
  onChange(corrections: FieldChange[]): void;
}

export function CorrectionsEditor({
  addLabel,
  corrections,
  onChange,
}: CorrectionsEditorProps): ReactElement {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const options = CORRECTABLE_FIELDS.filter(field =>
    corrections.every(correction => correction.field !== field),
  ).map(field => ({ value: field, label: CORRECTION_LABELS[field] }));

  return (
    <Column $gap="md">
      {corrections.map(correction => (
        <CorrectionPanel
          key={correction.field}
          correction={correction}
          onChange={changed =>
            onChange(
              corrections.map(other =>
                other === correction ? changed : other,
              ),
            )
          }
          onRemove={() =>
            onChange(corrections.filter(other => other !== correction))
          }
        />
      ))}
      {options.length > 0 && (
        <Button
          icon="plus"
          label={addLabel}
          onPress={() => setIsSheetVisible(true)}
        />
      )}
      <OptionSheet
        isVisible={isSheetVisible}
        title="Which detail is wrong?"
        options={options}
        value={undefined}
        onChange={field =>
          field && onChange([...corrections, { field, before: '', after: '' }])
        }
        onClose={() => setIsSheetVisible(false)}
      />
    </Column>
  );
}

interface CorrectionPanelProps {
  correction: FieldChange;
  onChange(correction: FieldChange): void;
  onRemove(): void;
}

function CorrectionPanel({
  correction,
  onChange,
  onRemove,
}: CorrectionPanelProps): ReactElement {
  const label = CORRECTION_LABELS[correction.field];
  return (
    <Frame>
      <Row $gap="lg">
        <Fill>
          <BodyStrong>{label}</BodyStrong>
        </Fill>
        <IconButton
          icon="close"
          label={`Remove ${label}`}
          color="textSecondary"
          size={20}
          onPress={onRemove}
        />
      </Row>
      <Column $gap="md">
        <TextField
          {...VALUE_INPUT_PROPS}
          label="Shown now"
          aria-label={`${label} shown now`}
          value={correction.after}
          onChangeText={after => onChange({ ...correction, after })}
        />
        <TextField
          {...VALUE_INPUT_PROPS}
          label="Should be"
          aria-label={`${label} should be`}
          value={correction.before}
          onChangeText={before => onChange({ ...correction, before })}
        />
      </Column>
    </Frame>
  );
}

const Frame = styled(Panel)`
  padding: 0 ${spacing.lg}px ${spacing.lg}px;
`;
