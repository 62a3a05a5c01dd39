import { createCanvas, GlobalFonts, type SKRSContext2D } from '@napi-rs/canvas';
import { createRequire } from 'node:module';
import { WORLD_UNITS, type Basemap, type Box, type Feature, type Label, type LayerName } from './basemap';
import { LABEL_SIZES, LINES, PALETTES, type Palette } from './style';
import { TILE_PIXELS, TILE_POINTS, type Tile, type TileTheme } from '@/domain/tiles';

export interface ThemedTile extends Tile {
  theme: TileTheme;
}

const FONT = 'Map';
/** A label centred this many points outside a tile can still reach into it. */
const LABEL_REACH = 110;
const LINE_REACH = 2;
/** The finer `land` layer ends at 50° W and 5° N: these shares of the world's width and height. */
const FINE_LAND = { minZoom: 4, right: 0.361, bottom: 0.486 };

GlobalFonts.registerFromPath(
  createRequire(import.meta.url).resolve('dejavu-fonts-ttf/ttf/DejaVuSansCondensed.ttf'),
  FONT,
);

function drawLabel(pen: SKRSContext2D, colors: Palette, [x, y, , kind, text]: Label): void {
  pen.font = `${LABEL_SIZES[kind]}px ${FONT}`;
  if (kind === 3) {
    const width = pen.measureText(text).width + 8;
    pen.beginPath();
    pen.roundRect(x - width / 2, y - 7, width, 14, 4);
    Object.assign(pen, { fillStyle: colors.shield, strokeStyle: colors.road, lineWidth: 1 });
    pen.fill();
    pen.stroke();
  } else {
    Object.assign(pen, { strokeStyle: colors.land, lineWidth: 3 });
    pen.strokeText(text, x, y);
  }
  pen.fillStyle = kind < 2 ? colors.city : colors.town;
  pen.fillText(text, x, y);
}

/** A PNG. */
export function drawTile(basemap: Basemap, { theme, z, x, y }: ThemedTile, { labelled = true } = {}): Buffer {
  const colors = PALETTES[theme];
  const canvas = createCanvas(TILE_PIXELS, TILE_PIXELS);
  const pen = canvas.getContext('2d');
  pen.scale(TILE_PIXELS / TILE_POINTS, TILE_PIXELS / TILE_POINTS);
  Object.assign(pen, { lineJoin: 'round', lineCap: 'round', textAlign: 'center', textBaseline: 'middle' });

  const side = WORLD_UNITS / 2 ** z;
  const scale = TILE_POINTS / side;
  const across = (units: number): number => (units - x * side) * scale;
  const down = (units: number): number => (units - y * side) * scale;
  function around(points: number): Box {
    const margin = points / scale;
    return [x * side - margin, y * side - margin, (x + 1) * side + margin, (y + 1) * side + margin];
  }
  function trace({ rings }: Feature): void {
    pen.beginPath();
    for (const ring of rings) {
      pen.moveTo(across(ring[0]!), down(ring[1]!));
      for (let at = 2; at < ring.length; at += 2) pen.lineTo(across(ring[at]!), down(ring[at + 1]!));
    }
  }
  function fill(layer: LayerName, color: string): void {
    pen.fillStyle = color;
    for (const feature of basemap.featuresIn(layer, around(0), z)) {
      trace(feature);
      pen.fill('evenodd');
    }
  }

  pen.fillStyle = colors.water;
  pen.fillRect(0, 0, TILE_POINTS, TILE_POINTS);
  const isFine = z >= FINE_LAND.minZoom && (x + 1) / 2 ** z <= FINE_LAND.right && (y + 1) / 2 ** z <= FINE_LAND.bottom;
  fill(isFine ? 'land' : 'world', colors.land);
  fill('urban', colors.urban);
  fill('lakes', colors.water);

  for (const [layer, color, width] of LINES) {
    Object.assign(pen, { strokeStyle: colors[color], lineWidth: width * 1.22 ** (Math.max(z, 4) - 10) });
    for (const feature of basemap.featuresIn(layer, around(LINE_REACH), z)) {
      trace(feature);
      pen.stroke();
    }
  }
  for (const [left, top, ...rest] of labelled ? basemap.labelsIn(around(LABEL_REACH), z) : []) {
    drawLabel(pen, colors, [across(left), down(top), ...rest]);
  }
  return canvas.encodeSync('png');
}
