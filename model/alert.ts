import { PLATFORM_CODES, type PlatformCode } from './platform';
import type { Schemas } from './schemas';

export type Alert = Schemas['Alert'];
export type AlertGroup = Schemas['AlertGroup'];
export type AlertGroupPage = Schemas['AlertGroupList'];
export type AlertKind = Schemas['AlertKind'];
export type AlertSeverity = Schemas['AlertSeverity'];
export type AlertState = Schemas['AlertState'];
export type AlertType = Schemas['AlertType'];
export type FieldChange = Schemas['FieldChange'];

export type AlertClassification = Pick<Alert, 'type' | 'severity' | 'state'>;

/** The part of an alert update that closes it. */
export type AlertClosure = Pick<Schemas['AlertUpdate'], 'state' | 'claim'> & {
  /** The `detectedAt` of the group on screen. Alerts that joined it later stay open. */
  detectedUntil: string;
};
export type RecordingClaim = NonNullable<AlertClosure['claim']>;

/** Without `artistId`, the filter covers every artist. */
export type AlertFilter = {
  artistId?: string;
  type?: AlertType;
  state?: AlertState;
};

/** What the user chose in a list's filter controls. */
export interface AlertSelection {
  state: AlertState | 'all';
  type: AlertType | 'all';
}

export const DEFAULT_ALERT_SELECTION: AlertSelection = {
  state: 'open',
  type: 'all',
};

export type AlertSection = 'unread' | 'read';

interface AffectedRelease {
  id: string;
  title: string;
  coverUrl: string | undefined;
  platforms: PlatformCode[];
}

const SEVERITY_RANKS: Record<AlertSeverity, number> = {
  high: 0,
  medium: 1,
  low: 2,
};

export function createAlertFilter(
  { state, type }: AlertSelection,
  artistId: string | undefined,
): AlertFilter {
  return {
    artistId,
    state: state === 'all' ? undefined : state,
    type: type === 'all' ? undefined : type,
  };
}

export function matchesFilter(group: AlertGroup, filter: AlertFilter): boolean {
  return (
    (!filter.artistId || filter.artistId === group.artistId) &&
    (!filter.type || filter.type === group.type) &&
    (!filter.state || filter.state === group.state)
  );
}

/** Whether the filter lists every open alert. */
export function includesAllOpenAlerts({
  type,
  state = 'open',
}: AlertFilter): boolean {
  return type === undefined && state === 'open';
}

/** Whether a check saw that the problem is over. Closing a group does not end it. */
export function hasEnded({ firstAlert }: AlertGroup): boolean {
  return firstAlert.causeEndedAt !== undefined;
}

export function sortGroupsBySeverity(
  groups: readonly AlertGroup[],
): AlertGroup[] {
  return [...groups].sort(
    (a, b) => SEVERITY_RANKS[a.severity] - SEVERITY_RANKS[b.severity],
  );
}

export function sortGroupsNewestFirst(
  groups: readonly AlertGroup[],
): AlertGroup[] {
  return [...groups].sort(
    (a, b) => Date.parse(b.detectedAt) - Date.parse(a.detectedAt),
  );
}

/** Returns each non-empty section's name followed by its groups. A queued read mark changes the server's order. */
export function arrangeInSections(
  groups: readonly AlertGroup[],
): (AlertSection | AlertGroup)[] {
  const sortedGroups = sortGroupsNewestFirst(groups);
  const sections: [AlertSection, ...AlertGroup[]][] = [
    ['unread', ...sortedGroups.filter(group => !group.readAt)],
    ['read', ...sortedGroups.filter(group => group.readAt)],
  ];
  return sections.filter(section => section.length > 1).flat();
}

/** The alerts that the group's text describes, in platform order: the open ones while any is open. */
export function listDescribedAlerts(
  group: AlertGroup,
  alerts: readonly Alert[],
): Alert[] {
  return alerts
    .filter(alert => group.state !== 'open' || alert.state === 'open')
    .sort(
      (a, b) =>
        PLATFORM_CODES.indexOf(a.platform) - PLATFORM_CODES.indexOf(b.platform),
    );
}

export function listAffectedReleases(
  alerts: readonly Alert[],
): AffectedRelease[] {
  const releasesById = new Map<string, AffectedRelease>();
  for (const { releaseId, releaseTitle, coverUrl, platform } of alerts) {
    if (releaseId && releaseTitle) {
      const platforms = releasesById.get(releaseId)?.platforms ?? [];
      releasesById.set(releaseId, {
        id: releaseId,
        title: releaseTitle,
        coverUrl,
        platforms: [...new Set([...platforms, platform])],
      });
    }
  }
  return [...releasesById.values()];
}
