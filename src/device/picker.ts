import { randomUUID } from 'expo-crypto';
import { getDocumentAsync } from 'expo-document-picker';
import { cacheDirectory, copyAsync, makeDirectoryAsync } from 'expo-file-system/legacy';
import { launchImageLibraryAsync, UIImagePickerPreferredAssetRepresentationMode } from 'expo-image-picker';
import { Platform } from 'react-native';
import type { Picker } from '@/services/ports/system';

// `File.copy` trusts the source's size, so it makes an empty file of one that a storage app streams.
async function copyToCache(from: string) {
  const folder = `${cacheDirectory}DocumentPicker`;
  const to = `${folder}/${randomUUID()}.zip`;
  await makeDirectoryAsync(folder, { intermediates: true });
  await copyAsync({ from, to });
  return to;
}

export const picker: Picker = {
  async pickImages({ multiple }) {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: multiple,
      orderedSelection: true,
      // With these two the file is copied as it is, undecoded, with the capture time in its EXIF.
      quality: 1,
      preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Current,
    });
    return (assets ?? []).map(({ uri, fileName }) => ({
      uri,
      name: fileName ?? uri.slice(uri.lastIndexOf('/') + 1),
    }));
  },
  async pickArchives() {
    // Storage apps disagree about a ZIP's type.
    const type = ['application/zip', 'application/x-zip-compressed', 'application/octet-stream'];
    // Android's picker would copy on the main thread, where a large backup gets the app closed as frozen.
    const copyToCacheDirectory = Platform.OS !== 'android';
    const { assets } = await getDocumentAsync({ type, multiple: true, base64: false, copyToCacheDirectory });
    return Promise.all(
      (assets ?? []).map(async ({ uri, name }) => ({
        uri: copyToCacheDirectory ? uri : await copyToCache(uri),
        name,
      })),
    );
  },
};
