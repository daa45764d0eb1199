import type { ReactElement } from 'react';
import type { StepProps } from '../../hooks/useReportWizard';
import { resolveFacts } from '../../model/drafts/reportFacts';
import { listFactSections } from '../../model/drafts/reportFields';
import { Notice } from '../common/ResultMessage';
import { Section } from '../common/Section';
import { AbsenceSummary } from './AbsenceSummary';
import { FactEditor } from './FactEditor';

export function FactsStep({
  report,
  sources,
  errors,
  onEdit,
}: StepProps): ReactElement {
  const facts = resolveFacts(report, sources);
  return (
    <>
      {report.kind === 'missing_release' && (
        <AbsenceSummary report={report} sources={sources} />
      )}
      {report.kind === 'copy' && (
        <Notice
          tone="warning"
          icon="scale-balance"
          title="This is a legal notice."
          detail="A knowingly false notice can make you liable for damages. First consider whether the use is licensed or fair use. The uploader may be given your contact details."
        />
      )}
      {listFactSections(report, sources).map(({ title, fields }) => (
        <Section key={title} title={title}>
          {fields.map(field => (
            <FactEditor
              key={field.key}
              field={field}
              facts={facts}
              error={errors[field.key]}
              onChange={changes => onEdit({ type: 'changeFacts', changes })}
            />
          ))}
        </Section>
      ))}
    </>
  );
}
