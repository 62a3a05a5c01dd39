/** Gathers pins that would overlap. */
import Supercluster from 'supercluster';
import type { Point } from '@/domain/geo';
import type { JobPin } from '@/domain/job';
import { TILE_POINTS, ZOOM } from '@/domain/tiles';
import { clampZoom, type Bounds } from './mapCamera';

const RADIUS_POINTS = 44;

export interface PinGroup extends Point {
  id: string;
  /** In the order given. */
  jobs: [JobPin, ...JobPin[]];
  /** The zoom at which the group comes apart. Null if it never does, as when its jobs share a ZIP code. */
  partsAt: number | null;
}

export function clusterPins(pins: JobPin[]): (bounds: Bounds, zoom: number) => PinGroup[] {
  const index = new Supercluster<{ at: number }, object>({
    radius: RADIUS_POINTS,
    extent: TILE_POINTS,
    maxZoom: ZOOM.max,
  });
  index.load(
    pins.map(({ lat, lng }, at) => ({
      type: 'Feature',
      properties: { at },
      geometry: { type: 'Point', coordinates: [lng, lat] },
    })),
  );
  return (bounds, zoom) =>
    index.getClusters(bounds, clampZoom(Math.round(zoom))).map(({ properties, geometry }): PinGroup => {
      if ('at' in properties) {
        const job = pins[properties.at]!;
        return { id: job.id, lat: job.lat, lng: job.lng, jobs: [job], partsAt: null };
      }
      const [lng = 0, lat = 0] = geometry.coordinates;
      const places = index.getLeaves(properties.cluster_id, Infinity).map((leaf) => leaf.properties.at);
      const jobs = places.sort((a, b) => a - b).map((at) => pins[at]) as PinGroup['jobs'];
      const partsAt = index.getClusterExpansionZoom(properties.cluster_id);
      return { id: jobs[0].id, lat, lng, jobs, partsAt: partsAt <= ZOOM.max ? partsAt : null };
    });
}
