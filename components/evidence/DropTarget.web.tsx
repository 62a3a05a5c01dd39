import { useState, type DragEvent, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { radius, space } from '@/constants/theme';
import { makeStyles } from '@/hooks/theme';
import type { DropTargetProps } from './DropTarget.types';

const FILL = { display: 'flex', flex: 1, flexDirection: 'column', minHeight: 0, position: 'relative' } as const;

const carriesFiles = (event: DragEvent): boolean => event.dataTransfer.types.includes('Files');

export function DropTarget({ onFiles, children }: DropTargetProps): ReactElement {
  const styles = useStyles();
  const [over, setOver] = useState(false);

  // Left to itself, the browser would open a dropped file in place of the app.
  function hover(event: DragEvent): void {
    if (!carriesFiles(event)) return;
    event.preventDefault();
    event.dataTransfer.dropEffect = onFiles ? 'copy' : 'none';
    setOver(Boolean(onFiles));
  }
  function leave({ currentTarget, relatedTarget }: DragEvent): void {
    if (!currentTarget.contains(relatedTarget as Node | null)) setOver(false);
  }
  function drop(event: DragEvent): void {
    if (!carriesFiles(event)) return;
    event.preventDefault();
    setOver(false);
    onFiles?.(Array.from(event.dataTransfer.files, (file) => ({ uri: URL.createObjectURL(file), name: file.name })));
  }

  return (
    <div style={FILL} onDragOver={hover} onDragLeave={leave} onDrop={drop}>
      {children}
      {over && (
        <View style={styles.veil}>
          <View style={styles.invitation}>
            <IconTile icon="cloud-upload-outline" size={64} />
            <Text variant="dialogTitle">Drop to add as evidence</Text>
            <Text color="muted">Photos and PDF files</Text>
          </View>
        </View>
      )}
    </div>
  );
}

const useStyles = makeStyles((t) => ({
  veil: {
    ...StyleSheet.absoluteFillObject,
    zIndex: 2,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: t.colors.scrim,
    pointerEvents: 'none',
  },
  invitation: {
    alignItems: 'center',
    gap: space.sm,
    padding: space.section * 2,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderRadius: radius.sheet,
    borderColor: t.colors.accent,
    backgroundColor: t.colors.card,
  },
}));
