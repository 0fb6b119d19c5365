import { printToFileAsync } from 'expo-print';

import type { PdfPrinter } from './DeviceAdapters';

export const expoPdfPrinter: PdfPrinter = {
  async printToFile(html, { width, height, margin }) {
    // Only iOS reads `margins`. Android takes them from the @page rule in `html`.
    const margins = { top: margin, right: margin, bottom: margin, left: margin };
    const { uri } = await printToFileAsync({ html, width, height, margins });
    return uri;
  },
};
