import type { ReactElement } from 'react';
import type { ReportFacts } from '../../model/report';
import type { FactField, TextFactField } from '../../model/drafts/reportFields';
import { Column } from '../../theme/layout';
import { Caption } from '../../theme/typography';
import { ListPanel } from '../common/ListPanel';
import { ChoiceRow } from '../fields/ChoiceRow';
import { TextField, type TextFieldProps } from '../fields/TextField';
import { CorrectionsEditor } from './CorrectionsEditor';

const VERBATIM = { autoCapitalize: 'none', autoCorrect: false } as const;

const INPUT_PROPS_BY_TYPE: Record<
  TextFactField['type'],
  Partial<TextFieldProps>
> = {
  text: {},
  paragraph: { multiline: true, minHeight: 96 },
  links: {
    ...VERBATIM,
    multiline: true,
    inputMode: 'url',
    placeholder: 'https://',
  },
  digits: { inputMode: 'numeric' },
  email: { ...VERBATIM, inputMode: 'email', autoComplete: 'email' },
  name: { autoCapitalize: 'words', autoComplete: 'name' },
  address: {
    multiline: true,
    minHeight: 68,
    autoCapitalize: 'words',
    autoComplete: 'street-address',
  },
  phone: { inputMode: 'tel', autoComplete: 'tel' },
  signature: {
    icon: 'signature-freehand',
    autoCapitalize: 'words',
    autoCorrect: false,
    autoComplete: 'off',
  },
};

interface FactEditorProps {
  field: FactField;
  facts: ReportFacts;
  error: string | undefined;
  onChange(changes: ReportFacts): void;
}

/** Renders the editor for the field's value type. */
export function FactEditor({
  field,
  facts,
  error,
  onChange,
}: FactEditorProps): ReactElement {
  const errorText = error ? (
    <Caption $color="danger" role="alert">
      {error}
    </Caption>
  ) : null;
  switch (field.type) {
    case 'statement':
      return (
        <Column $gap="xs">
          <ListPanel>
            <ChoiceRow
              role="checkbox"
              title={field.label}
              subtitle={field.hint}
              isChecked={facts[field.key] ?? false}
              onPress={() => onChange({ [field.key]: !facts[field.key] })}
            />
          </ListPanel>
          {errorText}
        </Column>
      );
    case 'corrections':
      return (
        <Column $gap="xs">
          <CorrectionsEditor
            addLabel={field.label}
            corrections={facts.corrections ?? []}
            onChange={corrections => onChange({ corrections })}
          />
          {errorText}
        </Column>
      );
    default:
      return (
        <TextField
          {...INPUT_PROPS_BY_TYPE[field.type]}
          label={field.label}
          hint={field.hint}
          error={error}
          maxLength={field.maxLength}
          value={facts[field.key] ?? ''}
          onChangeText={text => onChange({ [field.key]: text })}
        />
      );
  }
}
