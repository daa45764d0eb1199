import type { PlatformCode, UnknownReason } from '../model/platform';
import { formatCount, formatList } from './text';

const MAX_NAMED_PLATFORM_COUNT = 2;

export const PLATFORM_NAMES: Record<PlatformCode, string> = {
  spotify: 'Spotify',
  apple_music: 'Apple Music',
  youtube_music: 'YouTube Music',
  amazon_music: 'Amazon Music',
  deezer: 'Deezer',
  tidal: 'TIDAL',
  soundcloud: 'SoundCloud',
  pandora: 'Pandora',
};

/** Shown beside a platform's name to say why it has no result. */
export const UNKNOWN_REASON_LABELS: Record<UnknownReason, string> = {
  not_configured: "Stillspin isn't connected to it yet",
  not_checked_yet: 'Not checked yet',
  confirming: 'Not found once; checking again soon',
  credentials_rejected: "It refused Stillspin's access",
  rate_limited: 'It asked us to slow down',
  quota_exhausted: "Today's limit on checks is used up",
  timeout: 'It took too long to answer',
  unavailable: "It didn't answer",
  invalid_response: "We couldn't read its answer",
  unverifiable: "It doesn't show whether this plays",
  profile_required: 'Add your profile link on the website',
  market_unsupported: "It can't be checked in your country",
  platform_incident: 'It seems to have a wider problem',
  deferred: 'Checked less often to fit its daily limit',
  overdue: 'Its check is overdue',
};

export function formatPlatformNames(
  platforms: readonly PlatformCode[],
): string {
  return formatList(platforms.map(platform => PLATFORM_NAMES[platform]));
}

/** Names one or two platforms and counts more. */
export function formatPlatformSummary(
  platforms: readonly PlatformCode[],
): string {
  return platforms.length > MAX_NAMED_PLATFORM_COUNT
    ? formatCount(platforms.length, 'platform')
    : formatPlatformNames(platforms);
}

/** Completes "couldn't check …" with every name, or with "any platform" when that is all of them. */
export function formatUncheckedPlatforms(
  platforms: readonly PlatformCode[],
  monitoredCount: number,
): string {
  return platforms.length > 1 && platforms.length === monitoredCount
    ? 'any platform'
    : formatPlatformNames(platforms);
}
