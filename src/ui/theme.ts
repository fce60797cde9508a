import { useColorScheme, type TextStyle } from 'react-native';

export const space = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const radius = { sm: 8, md: 12, lg: 20, full: 999 } as const;
export const TOUCH_TARGET = 44;
export const COLUMN_WIDTH = { narrow: 560, wide: 980 } as const;

export const typeScale = {
  display: { fontSize: 64, lineHeight: 76, fontWeight: '300', letterSpacing: -1 },
  title: { fontSize: 28, lineHeight: 36, fontWeight: '700' },
  heading: { fontSize: 18, lineHeight: 24, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 22, fontWeight: '400' },
  strong: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  label: { fontSize: 14, lineHeight: 19, fontWeight: '600' },
  caption: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
  tiny: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
} as const satisfies Record<string, TextStyle>;

interface Tint {
  /** A filled control, and the text on it. */
  solid: string;
  onSolid: string;
  /** A quiet ground. */
  soft: string;
  /** Text on `soft` or on any neutral ground. */
  text: string;
  /** Waveform bars and other graphics. */
  vivid: string;
}

export type TintName = 'original' | 'reversed' | 'neutral' | 'danger';

export interface Theme extends Record<TintName, Tint> {
  isDark: boolean;
  background: string;
  surface: string;
  fill: string;
  line: string;
  text: string;
  muted: string;
  scrim: string;
}

const tint = (solid: string, onSolid: string, soft: string, text: string, vivid = solid): Tint => ({
  solid,
  onSolid,
  soft,
  text,
  vivid,
});

const light: Theme = {
  isDark: false,
  background: '#F6F5F2',
  surface: '#FFFFFF',
  fill: '#EAE8E3',
  line: '#DEDBD4',
  text: '#17191C',
  muted: '#595E66',
  scrim: 'rgba(17, 19, 21, 0.45)',
  original: tint('#0B7A70', '#FFFFFF', '#DCF2EE', '#07635B', '#0E9F8F'),
  reversed: tint('#CB3D28', '#FFFFFF', '#FDE6E0', '#A32F1E', '#F0553F'),
  neutral: tint('#17191C', '#FFFFFF', '#EAE8E3', '#17191C', '#595E66'),
  danger: tint('#B3163C', '#FFFFFF', '#FBE4E9', '#A01235'),
};

const dark: Theme = {
  isDark: true,
  background: '#111315',
  surface: '#1C1F22',
  fill: '#2A2E33',
  line: '#33383E',
  text: '#F3F2EF',
  muted: '#A6ACB4',
  scrim: 'rgba(0, 0, 0, 0.6)',
  original: tint('#2DD4BF', '#04211D', '#12312E', '#5EE0CF'),
  reversed: tint('#FF8570', '#2B0B05', '#3A201C', '#FF9D8C'),
  neutral: tint('#F3F2EF', '#111315', '#2A2E33', '#F3F2EF', '#A6ACB4'),
  danger: tint('#FF8FA6', '#33050F', '#3B1A22', '#FFA3B5'),
};

export function useTheme(): Theme {
  return useColorScheme() === 'dark' ? dark : light;
}
