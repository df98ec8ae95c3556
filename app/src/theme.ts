import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';
import { DarkTheme, DefaultTheme, type Theme } from '@react-navigation/native';

export const FONTS = {
  regular: 'Inter-Regular',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
  mono: 'JetBrainsMono-Medium',
};

export const PAGE_MARGIN = 16;
export const CORNER_RADIUS = 12;
export const MIN_TARGET_SIZE = 48;
export const TAB_BAR_HEIGHT = 58;
export const FLOATING_SHADOW = '0 2px 8px rgba(0, 0, 0, 0.22)';

/** Icon tile colours. Green, amber and red are reserved for freshness and errors. */
export const TINTS = {
  navy: '#1D4A7A',
  blue: '#2569C8',
  teal: '#0E7490',
  indigo: '#4F50C0',
  purple: '#8344B3',
  slate: '#586880',
};

export type Tint = keyof typeof TINTS;

export const LIGHT_PALETTE = {
  page: '#F0F2F6',
  surface: '#FFFFFF',
  pressed: '#DFE4EC',
  separator: '#D3D9E3',
  text: '#111A28',
  secondaryText: '#566173',
  primary: '#12355B',
  primaryContainer: '#DCE7F5',
  /** Text and glyphs on a primary, freshness or error fill. */
  onFill: '#FFFFFF',
  onTint: '#FFFFFF',
  fresh: '#17753A',
  stale: '#965800',
  lost: '#B8251C',
  unknown: '#566173',
  river: '#4A86C5',
  error: '#B8251C',
  scrim: 'rgba(8, 14, 24, 0.45)',
};

export type Palette = typeof LIGHT_PALETTE;
export type ColorName = keyof Palette;

export const DARK_PALETTE: Palette = {
  page: '#0B1018',
  surface: '#1A212D',
  pressed: '#2B3545',
  separator: '#343F50',
  text: '#EEF2F8',
  secondaryText: '#A3AFC2',
  primary: '#9CC4F5',
  primaryContainer: '#1E3552',
  onFill: '#0B1018',
  onTint: '#FFFFFF',
  fresh: '#5BD48A',
  stale: '#F5B840',
  lost: '#FF8D85',
  unknown: '#A3AFC2',
  river: '#5B8FC9',
  error: '#FF8D85',
  scrim: 'rgba(0, 0, 0, 0.6)',
};

export function createPaperTheme(palette: Palette): MD3Theme {
  const base = palette === DARK_PALETTE ? MD3DarkTheme : MD3LightTheme;
  return {
    ...base,
    fonts: configureFonts({ config: { fontFamily: FONTS.regular, fontWeight: 'normal' } }),
    colors: {
      ...base.colors,
      primary: palette.primary,
      onPrimary: palette.onFill,
      background: palette.page,
      surface: palette.surface,
      onSurface: palette.text,
      onSurfaceVariant: palette.secondaryText,
      inverseSurface: palette.text,
      inverseOnSurface: palette.surface,
      inversePrimary: palette.primaryContainer,
      error: palette.error,
      backdrop: palette.scrim,
      elevation: { ...base.colors.elevation, level3: palette.surface },
    },
  };
}

export function createNavigationTheme(palette: Palette): Theme {
  return {
    ...(palette === DARK_PALETTE ? DarkTheme : DefaultTheme),
    colors: {
      primary: palette.primary,
      background: palette.page,
      card: palette.surface,
      text: palette.text,
      border: palette.separator,
      notification: palette.error,
    },
  };
}
