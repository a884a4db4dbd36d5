import { getDocumentAsync } from 'expo-document-picker';
import { launchImageLibraryAsync, UIImagePickerPreferredAssetRepresentationMode } from 'expo-image-picker';
import type { Picker } from '@/services/ports/system';

export const picker: Picker = {
  async pickImages({ multiple }) {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: multiple,
      orderedSelection: true,
      // At full quality the bytes are copied as they are, with the capture time in their EXIF.
      quality: 1,
      // iOS then hands over a JPEG in place of HEIC.
      preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
    });
    return (assets ?? []).map(({ uri, fileName }) => ({
      uri,
      name: fileName ?? uri.slice(uri.lastIndexOf('/') + 1),
    }));
  },
  async pickArchives() {
    // Storage apps disagree about a ZIP's type.
    const type = ['application/zip', 'application/x-zip-compressed', 'application/octet-stream'];
    const { assets } = await getDocumentAsync({ type, multiple: true, base64: false });
    return (assets ?? []).map(({ uri, name }) => ({ uri, name }));
  },
};
