import { getDocumentAsync } from 'expo-document-picker';
import { launchImageLibraryAsync, UIImagePickerPreferredAssetRepresentationMode } from 'expo-image-picker';
import type { Picker } from '@/services/ports/system';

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
    const { assets } = await getDocumentAsync({ type, multiple: true, base64: false });
    return (assets ?? []).map(({ uri, name }) => ({ uri, name }));
  },
};
