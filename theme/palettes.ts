import type { PlatformCode } from '../model/platform';

/** Every text colour reaches a contrast of 4.5:1 on the three backgrounds. */
export const darkPalette = {
  background: '#000000',
  surface: '#15191a',
  surfaceRaised: '#222728',
  border: '#2c3334',
  textPrimary: '#ffffff',
  textSecondary: '#a3adae',
  accent: '#5f9ea0',
  onAccent: '#000000',
  link: '#84c7c9',
  success: '#4cc38a',
  successMuted: '#2e7553',
  warning: '#e0ae2f',
  warningFill: '#e0ae2f',
  danger: '#f4685e',
  neutral: '#8a9596',
  scrim: '#000000b3',
  toggleThumb: '#ffffff',
  vinyl: '#101314',
  vinylGroove: '#ffffff14',
};

export type Palette = typeof darkPalette;
export type ColorName = keyof Palette;

export const lightPalette: Palette = {
  background: '#ffffff',
  surface: '#f1f4f4',
  surfaceRaised: '#e4eaea',
  border: '#d5dddd',
  textPrimary: '#0b0f10',
  textSecondary: '#525e5f',
  accent: '#2c6e70',
  onAccent: '#ffffff',
  link: '#256466',
  success: '#12703f',
  successMuted: '#71a98c',
  warning: '#7f5a00',
  warningFill: '#b98300',
  danger: '#b92b26',
  neutral: '#5f6b6c',
  scrim: '#0b0f1080',
  toggleThumb: '#ffffff',
  vinyl: '#101314',
  vinylGroove: '#ffffff1a',
};

/** TIDAL's mark is monochrome and takes the text colour. */
export const BRAND_COLORS: Partial<Record<PlatformCode, string>> = {
  spotify: '#1db954',
  apple_music: '#fa243c',
  youtube_music: '#ff2e2e',
  amazon_music: '#17b3c1',
  deezer: '#a238ff',
  soundcloud: '#ff5500',
  pandora: '#4a7bff',
};
