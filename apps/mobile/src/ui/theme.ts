import { Platform, useColorScheme, useWindowDimensions, type TextStyle } from 'react-native';
import { PALETTES, tintOf, type Look, type Palette, type Scheme, type Tint } from './palette.ts';

export const space = { xs: 4, s: 8, m: 12, l: 16, xl: 20, xxl: 24, xxxl: 32 } as const;
export type SpaceName = keyof typeof space;

export const radius = { tight: 6, tile: 13, card: 20, sheet: 32, capsule: 999 } as const;

export const size = { target: 44, button: 52, chip: 36, tile: 40, row: 64, dock: 64 } as const;

/** Brings a 44-point control to Android's 48. */
export const TARGET_SLOP = Platform.OS === 'android' ? 2 : 0;

export const SHADOW = '0 6px 16px rgba(0, 0, 0, 0.16)';

export const duration = { press: 100, appear: 200, change: 250, open: 300, close: 200 } as const;

export const typography = {
  figure: { fontSize: 44, lineHeight: 52, fontWeight: '700', letterSpacing: -1.32 },
  tabTitle: { fontSize: 32, lineHeight: 38, fontWeight: '700', letterSpacing: -0.96 },
  cardFigure: { fontSize: 30, lineHeight: 36, fontWeight: '700', letterSpacing: -0.9 },
  title: { fontSize: 22, lineHeight: 28, fontWeight: '700', letterSpacing: -0.66 },
  heading: { fontSize: 18, lineHeight: 24, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 22, fontWeight: '400' },
  label: { fontSize: 15, lineHeight: 20, fontWeight: '500' },
  note: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
  dock: { fontSize: 11, lineHeight: 14, fontWeight: '600' },
} as const satisfies Record<string, TextStyle>;
export type TextVariant = keyof typeof typography;

export function useScheme(): Scheme {
  return useColorScheme() === 'dark' ? 'dark' : 'light';
}

export function useColors(): Palette {
  return PALETTES[useScheme()];
}

export function useTint(look: Look): Tint {
  return tintOf(look, useScheme());
}

/** Above 130%, what stood side by side no longer fits on one line. */
export function useLargeText(): boolean {
  return useWindowDimensions().fontScale > 1.3;
}

/** Below this, a note has too little room beside an amount or a header's button. */
export function useNarrowScreen(): boolean {
  return useWindowDimensions().width < 390;
}
