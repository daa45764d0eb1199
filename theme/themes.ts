import { darkPalette, lightPalette, type Palette } from './palettes';

export interface AppTheme {
  isDark: boolean;
  colors: Palette;
}

declare module 'styled-components/native' {
  export interface DefaultTheme extends AppTheme {}
}

export const darkTheme: AppTheme = { isDark: true, colors: darkPalette };
export const lightTheme: AppTheme = { isDark: false, colors: lightPalette };
