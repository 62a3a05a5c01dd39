/** MapKit reads tiles only from files, so on iOS the bundled ones are laid out in the cache folder. */
import { Directory, File, Paths } from 'expo-file-system';
import dark from '@/assets/generated/tiles-dark';
import light from '@/assets/generated/tiles-light';
import type { TileTheme } from '@/domain/tiles';

const PICTURES: Record<TileTheme, Record<string, string>> = { dark, light };

const unpacked = new Set<TileTheme>();

/** Gives the address of a folder of `z/x/y` files. It is written once a run, so an update or a cut write cannot linger. */
export async function unpackTiles(theme: TileTheme): Promise<string> {
  const folder = new Directory(Paths.cache, 'tiles', theme);
  if (!unpacked.has(theme) || !folder.exists) {
    for (const [key, base64] of Object.entries(PICTURES[theme])) {
      const file = new File(folder, key);
      file.create({ intermediates: true, overwrite: true });
      file.write(base64, { encoding: 'base64' });
    }
    unpacked.add(theme);
  }
  return folder.uri.replace(/\/$/, '');
}
