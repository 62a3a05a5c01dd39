import type { ReactElement } from 'react';
import { Image, View } from 'react-native';
import { radius } from '@/constants/theme';
import type { Point } from '@/domain/geo';
import { TILE_POINTS, tileKey } from '@/domain/tiles';
import { useOnline } from '@/hooks/network';
import { useSession } from '@/hooks/session';
import { makeStyles, useTheme } from '@/hooks/theme';
import { clampZoom, shareDown } from '@/utils/mapCamera';
import { FixMark } from './FixMark';

const THUMBNAIL_SIDE = 64;
const EQUATOR_M = 40_075_017;

/** The one or two tiles, along one axis, that a thumbnail starting here touches. */
const tilesFrom = (start: number): number[] => [
  ...new Set([start, start + THUMBNAIL_SIDE].map((edge) => Math.floor(edge / TILE_POINTS))),
];

/** A crop of the map's tiles around a fix. A job shows dozens, so none has a map engine behind it. */
export function MapThumbnail({ at, accuracyM }: { at: Point; accuracyM: number }): ReactElement {
  const styles = useStyles();
  const tiles = `${useSession().serverUrl}/tiles/${useTheme().scheme}`;
  const online = useOnline();
  const latitude = (at.lat * Math.PI) / 180;
  const reachAtZoomZero = (accuracyM / (EQUATOR_M * Math.cos(latitude))) * TILE_POINTS;
  const z = clampZoom(Math.floor(Math.log2(THUMBNAIL_SIDE / 2 / reachAtZoomZero)));
  const across = 2 ** z;
  const left = Math.round((at.lng / 360 + 0.5) * across * TILE_POINTS - THUMBNAIL_SIDE / 2);
  const top = Math.round(shareDown(at.lat) * across * TILE_POINTS - THUMBNAIL_SIDE / 2);
  const shown = online ? tilesFrom(left).flatMap((x) => tilesFrom(top).map((y) => ({ z, x, y }))) : [];
  return (
    <View aria-hidden testID="map-thumbnail" style={styles.frame}>
      {shown.map((tile) => (
        <Image
          key={tileKey(tile)}
          source={{ uri: `${tiles}/${tileKey(tile)}.png` }}
          style={[styles.tile, { left: tile.x * TILE_POINTS - left, top: tile.y * TILE_POINTS - top }]}
        />
      ))}
      <FixMark reach={Math.min(reachAtZoomZero * across, THUMBNAIL_SIDE)} />
    </View>
  );
}

const useStyles = makeStyles((t) => ({
  frame: {
    width: THUMBNAIL_SIDE,
    height: THUMBNAIL_SIDE,
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: radius.input,
    borderColor: t.colors.edge,
    backgroundColor: t.colors.page,
  },
  tile: { position: 'absolute', width: TILE_POINTS, height: TILE_POINTS },
}));
