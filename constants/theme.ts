import type { TextStyle } from 'react-native';
import { STATUS_LOOK } from '@/constants/status';
import type { Status } from '@/domain/vocabulary';

export type Scheme = 'dark' | 'light';
export type Tone = 'accent' | 'success' | 'warning' | 'danger' | 'messaging' | 'teal' | 'neutral';

export const space = { xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, section: 24 } as const;
export const radius = { chip: 8, input: 12, button: 16, card: 20, sheet: 24, header: 28, round: 999 } as const;

/** The smallest side of anything that can be tapped. */
export const TOUCH = 44;

export const layout = {
  officeFrom: 900,
  crampedBelow: 440,
  column: 760,
  rail: 92,
  listPane: 400,
  dockHeight: 68,
  dockMargin: 16,
} as const;

// Poppins has no Greek or Cyrillic. Phones fall back to the system font; a browser would fall back to a serif.
const fallback = process.env.EXPO_OS === 'web' ? ', system-ui, sans-serif' : '';

export const fonts = {
  regular: `Poppins_400Regular${fallback}`,
  medium: `Poppins_500Medium${fallback}`,
  semiBold: `Poppins_600SemiBold${fallback}`,
  bold: `Poppins_700Bold${fallback}`,
};

const type = {
  pageTitle: { fontFamily: fonts.bold, fontSize: 26, lineHeight: 34 },
  headerTitle: { fontFamily: fonts.bold, fontSize: 24, lineHeight: 32 },
  dialogTitle: { fontFamily: fonts.bold, fontSize: 20, lineHeight: 28 },
  cardTitle: { fontFamily: fonts.semiBold, fontSize: 17, lineHeight: 24 },
  button: { fontFamily: fonts.semiBold, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: fonts.medium, fontSize: 15, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 21 },
  meta: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 19 },
  chip: { fontFamily: fonts.semiBold, fontSize: 12, lineHeight: 18 },
  eyebrow: { fontFamily: fonts.semiBold, fontSize: 11, lineHeight: 16, letterSpacing: 1.2, textTransform: 'uppercase' },
  // Safari zooms the page when a field's text is smaller than 16.
  field: { fontFamily: fonts.regular, fontSize: 16 },
  code: { fontFamily: fonts.bold, fontSize: 28, lineHeight: 38 },
} satisfies Record<string, TextStyle>;

const fixedColors = {
  onColor: '#ffffff',
  onColorMuted: '#f1f5f9',
  onPrimary: '#0f172a',
  glass: 'rgba(255,255,255,0.12)',
  glassEdge: 'rgba(255,255,255,0.22)',
  disc: 'rgba(255,255,255,0.06)',
  shade: 'rgba(15,23,42,0.28)',
  scrim: 'rgba(2,6,23,0.7)',
  focus: '#06b6d4',
  solidDanger: '#dc2626',
  offline: '#fbbf24',
  black: '#000000',
  paper: '#ffffff',
  ink: '#0f172a',
};

const darkColors = {
  ...fixedColors,
  page: '#0f172a',
  card: '#1e293b',
  field: '#172033',
  edge: '#334155',
  fieldEdge: '#64748b',
  dock: 'rgba(6,10,22,0.92)',
  title: '#ffffff',
  body: '#e2e8f0',
  muted: '#94a3b8',
  accent: '#0ea5e9',
  success: '#10b981',
  warning: '#f59e0b',
  danger: '#f87171',
  messaging: '#a78bfa',
  teal: '#5eead4',
  neutral: '#94a3b8',
};

const lightColors: typeof darkColors = {
  ...fixedColors,
  page: '#f1f5f9',
  card: '#ffffff',
  field: '#ffffff',
  edge: '#e2e8f0',
  fieldEdge: '#7c8ba1',
  dock: 'rgba(255,255,255,0.94)',
  title: '#0f172a',
  body: '#1e293b',
  muted: '#475569',
  accent: '#0369a1',
  success: '#047857',
  warning: '#92400e',
  danger: '#b91c1c',
  messaging: '#6d28d9',
  teal: '#115e59',
  neutral: '#475569',
};

type Stops = readonly [string, string, ...string[]];

const darkGradients = {
  jobs: ['#0f766e', '#0e7490'] as Stops,
  map: ['#0369a1', '#0c4a6e'] as Stops,
  messages: ['#7c3aed', '#6d28d9'] as Stops,
  settings: ['#0f172a', '#1e293b'] as Stops,
  signIn: ['#0f172a', '#1e293b', '#334155'] as Stops,
  primary: ['#06b6d4', '#0891b2'] as Stops,
  initials: ['#0369a1', '#4f46e5'] as Stops,
  bubble: ['#4f46e5', '#7c3aed'] as Stops,
  success: ['#047857', '#0f766e'] as Stops,
};

export type ColorName = keyof typeof darkColors;
export type GradientName = keyof typeof darkGradients;
export type TextVariant = keyof typeof type;

export interface Theme {
  scheme: Scheme;
  colors: typeof darkColors;
  gradients: typeof darkGradients;
  type: typeof type;
  shadows: { card: string; glow: string; float: string };
  status: Record<Status, string>;
  tint(tone: Tone): { color: string; fill: string; edge: string };
}

function blend(color: string, ground: string, share: number): string {
  const channel = (hex: string, at: number): number => parseInt(hex.slice(at, at + 2), 16);
  const mixed = [1, 3, 5].map((at) => Math.round(channel(color, at) * share + channel(ground, at) * (1 - share)));
  return `#${mixed.map((value) => value.toString(16).padStart(2, '0')).join('')}`;
}

function makeTheme(base: Pick<Theme, 'scheme' | 'colors' | 'gradients' | 'shadows'>): Theme {
  const { colors } = base;
  return {
    ...base,
    type,
    status: Object.fromEntries(
      Object.entries(STATUS_LOOK).map(([status, look]) => [status, colors[look.tone]]),
    ) as Theme['status'],
    // Opaque, so that a tint keeps its contrast on whatever lies beneath it.
    tint: (tone) => ({
      color: colors[tone],
      fill: blend(colors[tone], colors.card, 0.1),
      edge: blend(colors[tone], colors.card, 0.3),
    }),
  };
}

export const palettes: Record<Scheme, Theme> = {
  dark: makeTheme({
    scheme: 'dark',
    colors: darkColors,
    gradients: darkGradients,
    shadows: {
      card: '0 2px 8px rgba(2,6,23,0.25)',
      glow: '0 6px 20px rgba(6,182,212,0.25)',
      float: '0 10px 30px rgba(2,6,23,0.55)',
    },
  }),
  light: makeTheme({
    scheme: 'light',
    colors: lightColors,
    gradients: { ...darkGradients, signIn: ['#f8fafc', '#f1f5f9', '#e0f2fe'] },
    shadows: {
      card: '0 1px 3px rgba(15,23,42,0.06)',
      glow: '0 6px 18px rgba(8,145,178,0.22)',
      float: '0 10px 30px rgba(15,23,42,0.16)',
    },
  }),
};
