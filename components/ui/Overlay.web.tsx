import { createContext, use, useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { space } from '@/constants/theme';
import { makeStyles } from '@/hooks/theme';
import type { OverlayProps } from './Overlay.types';

/** Tells the overlay beneath that another lies over it. A screen reader is shown only the top one. */
const CoverContext = createContext<((covered: boolean) => void) | null>(null);

/** The web's own modal traps focus and closes on Escape; react-native-modal logs an error in browsers. */
export function Overlay({ visible, label, placement, onClose, onClosed, children }: OverlayProps): ReactElement | null {
  const styles = useStyles();
  const wasVisible = useRef(visible);
  const closed = useEffectEvent(() => onClosed?.());
  useEffect(() => {
    if (wasVisible.current && !visible) closed();
    wasVisible.current = visible;
  }, [visible]);

  const [covered, setCovered] = useState(false);
  const cover = use(CoverContext);
  useEffect(() => {
    if (!visible || !cover) return;
    cover(true);
    return () => cover(false);
  }, [visible, cover]);

  if (!visible) return null;
  return (
    <Modal transparent aria-label={label} aria-hidden={covered} onRequestClose={onClose}>
      <View style={[styles.frame, styles[placement]]}>
        <div aria-hidden onClick={onClose} style={StyleSheet.absoluteFillObject} />
        <CoverContext value={setCovered}>{children}</CoverContext>
      </View>
    </Modal>
  );
}

const useStyles = makeStyles((t) => ({
  frame: { flex: 1, alignItems: 'center', backgroundColor: t.colors.scrim },
  bottom: { justifyContent: 'flex-end', paddingTop: space.section * 2 },
  center: { justifyContent: 'center', padding: space.gutter },
}));
