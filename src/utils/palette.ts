/** The same in both themes. */
const FIXED = {
  brand: '#4F46E5',
  brandDeep: '#312E81',
  onBrand: '#FFFFFF',
  onBrandFaint: '#FFFFFF33',
  destructive: '#BE123C',
  paper: '#FFFFFF',
  ink: '#000000',
  scrim: '#020617A6',
  outline: '#64748B',
};

export const LIGHT = {
  ...FIXED,
  page: '#F8FAFC',
  surface: '#FFFFFF',
  raised: '#F1F5F9',
  hairline: '#DBEAFE',
  strong: '#0F172A',
  muted: '#475569',
  mutedOnRaised: '#475569',
  accent: '#4F46E5',
  good: '#047857',
  bad: '#BE123C',
  caution: '#92400E',
};

export type Palette = typeof LIGHT;
export type Tone = keyof Palette;

export const DARK: Palette = {
  ...FIXED,
  page: '#0F172A',
  surface: '#1E293B',
  raised: '#334155',
  hairline: '#1E3A8A',
  strong: '#F1F5F9',
  muted: '#94A3B8',
  mutedOnRaised: '#CBD5E1',
  accent: '#A5B4FC',
  good: '#34D399',
  bad: '#FB7185',
  caution: '#FBBF24',
};

export const SHADOWS = {
  faint: '0 2px 8px #0F172A0D',
  soft: '0 0 16px #02061729',
};

/** The colour at about 8%. */
export function tint(colour: string): string {
  return `${colour}15`;
}
