import type { ReactElement } from 'react';
import type { WriteRestriction } from '../../hooks/usePlan';
import { Footnote } from './Footnote';

interface RestrictionNoteProps {
  restriction: WriteRestriction | undefined;
  /** Completes "Go online to …", as in "start a check". */
  action: string;
}

/** Says why the control beside it is disabled. */
export function RestrictionNote({
  restriction,
  action,
}: RestrictionNoteProps): ReactElement | null {
  switch (restriction) {
    case 'offline':
      return (
        <Footnote icon="cloud-off-outline" text={`Go online to ${action}.`} />
      );
    case 'read_only':
      return (
        <Footnote icon="lock-outline" text={`Renew your plan to ${action}.`} />
      );
    default:
      return null;
  }
}
