import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Notice } from '@/components/ui/Notice';
import { space } from '@/constants/theme';
import type { LeafletMap } from './leaflet/openMap';
import type { EngineProps } from './MapEngine.types';

export function MapEngine({ scene, camera, onEvent }: EngineProps): ReactElement {
  const element = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<LeafletMap>();
  const [failed, setFailed] = useState(false);
  const report = useEffectEvent(onEvent);

  useEffect(() => {
    const container = element.current!;
    const opening = import('./leaflet/openMap').then(({ openMap }) => openMap(container, report));
    opening.then(setMap, () => setFailed(true));
    return () =>
      void opening.then(
        (opened) => opened.close(),
        () => undefined,
      );
  }, []);
  useEffect(() => map?.obey({ scene }), [map, scene]);
  useEffect(() => map?.obey({ camera }), [map, camera]);

  if (failed) {
    return (
      <View style={styles.failure}>
        <Notice tone="warning" title="The map did not load" message="Check your connection and reload the page." />
      </View>
    );
  }
  return <div ref={element} style={StyleSheet.absoluteFillObject} />;
}

const styles = StyleSheet.create({ failure: { flex: 1, justifyContent: 'center', padding: space.gutter } });
