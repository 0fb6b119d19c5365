import { randomUUID } from 'expo-crypto';

import type { DeviceAdapters } from '@/src/device/DeviceAdapters';
import { getDeviceRegion } from '@/src/device/expoRegion';
import { openExpoSqlConnection } from '@/src/device/expoSqlConnection';

import { BrowserDatePicker } from './BrowserDatePicker';
import { browserFileStore } from './browserFileStore';
import { browserImageResizer } from './browserImageResizer';
import { browserDocumentPicker, browserPhotoPicker } from './browserPickers';
import { browserPdfPrinter, browserShareSheet } from './browserSharing';

export function createBrowserAdapters(storageName: string): DeviceAdapters {
  return {
    openSqlConnection: () => openExpoSqlConnection(storageName),
    fileStore: browserFileStore,
    photoPicker: browserPhotoPicker,
    imageResizer: browserImageResizer,
    shareSheet: browserShareSheet,
    documentPicker: browserDocumentPicker,
    pdfPrinter: browserPdfPrinter,
    DatePicker: BrowserDatePicker,
    openSystemSettings: async () => window.alert('On a phone, this opens the system settings.'),
    getCurrentTime: () => new Date(),
    generateId: randomUUID,
    region: getDeviceRegion(),
  };
}
