import type { ReactElement } from 'react';
import { PLATFORM_NAMES } from '../../formatters/platforms';
import { formatDestinationName } from '../../formatters/reports';
import type { StepProps } from '../../hooks/useReportWizard';
import {
  PLATFORM_CODES,
  togglePlatform,
  type PlatformCode,
} from '../../model/platform';
import type { Release } from '../../model/release';
import type { ReportScope } from '../../model/report';
import { isUnavailableOn } from '../../model/drafts/reportAbsences';
import {
  getDestination,
  hasSeveralDistributors,
} from '../../model/drafts/reportDestination';
import { listReportedReleases } from '../../model/drafts/reportSources';
import { ListPanel } from '../common/ListPanel';
import { PlatformTile } from '../common/PlatformMark';
import { Notice } from '../common/ResultMessage';
import { ChoiceRow } from '../fields/ChoiceRow';
import { FormField } from '../fields/FormField';
import { ReleaseField } from '../fields/ReleaseField';
import { ProfileProblemField } from './ProfileProblemField';

export function ScopeStep({
  report,
  sources,
  errors,
  onEdit,
}: StepProps): ReactElement {
  const isMissingRelease = report.kind === 'missing_release';
  const isCopy = report.kind === 'copy';
  const releases = listReportedReleases(report, sources);

  function changeScope(changes: Partial<ReportScope>): void {
    onEdit({ type: 'changeScope', changes, catalog: sources });
  }

  function selectPlatform(platform: PlatformCode): void {
    changeScope({
      platforms: isCopy
        ? [platform]
        : togglePlatform(report.platforms, platform),
    });
  }

  const releaseProps = {
    releases: sources.releases,
    selectedIds: report.releaseIds,
    onChange: (releaseIds: string[]) => changeScope({ releaseIds }),
  };

  return (
    <>
      {report.kind === 'wrong_profile' ? (
        <ProfileProblemField {...releaseProps} />
      ) : (
        <ReleaseField
          {...releaseProps}
          label={isCopy ? 'Your release that was copied' : 'Release'}
          isMultiple={isMissingRelease}
          error={errors.releaseIds}
        />
      )}
      {hasSeveralDistributors(report, sources) && (
        <Notice
          tone="warning"
          title="These releases have different distributors."
          detail={`This report goes to ${formatDestinationName(getDestination(report, sources))}. Untick the releases they don't deliver and report those separately.`}
        />
      )}
      <FormField
        label={isCopy ? 'Platform with the copy (one per notice)' : 'Platforms'}
        error={errors.platforms}
      >
        <ListPanel>
          {PLATFORM_CODES.map(platform => (
            <ChoiceRow
              key={platform}
              role={isCopy ? 'radio' : 'checkbox'}
              title={PLATFORM_NAMES[platform]}
              subtitle={
                isMissingRelease
                  ? formatAvailability(releases, platform)
                  : undefined
              }
              subtitleColor="danger"
              leading={<PlatformTile platform={platform} />}
              isChecked={report.platforms.includes(platform)}
              onPress={() => selectPlatform(platform)}
            />
          ))}
        </ListPanel>
      </FormField>
    </>
  );
}

function formatAvailability(
  releases: Release[],
  platform: PlatformCode,
): string | undefined {
  const unavailableCount = releases.filter(release =>
    isUnavailableOn(release, platform),
  ).length;
  if (unavailableCount === 0) {
    return undefined;
  }
  return releases.length === 1
    ? 'Problem found here'
    : `${unavailableCount} of ${releases.length} affected`;
}
