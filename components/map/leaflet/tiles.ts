/** The server's tiles lie over the bundled ones, which show through wherever a tile has not come. */
import * as L from 'leaflet';
import { TILE_PIXELS, tileKey, ZOOM, type Tile, type TileTheme } from '@/domain/tiles';
import type { Scene } from '../MapEngine.types';

const BUNDLED: Record<TileTheme, () => Promise<{ default: Record<string, string> }>> = {
  dark: () => import('@/assets/generated/tiles-dark'),
  light: () => import('@/assets/generated/tiles-light'),
};

/** Stretches the part of the closest bundled tile that covers this one. */
async function paint(canvas: HTMLCanvasElement, theme: TileTheme, { z, x, y }: Tile): Promise<void> {
  const pictures = (await BUNDLED[theme]()).default;
  for (let up = 0; z - up >= ZOOM.min; up++) {
    const base64 = pictures[tileKey({ z: z - up, x: x >> up, y: y >> up })];
    if (!base64) continue;
    const picture = Object.assign(new Image(), { src: `data:image/png;base64,${base64}` });
    await picture.decode();
    const parts = 2 ** up;
    const side = TILE_PIXELS / parts;
    canvas.width = canvas.height = Math.max(side, 64);
    const scale = canvas.width / side;
    const pen = canvas.getContext('2d')!;
    pen.scale(scale, scale);
    return pen.drawImage(picture, -(x % parts) * side, -(y % parts) * side);
  }
}

function bundledLayer(theme: TileTheme, options: L.GridLayerOptions): L.GridLayer {
  class Bundled extends L.GridLayer {
    protected createTile(tile: L.Coords, done: L.DoneCallback): HTMLElement {
      const canvas = document.createElement('canvas');
      paint(canvas, theme, tile).then(
        () => done(undefined, canvas),
        (error: Error) => done(error, canvas),
      );
      return canvas;
    }
  }
  return new Bundled(options);
}

/** Returns the function that gives the map the tiles of a scene. */
export function tilesOn(map: L.Map, bounds: L.LatLngBounds): (scene: Scene) => void {
  const layers = L.layerGroup().addTo(map);
  let served: L.TileLayer | undefined;
  let last: Scene | undefined;
  return (scene) => {
    if (scene.tileUrl !== last?.tileUrl) {
      served = L.tileLayer(scene.tileUrl, { bounds, zIndex: 2 });
      layers
        .clearLayers()
        .addLayer(bundledLayer(scene.theme, { bounds, zIndex: 1 }))
        .addLayer(served);
    } else if (scene.online && !last.online) {
      served?.redraw();
    }
    last = scene;
  };
}
