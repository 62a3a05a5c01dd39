/** What the server's tiles and the app's maps agree on. Zoom 0 shows the world in one tile, 256 points wide. */
export const TILE_THEMES = ['light', 'dark'] as const;
export type TileTheme = (typeof TILE_THEMES)[number];

export interface Tile {
  z: number;
  x: number;
  y: number;
}

export const TILE_POINTS = 256;
export const TILE_PIXELS = 512;

export const ZOOM = {
  min: 2,
  /** The deepest tiles inside the app. */
  bundled: 5,
  /** The data has no streets, and says nothing more beyond this. */
  max: 12,
} as const;

export const ATTRIBUTION = 'Natural Earth; US Census Bureau; place names (c) GeoNames, CC BY 4.0';
/** For a small map: the one credit that a licence requires. */
export const SHORT_ATTRIBUTION = '© GeoNames, CC BY 4.0';

export const tileKey = ({ z, x, y }: Tile): string => `${z}/${x}/${y}`;
