import { useEffect, useState } from 'react';
import type { TileTheme } from '@/domain/tiles';
import { unpackTiles } from '@/services/bundledTiles';

/** Null until the tiles are in place, and on a full disk: the map then has the server's alone. */
export function useBundledTileFolder(theme: TileTheme): string | null {
  const [folder, setFolder] = useState<string | null>(null);
  useEffect(() => void unpackTiles(theme).then(setFolder, () => setFolder(null)), [theme]);
  return folder;
}
