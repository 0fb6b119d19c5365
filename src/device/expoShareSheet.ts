import { shareAsync } from 'expo-sharing';

import type { ShareSheet } from './DeviceAdapters';

/** Android takes the file type from `mimeType`, iOS from the extension of `uri`. */
export const expoShareSheet: ShareSheet = {
  shareFile: (uri, mimeType) => shareAsync(uri, { mimeType }),
};
