import type { ReactElement } from 'react';
import { formatCount } from '../../formatters/text';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { StateLabel } from '../common/StateLabel';

/** Counts a form's errors beside its submit button, because the fields can be scrolled out of view. */
export function FormErrorSummary({
  errors,
}: {
  errors: Partial<Record<string, string>>;
}): ReactElement | null {
  const errorCount = Object.keys(errors).length;
  const summary =
    errorCount > 0
      ? `Check ${formatCount(errorCount, 'field')} to continue`
      : undefined;
  useAnnouncement(summary);

  return summary ? (
    <StateLabel icon="alert-circle" color="danger" label={summary} />
  ) : null;
}
