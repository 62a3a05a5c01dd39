/** What MapView asks of a platform's map. The scene and the events are plain JSON, so that they can cross a WebView. */
import type { Point } from '@/domain/geo';
import type { Size } from '@/domain/imageHeader';
import type { TileTheme } from '@/domain/tiles';
import type { Covered, MapCamera } from '@/utils/mapCamera';

export interface Marker extends Point {
  id: string;
  label: string;
  /** A pin points at its place. An approximate one has a halo and no pointer. */
  shape: 'pin' | 'approximate' | 'cluster' | 'own';
  /** A cluster's count, or a character of the icon font. */
  face: string;
  fill: string;
  ink: string;
  pressable: boolean;
}

export interface Scene {
  label: string;
  theme: TileTheme;
  /** With {z}, {x} and {y}. */
  tileUrl: string;
  /** Tiles that failed are asked for again when this turns true. */
  online: boolean;
  still: boolean;
  animated: boolean;
  markers: Marker[];
  circles: (Point & { radiusM: number })[];
  colors: { ground: string; ring: string; circle: string; shadow: string; focus: string };
}

export type MapEvent =
  | { type: 'touched' }
  | { type: 'moved'; camera: MapCamera }
  | { type: 'marker'; id: string }
  | { type: 'ground'; point: Point };

export interface EngineProps {
  scene: Scene;
  /** The map goes to each new object, and is the user's to move in between. */
  camera: MapCamera;
  size: Size;
  covered: Covered;
  onEvent: (event: MapEvent) => void;
}

export type PageCommand = { scene: Scene } | { camera: MapCamera };
