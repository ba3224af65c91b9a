import { launchImageLibraryAsync } from 'expo-image-picker';

const MAX_IMPORT_COUNT = 20;

/**
 * Opens the system's photo picker, which needs no permission, and returns the selected URIs. At
 * `quality: 1` both platforms copy the files without decoding them.
 */
export async function pickPhotos(): Promise<string[]> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsMultipleSelection: true,
    orderedSelection: true,
    selectionLimit: MAX_IMPORT_COUNT,
    shouldDownloadFromNetwork: true,
    quality: 1,
  });
  return assets?.map((asset) => asset.uri) ?? [];
}
