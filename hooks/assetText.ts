import { useQuery } from '@tanstack/react-query';
import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

/** The text of a file that ships in the phone app, outside its JavaScript bundle. Unset until it has been read. */
export function useAssetText(asset: number): string | undefined {
  return useQuery({
    queryKey: ['assetText', asset],
    queryFn: async () => new File((await Asset.loadAsync(asset))[0]!.localUri!).text(),
    staleTime: 'static',
  }).data;
}
