/** The Leaflet engine, as the web app and Android's WebView both run it. It knows nothing of React. */
import * as L from 'leaflet';
import 'leaflet/dist/leaflet.css';
import { ZOOM } from '@/domain/tiles';
import type { MapCamera } from '@/utils/mapCamera';
import type { MapEvent, PageCommand, Scene } from '../MapEngine.types';
import './map.css';
import { markersOn } from './markers';
import { tilesOn } from './tiles';

export interface LeafletMap {
  obey(command: PageCommand): void;
  close(): void;
}

const WORLD = L.latLngBounds([-85, -180], [85, 180]);

export function openMap(container: HTMLElement, report: (event: MapEvent) => void): LeafletMap {
  const map = L.map(container, {
    zoomControl: false,
    attributionControl: false,
    trackResize: false,
    minZoom: ZOOM.min,
    maxZoom: ZOOM.max,
    maxBounds: WORLD,
  });
  const showTiles = tilesOn(map, WORLD);
  const showMarkers = markersOn(map, (id) => report({ type: 'marker', id }));
  const circles = L.layerGroup().addTo(map);
  let animated = false;
  let zooming = false;
  let postponed: MapCamera | undefined;

  const place = ({ lat, lng }: L.LatLng): void => report({ type: 'ground', point: { lat, lng } });
  map.on('click', ({ latlng }) => place(latlng.wrap()));
  map.on('keydown', ({ originalEvent: { key, target } }) => {
    if (key === 'Enter' && target === container) place(map.getCenter().wrap());
  });
  map.on('zoomanim', () => (zooming = true));
  map.on('moveend', () => {
    zooming = false;
    if (postponed) moveTo(postponed);
    else report({ type: 'moved', camera: { ...map.getCenter(), zoom: map.getZoom() } });
  });
  for (const name of ['pointerdown', 'wheel', 'keydown']) {
    container.addEventListener(name, () => report({ type: 'touched' }), { passive: true });
  }

  const resizes = new ResizeObserver(() => {
    if (container.clientWidth === 0) return;
    map.invalidateSize();
    if (postponed) moveTo(postponed);
  });
  resizes.observe(container);

  /** Leaflet drops a move that is asked for in the middle of a zoom, and misplaces one while it is hidden. */
  function moveTo(camera: MapCamera): void {
    postponed = zooming || container.clientWidth === 0 ? camera : undefined;
    if (!postponed) map.setView(camera, camera.zoom, animated ? {} : { animate: false });
  }

  function show(scene: Scene): void {
    animated = scene.animated;
    container.setAttribute('role', scene.still ? 'img' : 'group');
    container.setAttribute('aria-label', scene.label);
    if (scene.still) container.removeAttribute('tabindex');
    for (const [name, color] of Object.entries(scene.colors)) container.style.setProperty(`--${name}`, color);
    showTiles(scene);
    showMarkers(scene.markers);
    circles.clearLayers();
    for (const { radiusM: radius, ...centre } of scene.circles) {
      const look = { color: scene.colors.circle, weight: 1, fillOpacity: 0.15 };
      circles.addLayer(L.circle(centre, { ...look, radius, interactive: false }));
    }
  }

  return {
    obey: (command) => ('scene' in command ? show(command.scene) : moveTo(command.camera)),
    close() {
      resizes.disconnect();
      map.off('moveend');
      // Leaflet ends a zoom on a timer, which throws if the map is gone by then.
      if (zooming) map.once('moveend', () => setTimeout(() => map.remove()));
      else map.remove();
    },
  };
}
