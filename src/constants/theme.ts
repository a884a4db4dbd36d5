/** Every colour of the app and its documents. Text on a tint or on the page grey takes the `…Ink` shade. */
export const palette = {
  steel: '#3A78B5',
  steelInk: '#295E94',
  steelTint: '#DCEEFF',
  page: '#F8FAFC',
  card: '#FFFFFF',
  well: '#F1F5F9',
  line: '#E2E8F0',
  /** For outlines and idle tracks. Too pale for text. */
  faint: '#94A3B8',
  ink: '#1E293B',
  /** Reaches 4.5:1 on cards and the page, but not on a well or a tint. */
  muted: '#64748B',
  mutedInk: '#475569',
  placeholder: '#5F6F86',
  onSolid: '#FFFFFF',
  greenInk: '#15803D',
  greenTint: '#ECFDF3',
  amberInk: '#B45309',
  amberTint: '#FFF7E0',
  redInk: '#B91C1C',
  redTint: '#FEECEC',
  scrim: 'rgba(15, 23, 42, 0.55)',
  /** Behind the viewfinder and large photos. */
  darkroom: '#0B1220',
  darkroomControl: '#273449',
  /** The seal's alone. */
  vermilion: '#D7391E',
  markStroke: '#FF1F44',
  markHalo: '#FFFFFF',
  mask: '#111111',
  paper: '#FFFFFF',
  paperInk: '#111111',
  paperMuted: '#555555',
  paperTint: '#EEF2F6',
} as const;

export const tones = {
  steel: { ink: palette.steelInk, tint: palette.steelTint },
  slate: { ink: palette.mutedInk, tint: palette.well },
  green: { ink: palette.greenInk, tint: palette.greenTint },
  amber: { ink: palette.amberInk, tint: palette.amberTint },
  red: { ink: palette.redInk, tint: palette.redTint },
} as const;
export type Tone = keyof typeof tones;

export const space = { xs: 4, sm: 8, md: 16, lg: 24, xl: 32 } as const;

export const radius = { sm: 8, md: 12, lg: 16, xl: 24, round: 999 } as const;

export const shadows = {
  low: { boxShadow: '0 1px 3px rgba(30, 41, 59, 0.06)' },
  medium: { boxShadow: '0 4px 14px rgba(30, 41, 59, 0.08)' },
  high: { boxShadow: '0 6px 24px rgba(30, 41, 59, 0.16)' },
} as const;

export const textStyles = {
  display: { fontSize: 24, lineHeight: 32, fontWeight: '800', letterSpacing: -0.4 },
  title: { fontSize: 19, lineHeight: 26, fontWeight: '700', letterSpacing: -0.3 },
  heading: { fontSize: 17, lineHeight: 24, fontWeight: '700', letterSpacing: -0.2 },
  body: { fontSize: 16, lineHeight: 24, fontWeight: '400' },
  label: { fontSize: 15, lineHeight: 21, fontWeight: '600' },
  detail: { fontSize: 15, lineHeight: 21, fontWeight: '400' },
  /** For pills, counters and tab labels, never for sentences. */
  tag: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
} as const;

/** Our users wear gloves. */
export const TOUCH_SIZE = 48;
/** On a tablet, content stops growing here. */
export const READABLE_WIDTH = 720;
