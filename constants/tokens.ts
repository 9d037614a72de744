const light = {
  ground: '#f6f8f6',
  card: '#ffffff',
  well: '#f1f5f9',
  line: '#e2e8f0',
  outline: '#8492a6',
  ink: '#0f172a',
  quiet: '#475569',
  accent: '#127a3e',
  accentTint: '#dff5e7',
  onAccent: '#ffffff',
  warning: '#9a4508',
  warningTint: '#ffedd5',
  danger: '#b3261e',
  dangerTint: '#fee2e2',
  info: '#1d4ed8',
  infoTint: '#dbeafe',
  upperCircle: '#dcfce7',
  lowerCircle: '#dbeafe',
  scrim: 'rgba(15, 23, 42, 0.5)',
};

export type Palette = typeof light;

const dark: Palette = {
  ground: '#102215',
  card: '#111827',
  well: '#1f2937',
  line: '#374151',
  outline: '#748196',
  ink: '#f8fafc',
  quiet: '#cbd5e1',
  accent: '#3ecf7e',
  accentTint: '#143625',
  onAccent: '#06210f',
  warning: '#fbbf24',
  warningTint: '#422006',
  danger: '#fca5a5',
  dangerTint: '#4a1518',
  info: '#93c5fd',
  infoTint: '#172c52',
  upperCircle: '#1f3b28',
  lowerCircle: '#12315f',
  scrim: 'rgba(0, 0, 0, 0.65)',
};

export const PALETTES = { light, dark };

/** One of these is each studio's own on the schedule. `onAccent` reads on all of them. */
export const PARTY_COLOURS = {
  light: ['#127a3e', '#1d4ed8', '#7e22ce', '#be185d', '#0e7490', '#9a4508', '#4d7c0f', '#4338ca'],
  dark: ['#3ecf7e', '#93c5fd', '#d8b4fe', '#f9a8d4', '#67e8f9', '#fdba74', '#bef264', '#a5b4fc'],
};

/** Each tone's text colour, and the tint that it sits on. */
export const TONES = {
  neutral: ['quiet', 'well'],
  accent: ['accent', 'accentTint'],
  warning: ['warning', 'warningTint'],
  danger: ['danger', 'dangerTint'],
  info: ['info', 'infoTint'],
} as const;

export type Tone = keyof typeof TONES;

export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 };
export const CORNER = { small: 8, field: 12, card: 16, sheet: 20, pill: 999 };
export const TOUCH_TARGET = 44;
export const FIELD_HEIGHT = 56;
export const SHADOW = { resting: '0 2px 8px rgba(0, 0, 0, 0.08)', raised: '0 8px 18px rgba(0, 0, 0, 0.14)' };

export const TYPE = {
  display: { fontSize: 28, lineHeight: 34, fontWeight: '700' },
  title: { fontSize: 20, lineHeight: 26, fontWeight: '600' },
  heading: { fontSize: 18, lineHeight: 24, fontWeight: '600' },
  strong: { fontSize: 15, lineHeight: 20, fontWeight: '600' },
  input: { fontSize: 16 },
  body: { fontSize: 14, lineHeight: 20 },
  caption: { fontSize: 12, lineHeight: 17 },
  tag: { fontSize: 12, lineHeight: 17, fontWeight: '600' },
  label: { fontSize: 12, lineHeight: 17, fontWeight: '600', letterSpacing: 0.4, textTransform: 'uppercase' },
  tiny: { fontSize: 10, lineHeight: 14, fontWeight: '600' },
} as const;
export const CONTENT_WIDTH = 640;
