import { getDocumentAsync } from 'expo-document-picker';

import type { DocumentPicker } from './DeviceAdapters';

export const expoDocumentPicker: DocumentPicker = {
  async pickDocument() {
    // Android providers report inconsistent MIME types for CSV, JSON and ZIP, so none is filtered.
    const result = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
    const asset = result.assets?.[0];
    return asset ? { uri: asset.uri, name: asset.name } : null;
  },
};
