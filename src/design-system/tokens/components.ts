import type { TextStyle } from 'react-native';

import { fontFamily } from './primitives';
import type { ColorRole } from './semantic';

interface ColorPair {
  background: ColorRole;
  foreground: ColorRole;
}

const { regular, semibold, bold } = fontFamily;

export const textVariants = {
  display: { fontFamily: bold, fontSize: 40, lineHeight: 48, letterSpacing: -1 },
  title: { fontFamily: bold, fontSize: 28, lineHeight: 36, letterSpacing: -0.6 },
  heading: { fontFamily: bold, fontSize: 20, lineHeight: 26, letterSpacing: -0.2 },
  subheading: { fontFamily: semibold, fontSize: 17, lineHeight: 24 },
  lead: { fontFamily: regular, fontSize: 17, lineHeight: 24 },
  label: { fontFamily: semibold, fontSize: 15, lineHeight: 22 },
  body: { fontFamily: regular, fontSize: 15, lineHeight: 22 },
  smallLabel: { fontFamily: semibold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: regular, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: semibold, fontSize: 12, lineHeight: 16 },
  symbol: { fontFamily: bold, fontSize: 11, lineHeight: 14 },
  axis: { fontFamily: regular, fontSize: 11, lineHeight: 14 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textVariants;

/** Caps on the system font scale, for text that is already large or sits in a fixed shape. */
export const maxFontScales: Partial<Record<TextVariant, number>> = {
  display: 1.2,
  title: 1.3,
  heading: 1.5,
  badge: 1.4,
  symbol: 1.2,
  axis: 1.1,
};

export const buttonVariants = {
  primary: { background: 'action', foreground: 'onAction' },
  secondary: { background: 'actionTint', foreground: 'action' },
  danger: { background: 'dangerTint', foreground: 'danger' },
  raised: { background: 'card', foreground: 'action' },
  plain: { background: 'transparent', foreground: 'action' },
  muted: { background: 'transparent', foreground: 'secondaryText' },
} as const satisfies Record<string, ColorPair>;

export type ButtonVariant = keyof typeof buttonVariants;

export const tones = {
  neutral: { background: 'sunken', foreground: 'secondaryText' },
  info: { background: 'actionTint', foreground: 'action' },
  success: { background: 'successTint', foreground: 'success' },
  danger: { background: 'dangerTint', foreground: 'danger' },
} as const satisfies Record<string, ColorPair>;

export type Tone = keyof typeof tones;
