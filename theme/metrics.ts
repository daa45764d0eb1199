export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
} as const;

export type SpacingName = keyof typeof spacing;

export const radius = { control: 4, panel: 8, sheet: 16 } as const;

export const SCREEN_MARGIN = spacing.lg;
export const TOUCH_TARGET_SIZE = 48;
export const DISABLED_OPACITY = 0.45;

/** Limits text that is already large, or that is fixed above a screen's scrolling body. */
export const MAX_HEADER_FONT_SCALE = 1.5;
