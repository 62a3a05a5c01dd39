/** Reads backend/data/basemap-us.json.gz into spatial indexes. docs/map.md describes the format. */
import Flatbush from 'flatbush';
import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';

export const BASEMAP_FILE = 'backend/data/basemap-us.json.gz';
export const WORLD_UNITS = 2 ** 22;

export type LayerName =
  | ('world' | 'land' | 'urban' | 'lakes')
  | ('rivers' | 'counties' | 'road3' | 'road2' | 'road1' | 'road0' | 'states' | 'borders');

export type Box = [left: number, top: number, right: number, bottom: number];
/** Kinds 0 to 2 are large to small towns, and 3 is a route shield. */
export type Label = [x: number, y: number, minZoom: number, kind: 0 | 1 | 2 | 3, text: string];
type StoredFeature = [minZoom: number, ...rings: number[][]];

export interface Feature {
  minZoom: number;
  /** x, y, x, y, … */
  rings: Int32Array[];
  box: Box;
}

export interface Basemap {
  featuresIn(layer: LayerName, box: Box, zoom: number): Feature[];
  labelsIn(box: Box, zoom: number): Label[];
}

function decode([minZoom, ...deltas]: StoredFeature): Feature {
  const box: Box = [Infinity, Infinity, -Infinity, -Infinity];
  const rings = deltas.map((steps) => Int32Array.from(steps));
  for (const ring of rings) {
    for (let at = 0; at < ring.length; at++) {
      const axis = at % 2;
      const value = (ring[at]! += at < 2 ? 0 : ring[at - 2]!);
      box[axis] = Math.min(box[axis]!, value);
      box[axis + 2] = Math.max(box[axis + 2]!, value);
    }
  }
  return { minZoom, rings, box };
}

function indexed<Item>(items: Item[], boxOf: (item: Item) => Box): (box: Box) => Item[] {
  const index = new Flatbush(items.length);
  for (const item of items) index.add(...boxOf(item));
  index.finish();
  return (box) => index.search(...box).map((at) => items[at]!);
}

export function loadBasemap(file: string): Basemap {
  const stored = JSON.parse(gunzipSync(readFileSync(file)).toString()) as {
    layers: Record<LayerName, StoredFeature[]>;
    labels: Label[];
  };
  const layers = new Map(
    Object.entries(stored.layers).map(([name, features]) => [name, indexed(features.map(decode), ({ box }) => box)]),
  );
  const labels = indexed(stored.labels, ([x, y]) => [x, y, x, y]);
  return {
    featuresIn: (layer, box, zoom) => layers.get(layer)!(box).filter(({ minZoom }) => minZoom <= zoom),
    labelsIn: (box, zoom) => labels(box).filter(([, , minZoom]) => minZoom <= zoom),
  };
}
