import { randomUUID } from 'expo-crypto';
import { Linking, Platform } from 'react-native';

import { AndroidDatePicker } from './AndroidDatePicker';
import type { DeviceAdapters } from './DeviceAdapters';
import { expoDocumentPicker } from './expoDocumentPicker';
import { createExpoFileStore } from './expoFileStore';
import { expoImageResizer } from './expoImageResizer';
import { expoPdfPrinter } from './expoPdfPrinter';
import { expoPhotoPicker } from './expoPhotoPicker';
import { getDeviceRegion } from './expoRegion';
import { expoShareSheet } from './expoShareSheet';
import { openExpoSqlConnection } from './expoSqlConnection';
import { IosDatePicker } from './IosDatePicker';

/** Adapters with different values of `storageName` share no database and no photos. */
export function createDeviceAdapters(storageName: string): DeviceAdapters {
  return {
    openSqlConnection: () => openExpoSqlConnection(storageName),
    fileStore: createExpoFileStore(storageName),
    photoPicker: expoPhotoPicker,
    imageResizer: expoImageResizer,
    shareSheet: expoShareSheet,
    documentPicker: expoDocumentPicker,
    pdfPrinter: expoPdfPrinter,
    DatePicker: Platform.OS === 'android' ? AndroidDatePicker : IosDatePicker,
    openSystemSettings: () => Linking.openSettings(),
    getCurrentTime: () => new Date(),
    generateId: randomUUID,
    region: getDeviceRegion(),
  };
}
