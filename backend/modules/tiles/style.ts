import type { LayerName } from './basemap';
import type { TileTheme } from '@/domain/tiles';

/** Quiet slate and navy, so that the pins' status colours are the only strong ones. */
const dark = {
  water: '#0a1424',
  land: '#1a2436',
  urban: '#212d42',
  county: '#2a374d',
  street: '#303e56',
  road: '#43536e',
  highway: '#3f6f8c',
  border: '#66758f',
  city: '#e2e8f0',
  town: '#a3b1c6',
  shield: '#26344b',
};

const light: typeof dark = {
  water: '#bcdcf0',
  land: '#f4f6f5',
  urban: '#e7ebef',
  county: '#d9dfe6',
  street: '#d3dae3',
  road: '#b9c4d2',
  highway: '#e9bd72',
  border: '#8f9db2',
  city: '#1e293b',
  town: '#475569',
  shield: '#ffffff',
};

export type Palette = typeof dark;
export const PALETTES: Record<TileTheme, Palette> = { dark, light };

/** In drawing order. Widths are in points, at zoom 10. */
export const LINES: [layer: LayerName, color: keyof Palette, width: number][] = [
  ['rivers', 'water', 1.4],
  ['counties', 'county', 0.8],
  ['road3', 'street', 0.9],
  ['road2', 'street', 1.3],
  ['road1', 'road', 1.5],
  ['road0', 'highway', 2],
  ['states', 'border', 1.3],
  ['borders', 'border', 2],
];

/** By a label's kind, in points. */
export const LABEL_SIZES = [14, 12, 11, 9] as const;
