/** Android's map: Leaflet in a WebView, since react-native-maps would need a Google key there. */
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import mapPage from '@/assets/generated/mapPage.html';
import { BundledPage, type PageHandle } from './BundledPage';
import type { EngineProps, MapEvent, PageCommand } from './MapEngine.types';

export function MapEngine({ scene, camera, onEvent }: EngineProps): ReactElement {
  const [page, setPage] = useState<PageHandle<PageCommand> | null>(null);
  useEffect(() => page?.send({ scene }), [page, scene]);
  useEffect(() => page?.send({ camera }), [page, camera]);

  return (
    <BundledPage<PageCommand, MapEvent>
      asset={mapPage}
      onConnect={setPage}
      onMessage={onEvent}
      style={StyleSheet.absoluteFill}
    />
  );
}
