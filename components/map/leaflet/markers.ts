import * as L from 'leaflet';
import type { Marker } from '../MapEngine.types';

/** Built from nodes and never from markup: a label holds what users typed. */
function elementOf({ label, shape, face, fill, ink, pressable }: Marker): HTMLElement {
  const element = L.DomUtil.create(pressable ? 'button' : 'div', `marker marker-${shape}`);
  if (!pressable) element.setAttribute('role', 'img');
  element.setAttribute('aria-label', label);
  element.title = label;
  element.style.setProperty('--fill', fill);
  element.style.color = ink;
  const disc = L.DomUtil.create('span', '', element);
  disc.setAttribute('aria-hidden', 'true');
  disc.textContent = face;
  return element;
}

/** Returns the function that brings the map's markers up to date, touching only those that changed. */
export function markersOn(map: L.Map, onPress: (id: string) => void): (markers: Marker[]) => void {
  const shown = new Map<string, L.Marker>();
  return (markers) => {
    const wanted = new Map(markers.map((marker) => [JSON.stringify(marker), marker]));
    for (const [key, layer] of shown) {
      if (wanted.has(key)) continue;
      // Opening a cluster removes it. The keyboard then goes on from the map, not from the top of the page.
      if (layer.getElement()?.contains(document.activeElement)) map.getContainer().focus();
      layer.remove();
      shown.delete(key);
    }
    for (const [key, marker] of wanted) {
      if (shown.has(key)) continue;
      const layer = L.marker([marker.lat, marker.lng], {
        icon: L.divIcon({ html: elementOf(marker), className: '', iconSize: [0, 0] }),
        interactive: marker.pressable,
        keyboard: false,
        zIndexOffset: marker.shape === 'own' ? -1000 : 0,
      });
      shown.set(key, layer.on('click', () => onPress(marker.id)).addTo(map));
    }
  };
}
