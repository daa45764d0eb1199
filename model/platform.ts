import type { Schemas } from './schemas';

export type PlatformCode = Schemas['PlatformCode'];
export type PlatformInfo = Schemas['Platform'];
export type UnknownReason = Schemas['UnknownReason'];

/** Every platform, in display order. */
export const PLATFORM_CODES: readonly PlatformCode[] = [
  'spotify',
  'apple_music',
  'youtube_music',
  'amazon_music',
  'deezer',
  'tidal',
  'soundcloud',
  'pandora',
];

/** Adds `platform` to `platforms` or removes it. The result is in display order. */
export function togglePlatform(
  platforms: readonly PlatformCode[],
  platform: PlatformCode,
): PlatformCode[] {
  return PLATFORM_CODES.filter(code =>
    code === platform ? !platforms.includes(code) : platforms.includes(code),
  );
}
