/** Draws the tiles that ship inside the app into assets/generated/tiles-<theme>.ts: base64 PNGs by "z/x/y". */
import { writeFileSync } from 'node:fs';
import sharp from 'sharp';
import { BASEMAP_FILE, loadBasemap, WORLD_UNITS } from '@/backend/modules/tiles/basemap';
import { drawTile } from '@/backend/modules/tiles/draw';
import { TILE_THEMES, tileKey, ZOOM, type Tile, type TileTheme } from '@/domain/tiles';

const basemap = loadBasemap(BASEMAP_FILE);

/** The whole world at the lowest zoom; beyond it, only tiles that hold part of a US county. */
function* bundledTiles(): Generator<Tile> {
  for (let z: number = ZOOM.min; z <= ZOOM.bundled; z++) {
    const side = WORLD_UNITS / 2 ** z;
    for (let x = 0; x < 2 ** z; x++) {
      for (let y = 0; y < 2 ** z; y++) {
        const counties = basemap.featuresIn('counties', [x * side, y * side, (x + 1) * side, (y + 1) * side], ZOOM.max);
        if (z === ZOOM.min || counties.length > 0) yield { z, x, y };
      }
    }
  }
}

async function drawAll(theme: TileTheme): Promise<void> {
  const pictures: Record<string, string> = {};
  for (const tile of bundledTiles()) {
    // The deepest tiles are stretched for every zoom beyond them, which would blow names up into blurs.
    const png = drawTile(basemap, { ...tile, theme }, { labelled: tile.z < ZOOM.bundled });
    pictures[tileKey(tile)] = (await sharp(png).png({ colours: 16, dither: 0 }).toBuffer()).toString('base64');
  }
  const source = `// Drawn by scripts/draw-tiles.ts.\nexport default ${JSON.stringify(pictures, null, 1)};\n`;
  writeFileSync(`assets/generated/tiles-${theme}.ts`, source);
}

for (const theme of TILE_THEMES) void drawAll(theme);
