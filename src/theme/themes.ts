import { DARK_COLORS, DARK_TONES, LIGHT_COLORS, LIGHT_TONES } from './colors';
import { FONTS, TYPOGRAPHY } from './typography';

export const LIGHT_THEME = {
  isDark: false,
  colors: LIGHT_COLORS,
  tones: LIGHT_TONES,
  fonts: FONTS,
  typography: TYPOGRAPHY,
  spacing: { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 },
  radius: { badge: 6, field: 12, card: 16, sheet: 24, full: 999 },
  sizes: { touchTarget: 48, button: 52 },
  motion: { feedbackMs: 150, overlayMs: 250 },
  /** `boxShadow` values. */
  shadows: {
    card: '0 1px 3px rgba(16, 24, 40, 0.05)',
    control: '0 1px 3px rgba(16, 24, 40, 0.2)',
    floating: '0 6px 16px rgba(0, 0, 0, 0.24)',
  },
  /** A style that centres content and limits its width on a tablet. */
  contentColumn: { width: '100%', maxWidth: 720, alignSelf: 'center' } as const,
};

export type Theme = typeof LIGHT_THEME;

export const DARK_THEME: Theme = { ...LIGHT_THEME, isDark: true, colors: DARK_COLORS, tones: DARK_TONES };
