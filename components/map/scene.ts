import Ionicons from '@expo/vector-icons/Ionicons';
import type { IconName } from '@/constants/icons';
import type { Theme, Tone } from '@/constants/theme';
import type { Point } from '@/domain/geo';
import { useReducedMotion } from '@/hooks/layout';
import { useOwnPosition } from '@/hooks/location';
import { useOnline } from '@/hooks/network';
import { useSession } from '@/hooks/session';
import { useTheme } from '@/hooks/theme';
import type { Marker, Scene } from './MapEngine.types';

export interface MapPin extends Point {
  id: string;
  /** Its accessible name. */
  label: string;
  tone?: Tone;
  icon?: IconName;
  approximate?: boolean;
  /** Makes it a cluster. */
  count?: number;
}

export interface MapContent {
  label: string;
  pins: MapPin[];
  circle?: (Point & { accuracyM: number | null }) | null;
  /** Shows the newest fix that the device holds. It reads none. */
  showOwn?: boolean;
  /** A small picture that takes no touches. */
  still?: boolean;
  onPinPress?: (id: string) => void;
}

function markerOf(pin: MapPin, { colors }: Theme, pressable: boolean): Marker {
  const { id, lat, lng, label, tone, icon = 'home', approximate, count } = pin;
  const marker = { id, lat, lng, label, pressable, fill: colors[tone ?? 'accent'], ink: colors.page };
  if (count === undefined) {
    const face = String.fromCodePoint(Number(Ionicons.glyphMap[icon]));
    return { ...marker, shape: approximate ? 'approximate' : 'pin', face };
  }
  return { ...marker, ...(!tone && { fill: colors.ink, ink: colors.onColor }), shape: 'cluster', face: String(count) };
}

export function useScene({ label, pins, circle, showOwn, still = false, onPinPress }: MapContent): Scene {
  const theme = useTheme();
  const { colors, scheme } = theme;
  const { fix, age } = useOwnPosition();
  const own = showOwn ? fix : null;
  const markers = pins.map((pin) => markerOf(pin, theme, Boolean(onPinPress) && !still));
  if (own) {
    const dot = { id: 'own position', lat: own.lat, lng: own.lng, label: `Your position, ${age}` };
    markers.push({ ...markerOf(dot, theme, false), shape: 'own', face: '' });
  }
  return {
    label,
    theme: scheme,
    tileUrl: `${useSession().serverUrl}/tiles/${scheme}/{z}/{x}/{y}.png`,
    online: useOnline(),
    still,
    animated: !useReducedMotion() && !still,
    markers,
    circles: [circle, own].flatMap((at) => (at?.accuracyM ? { lat: at.lat, lng: at.lng, radiusM: at.accuracyM } : [])),
    colors: {
      ground: colors.page,
      ring: colors.onColor,
      circle: colors.accent,
      shadow: colors.shade,
      focus: colors.title,
    },
  };
}
