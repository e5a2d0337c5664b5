import { palette } from './primitives';

const { paper, ink, pine, amber, blue, green, red } = palette;

export const lightColors = {
  page: paper[50],
  card: paper[0],
  sunken: paper[100],
  hairline: paper[200],
  outline: paper[200],
  scrim: 'rgba(23, 22, 18, 0.5)',
  text: ink[900],
  secondaryText: ink[600],
  inverseText: paper[0],
  action: pine[700],
  onAction: paper[0],
  actionTint: pine[100],
  vitamin: amber[500],
  vitaminTint: amber[100],
  vitaminText: amber[700],
  mineral: blue[500],
  mineralTint: blue[100],
  mineralText: blue[700],
  success: green[700],
  successTint: green[100],
  danger: red[700],
  dangerTint: red[100],
  transparent: 'transparent',
};

export type ColorRole = keyof typeof lightColors;
export type ThemeColors = Record<ColorRole, string>;

export const darkColors: ThemeColors = {
  page: paper[900],
  card: paper[800],
  sunken: paper[750],
  hairline: paper[700],
  outline: paper[600],
  scrim: 'rgba(0, 0, 0, 0.65)',
  text: paper[75],
  secondaryText: paper[400],
  inverseText: paper[900],
  action: pine[300],
  onAction: pine[900],
  actionTint: pine[800],
  vitamin: amber[300],
  vitaminTint: amber[900],
  vitaminText: amber[200],
  mineral: blue[300],
  mineralTint: blue[900],
  mineralText: blue[200],
  success: green[300],
  successTint: green[900],
  danger: red[300],
  dangerTint: red[900],
  transparent: 'transparent',
};
