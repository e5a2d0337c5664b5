export const palette = {
  paper: {
    0: '#FFFDF8',
    50: '#F6F2E9',
    75: '#F2EEE3',
    100: '#EBE5D6',
    200: '#E2DBCB',
    400: '#B8B3A4',
    600: '#524D41',
    700: '#3A362D',
    750: '#343027',
    800: '#24221C',
    900: '#171612',
  },
  ink: { 600: '#565C55', 900: '#1F2320' },
  pine: { 100: '#DCEADF', 300: '#93CDB5', 700: '#24584B', 800: '#263B31', 900: '#10261F' },
  amber: {
    100: '#F8E7C4',
    200: '#F3CB85',
    300: '#E9B256',
    500: '#B9740E',
    700: '#744704',
    900: '#3F3014',
  },
  blue: {
    100: '#DEE6F4',
    200: '#B5CBF0',
    300: '#93B1E4',
    500: '#4B6FA8',
    700: '#2F4C7C',
    900: '#253045',
  },
  green: { 100: '#DCEBD7', 300: '#93CE93', 700: '#2C6637', 900: '#233522' },
  red: { 100: '#F8E0D9', 300: '#F2A08F', 700: '#A03826', 900: '#45241E' },
} as const;

export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radius = { sm: 8, field: 14, button: 16, card: 24, pill: 999 } as const;

export const size = { touchTarget: 44, largeControl: 52, maxContentWidth: 560 } as const;

/** Milliseconds. */
export const duration = { short: 160, medium: 240 } as const;

export const opacity = { pressed: 0.65, disabled: 0.4, partial: 0.45 } as const;

export const fontFamily = {
  regular: 'PlusJakartaSans_400Regular',
  semibold: 'PlusJakartaSans_600SemiBold',
  bold: 'PlusJakartaSans_700Bold',
} as const;
