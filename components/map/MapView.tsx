import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { MapEngine } from '@/components/map/MapEngine';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { radius, space } from '@/constants/theme';
import type { Point } from '@/domain/geo';
import type { Size } from '@/domain/imageHeader';
import { ATTRIBUTION, SHORT_ATTRIBUTION, ZOOM } from '@/domain/tiles';
import { makeStyles } from '@/hooks/theme';
import { cameraFraming, clampZoom, type Covered, type MapCamera } from '@/utils/mapCamera';
import type { MapEvent } from './MapEngine.types';
import { useScene, type MapContent } from './scene';

export type { MapPin } from './scene';

export interface MapHandle {
  /** Frames the points, going at least as close as `minZoom`. */
  show(points: Point[], minZoom?: number): void;
}

interface Props extends MapContent {
  /** What stays framed until the user touches the map. By default the pins and the circle. */
  opening?: Point[];
  covered?: Covered;
  /** A tap on the ground, or Enter for the centre. */
  onPlace?: (point: Point) => void;
  onMove?: (camera: MapCamera, size: Size) => void;
  /** Buttons below those for zooming. */
  controls?: ReactNode;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<MapHandle>;
}

const UNCOVERED = { top: 0, bottom: 0 };
/** With less height than this in the clear, the buttons lie in a row. */
const COLUMN_ROOM = 250;
/** That row, with the attribution under it. */
const ROW_HEIGHT = 84;
const CONTIGUOUS_US = [
  { lat: 47, lng: -117 },
  { lat: 28, lng: -75 },
];
/** How close a map opens: with a town's name in sight, and offline while the bundled tiles still read as a map. */
const OPENING_ZOOM = { online: ZOOM.max - 1, offline: ZOOM.bundled + 2 };

/** The app's one map, on whichever engine the platform has. */
export function MapView({ style, ...props }: Props): ReactElement {
  const styles = useStyles();
  const [size, setSize] = useState<Size>();
  return (
    <View
      style={[styles.frame, props.still ? styles.still : styles.filling, style]}
      // A screen that is hidden behind another has no size, and keeps its map.
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && layout.height > 0 && setSize(layout)}
      testID="map"
    >
      {size && <SizedMap {...props} size={size} />}
    </View>
  );
}

function SizedMap({ ref, size, covered = UNCOVERED, ...props }: Props & { size: Size }): ReactElement {
  const { pins, circle, still, opening = circle ? [...pins, circle] : pins } = props;
  const styles = useStyles();
  const scene = useScene(props);
  const [openingZoom] = useState(scene.online ? OPENING_ZOOM.online : OPENING_ZOOM.offline);
  const inRow = !still && size.height - covered.top - covered.bottom < COLUMN_ROOM;
  const hidden = { ...covered, bottom: covered.bottom + (inRow ? ROW_HEIGHT : 0) };
  const { lat, lng, zoom } = cameraFraming(opening.length > 0 ? opening : CONTIGUOUS_US, size, hidden, openingZoom);
  const framed = useMemo(() => ({ lat, lng, zoom }), [lat, lng, zoom]);
  const [chosen, setChosen] = useState<MapCamera>();
  const seen = useRef(framed);

  // An engine reports a resize before the new size is known here.
  const resized = useEffectEvent(() => props.onMove?.(seen.current, size));
  useEffect(() => resized(), [size]);

  useImperativeHandle(ref, () => ({
    show(points, minZoom = ZOOM.min) {
      const camera = cameraFraming(points, size, hidden, Math.max(OPENING_ZOOM.online, minZoom));
      setChosen({ ...camera, zoom: Math.max(camera.zoom, minZoom) });
    },
  }));

  function zoomBy(steps: number): void {
    seen.current = { ...seen.current, zoom: clampZoom(Math.round(seen.current.zoom) + steps) };
    setChosen(seen.current);
  }

  function onEvent(event: MapEvent): void {
    if (event.type === 'touched') setChosen((camera) => camera ?? framed);
    if (event.type === 'marker') props.onPinPress?.(event.id);
    if (event.type === 'ground') props.onPlace?.(event.point);
    if (event.type === 'moved') {
      seen.current = event.camera;
      props.onMove?.(event.camera, size);
    }
  }

  return (
    <>
      <MapEngine scene={scene} camera={chosen ?? framed} size={size} covered={covered} onEvent={onEvent} />
      <View style={[styles.corner, { bottom: covered.bottom }]}>
        {!still && (
          <View style={[styles.controls, inRow && styles.row]}>
            <IconButton icon="add" label="Zoom in" onPress={() => zoomBy(1)} />
            <IconButton icon="remove" label="Zoom out" onPress={() => zoomBy(-1)} />
            {props.controls}
          </View>
        )}
        <Text variant="meta" maxFontSizeMultiplier={1.2} style={styles.attribution}>
          {still ? SHORT_ATTRIBUTION : ATTRIBUTION}
        </Text>
      </View>
    </>
  );
}

const useStyles = makeStyles((t) => ({
  frame: { overflow: 'hidden', backgroundColor: t.colors.page },
  filling: { flexGrow: 1 },
  still: { height: 160, borderRadius: radius.input, borderWidth: 1, borderColor: t.colors.edge, pointerEvents: 'none' },
  corner: { position: 'absolute', left: 0, right: 0, alignItems: 'flex-end', pointerEvents: 'box-none' },
  controls: { gap: space.sm, marginRight: space.lg, marginBottom: space.xs },
  row: { flexDirection: 'row' },
  attribution: {
    margin: space.xs,
    paddingHorizontal: space.xs,
    borderRadius: space.xs,
    fontSize: 9,
    lineHeight: 14,
    backgroundColor: t.colors.dock,
  },
}));
