const WHITE = '#FFFFFF';
const NAVY = '#1A1A2E';

export const LIGHT_COLORS = {
  background: '#F5F7FA',
  surface: WHITE,
  surfaceSunken: '#EEF1F5',
  /** A control that must stand out from `surface` and `surfaceSunken`. */
  surfaceRaised: WHITE,
  border: '#E5E7EB',
  /** The outline of an unchecked control, at 3:1 against `surface`. */
  borderStrong: '#848D9B',
  handle: '#C9CED6',
  textPrimary: NAVY,
  textSecondary: '#5B6472',
  accent: '#B20000',
  accentTint: '#FDECEC',
  onAccent: WHITE,
  primary: '#111827',
  onPrimary: WHITE,
  danger: '#B91C1C',
  onDanger: WHITE,
  success: '#137537',
  warning: '#92400E',
  scrim: 'rgba(0, 0, 0, 0.52)',
  headerStart: '#A0152D',
  headerMiddle: '#80011A',
  headerEnd: '#4A0010',
  onHeader: WHITE,
  onHeaderSecondary: '#F8E4E7',
  headerTile: 'rgba(255, 255, 255, 0.12)',
  headerTileBorder: 'rgba(255, 255, 255, 0.18)',
  headerRule: 'rgba(255, 255, 255, 0.45)',
  /** Signatures and logos appear as they print, in both schemes. */
  paper: WHITE,
  onPaper: NAVY,
};

export type ColorName = keyof typeof LIGHT_COLORS;

export const DARK_COLORS: Record<ColorName, string> = {
  ...LIGHT_COLORS,
  background: '#0B0F19',
  surface: '#1A222D',
  surfaceSunken: '#0A0E14',
  surfaceRaised: '#2A3442',
  border: '#2A3442',
  borderStrong: '#718096',
  handle: '#4A5568',
  textPrimary: '#F0F4F8',
  textSecondary: '#A0AEC0',
  accent: '#FF8A8A',
  accentTint: '#3A1620',
  onAccent: '#0B0F19',
  primary: '#F0F4F8',
  onPrimary: '#0B0F19',
  danger: '#FF8A8A',
  onDanger: '#0B0F19',
  success: '#4ADE80',
  warning: '#FCD34D',
  scrim: 'rgba(0, 0, 0, 0.68)',
};

/** Background and text pairs. The last four are keyed by `RiskBand`. */
export const LIGHT_TONES = {
  neutral: { background: '#E9ECF1', text: '#414B5A' },
  accent: { background: LIGHT_COLORS.accentTint, text: LIGHT_COLORS.accent },
  info: { background: '#DBEAFE', text: '#1D4ED8' },
  success: { background: '#D1FAE5', text: '#065F46' },
  warning: { background: '#FEF3C7', text: '#92400E' },
  error: { background: '#FEE2E2', text: '#991B1B' },
  danger: { background: '#B91C1C', text: WHITE },
  low: { background: '#15803D', text: WHITE },
  medium: { background: '#FBBF24', text: NAVY },
  high: { background: '#F97316', text: NAVY },
  veryHigh: { background: '#B91C1C', text: WHITE },
};

export type Tone = keyof typeof LIGHT_TONES;

export const DARK_TONES: typeof LIGHT_TONES = {
  ...LIGHT_TONES,
  neutral: { background: '#2A3442', text: '#CBD5E1' },
  accent: { background: DARK_COLORS.accentTint, text: DARK_COLORS.accent },
  info: { background: '#172B54', text: '#93C5FD' },
  success: { background: '#0B3B2C', text: '#6EE7B7' },
  warning: { background: '#3D2C0A', text: '#FCD34D' },
  error: { background: '#45161B', text: '#FCA5A5' },
};
