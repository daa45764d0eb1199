import type { ReactElement } from 'react';
import { PLATFORM_NAMES } from '../../formatters/platforms';
import type { Alert } from '../../model/alert';
import { FieldDiff } from '../common/FieldDiff';
import { Footnote } from '../common/Footnote';
import { EvidenceTimeline } from './EvidenceTimeline';
import { EvidenceTracks } from './EvidenceTracks';
import { ProfileComparison } from './ProfileComparison';

/** What a check saw on one platform. */
export function AlertEvidence({ alert }: { alert: Alert }): ReactElement {
  const { kind, evidence } = alert;
  const platformName = PLATFORM_NAMES[alert.platform];
  const changeVariant = alert.causeEndedAt ? 'history' : 'change';
  return (
    <>
      {evidence.changes?.map(change => (
        <FieldDiff
          key={change.field}
          change={change}
          variant={kind === 'move_mismatch' ? 'mismatch' : changeVariant}
        />
      ))}
      {kind === 'misfiled_release' && !evidence.isExpired && (
        <ProfileComparison evidence={evidence} />
      )}
      <EvidenceTracks alert={alert} />
      <EvidenceTimeline alert={alert} />
      {evidence.matchedBy === 'title' && (
        <Footnote
          text={`Compared by title, because ${platformName} didn't show an ISRC.`}
        />
      )}
      {evidence.isExpired && (
        <Footnote
          icon="timer-sand-complete"
          text={`The details have expired. ${platformName} limits how long we may keep them.`}
        />
      )}
    </>
  );
}
