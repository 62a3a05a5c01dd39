/** iOS's map: MapKit, with our tiles in place of Apple's. */
import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import AppleMap, { Circle, Marker, UrlTile, type Region } from 'react-native-maps';
import type { Size } from '@/domain/imageHeader';
import { TILE_PIXELS, ZOOM } from '@/domain/tiles';
import { useBundledTileFolder } from '@/hooks/bundledTiles';
import { boundsOf, zoomShowing, type MapCamera } from '@/utils/mapCamera';
import type { EngineProps } from './MapEngine.types';
import { MarkerFace, POINTER_LIFT } from './MarkerFace';

const MOVE_MS = 300;
/** MapKit limits its camera by height. This one is a little closer than the deepest tiles. */
const ZOOM_RANGE = { minCenterCoordinateDistance: 20_000 };
const FAINT = '26';

function regionOf(camera: MapCamera, size: Size): Region {
  const [west, south, east, north] = boundsOf(camera, size);
  // MapKit throws on a span of more than the world.
  const longitudeDelta = Math.min(east - west, 359);
  return { latitude: camera.lat, longitude: camera.lng, latitudeDelta: north - south, longitudeDelta };
}

export function MapEngine({ scene, camera, size, covered, onEvent }: EngineProps): ReactElement {
  const { colors, theme } = scene;
  const map = useRef<AppleMap>(null);
  const [initialRegion] = useState(() => regionOf(camera, size));
  const bundled = useBundledTileFolder(theme);

  const goTo = useEffectEvent((target: MapCamera) => {
    map.current?.animateToRegion(regionOf(target, size), scene.animated ? MOVE_MS : 0);
    onEvent({ type: 'moved', camera: target });
  });
  useEffect(() => goTo(camera), [camera]);

  // MapKit stacks overlays in the order of their adding, so each is added again whenever one beneath it is.
  const layersKey = `${bundled} ${scene.tileUrl} ${scene.online}`;

  return (
    <AppleMap
      ref={map}
      aria-label={scene.label}
      style={StyleSheet.absoluteFill}
      initialRegion={initialRegion}
      cameraZoomRange={scene.still ? undefined : ZOOM_RANGE}
      userInterfaceStyle={theme}
      rotateEnabled={false}
      pitchEnabled={false}
      legalLabelInsets={{ top: 0, left: 0, right: 0, bottom: covered.bottom }}
      onTouchStart={() => onEvent({ type: 'touched' })}
      onRegionChangeComplete={({ latitude: lat, longitude: lng, longitudeDelta }) =>
        onEvent({ type: 'moved', camera: { lat, lng, zoom: zoomShowing(longitudeDelta, size.width) } })
      }
      onPress={({ nativeEvent: { action, coordinate } }) =>
        action !== 'marker-press' &&
        onEvent({ type: 'ground', point: { lat: coordinate.latitude, lng: coordinate.longitude } })
      }
    >
      {bundled && (
        <UrlTile
          key={bundled}
          urlTemplate={`${bundled}/{z}/{x}/{y}`}
          tileCachePath={bundled}
          offlineMode
          maximumNativeZ={ZOOM.bundled}
          tileSize={TILE_PIXELS}
          shouldReplaceMapContent
        />
      )}
      {/* No `tileCachePath` here: that cache keeps any reply, a hotel's login page too. The system's HTTP cache serves. */}
      <UrlTile
        key={layersKey}
        urlTemplate={scene.tileUrl}
        maximumNativeZ={ZOOM.max}
        tileSize={TILE_PIXELS}
        shouldReplaceMapContent={!bundled}
      />
      {scene.circles.map(({ lat, lng, radiusM }, at) => (
        <Circle
          key={`${layersKey} ${at}`}
          center={{ latitude: lat, longitude: lng }}
          radius={radiusM}
          strokeColor={colors.circle}
          fillColor={colors.circle + FAINT}
        />
      ))}
      {scene.markers.map((marker) => (
        <Marker
          key={marker.id}
          coordinate={{ latitude: marker.lat, longitude: marker.lng }}
          centerOffset={{ x: 0, y: marker.shape === 'pin' ? -POINTER_LIFT : 0 }}
          zIndex={marker.shape === 'own' ? 0 : 1}
          accessible
          accessibilityRole={marker.pressable ? 'button' : 'image'}
          accessibilityLabel={marker.label}
          onPress={() => marker.pressable && onEvent({ type: 'marker', id: marker.id })}
        >
          <MarkerFace marker={marker} />
        </Marker>
      ))}
    </AppleMap>
  );
}
