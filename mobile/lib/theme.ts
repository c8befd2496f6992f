import type { TextStyle } from 'react-native';

export const palette = {
  canvas: '#F4F0E8',
  surface: '#FFFFFF',
  ink: '#16202E',
  muted: '#4B5565',
  action: '#BF400B',
  link: '#1D4ED8',
  success: '#166F4B',
  danger: '#B91C1C',
  line: '#E3DDD0',
  /** The edge of a field, at 3:1 against white. */
  edge: '#8A8F98',
  neutralTint: '#EAE4D6',
  actionTint: '#FDF1E8',
  linkTint: '#E6EDFD',
  successTint: '#E4F2EA',
  dangerTint: '#FCEAEA',
  scrim: 'rgba(22, 32, 46, 0.45)',
} as const;
export type Tone = keyof typeof palette;

export const typeface = {
  serif: 'PlayfairDisplay_700Bold',
  regular: 'Inter_400Regular',
  strong: 'Inter_600SemiBold',
} as const;

/** Playfair's own digits are old-style, in which a zero reads as the letter o. */
const serif: TextStyle = { fontFamily: typeface.serif, fontVariant: ['lining-nums'] };

export const textStyles = {
  display: { ...serif, fontSize: 32, lineHeight: 40 },
  title: { ...serif, fontSize: 24, lineHeight: 32 },
  heading: { ...serif, fontSize: 20, lineHeight: 26 },
  figure: { fontFamily: typeface.strong, fontSize: 22, lineHeight: 28, fontVariant: ['tabular-nums'] },
  body: { fontFamily: typeface.regular, fontSize: 16, lineHeight: 24 },
  small: { fontFamily: typeface.regular, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: typeface.regular, fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: typeface.strong,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

export const space = { xs: 4, sm: 8, md: 16, lg: 24, xl: 32, xxl: 48 } as const;
export const corner = { field: 12, card: 16, sheet: 28, round: 999 } as const;

/** The least size of anything that can be tapped. */
export const TOUCH_PT = 44;
/** On a tablet or a desktop browser, the app stays this wide. */
export const MAX_WIDTH_PT = 560;
/** For what floats over a map or a picture. */
export const dropShadow = { boxShadow: '0 2px 10px rgba(22, 32, 46, 0.18)' } as const;
