import type { ReactElement } from 'react';
import { formatDayAndTime, formatReleaseDate } from '../../formatters/dates';
import { ABSENCE_WORDING } from '../../formatters/drafts/missingRelease';
import { PLATFORM_NAMES } from '../../formatters/platforms';
import { formatDestinationName } from '../../formatters/reports';
import type { StepProps } from '../../hooks/useReportWizard';
import { listAbsences, type Absence } from '../../model/drafts/reportAbsences';
import { getDestination } from '../../model/drafts/reportDestination';
import { listReportedReleases } from '../../model/drafts/reportSources';
import { ListPanel } from '../common/ListPanel';
import { ListRow, type ListRowProps } from '../common/ListRow';
import { PlatformTile } from '../common/PlatformMark';
import { Section } from '../common/Section';

/** The facts of a missing-release report that come from the catalog and from checks. */
export function AbsenceSummary({
  report,
  sources,
}: Pick<StepProps, 'report' | 'sources'>): ReactElement {
  const releases = listReportedReleases(report, sources);
  const onlyRelease = releases.length === 1 ? releases[0] : undefined;
  const absences = listAbsences(report, sources);
  const destinationName = formatDestinationName(
    getDestination(report, sources),
  );

  return (
    <>
      <ListPanel>
        <ListRow
          title="Release"
          value={onlyRelease?.title ?? `${releases.length} releases`}
        />
        {onlyRelease && <ListRow title="UPC" value={onlyRelease.upc} />}
        {onlyRelease && (
          <ListRow
            title="Original date"
            value={formatReleaseDate(onlyRelease.originalDate)}
          />
        )}
        <ListRow title="Goes to" value={destinationName} />
      </ListPanel>
      <Section title="What our checks saw">
        <ListPanel>
          {report.platforms.map(platform => (
            <ListRow
              key={platform}
              title={PLATFORM_NAMES[platform]}
              leading={<PlatformTile platform={platform} />}
              {...describeAbsences(
                absences.filter(absence => absence.platform === platform),
              )}
            />
          ))}
        </ListPanel>
      </Section>
    </>
  );
}

function describeAbsences(
  absences: Absence[],
): Pick<ListRowProps, 'subtitle' | 'subtitleColor'> {
  const [first, ...others] = absences.filter(absence => absence.isObserved);
  if (!first) {
    return {
      subtitle: "We haven't seen it missing here. Make sure before you send.",
      subtitleColor: 'warning',
    };
  }
  if (others.length > 0) {
    return { subtitle: `${others.length + 1} releases unavailable` };
  }
  const { label } = ABSENCE_WORDING[first.type];
  return {
    subtitle: first.lastSeenAt
      ? `${label}\nLast playable ${formatDayAndTime(first.lastSeenAt)}`
      : label,
  };
}
