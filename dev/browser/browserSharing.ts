import type { PdfPrinter, ShareSheet } from '@/src/device/DeviceAdapters';

import { getFileName, readBlob, writeCacheFile } from './browserFileStore';

/** A web page cannot print to a file, so the output is the HTML that a phone would print. */
export const browserPdfPrinter: PdfPrinter = {
  printToFile: (html) => writeCacheFile(new Blob([html], { type: 'text/html' })),
};

/** Downloads the file. The output of browserPdfPrinter is named `<name>.pdf.html`. */
export const browserShareSheet: ShareSheet = {
  async shareFile(uri) {
    const blob = await readBlob(uri);
    const link = document.createElement('a');
    link.href = URL.createObjectURL(blob);
    link.download = getFileName(uri) + (blob.type === 'text/html' ? '.html' : '');
    link.click();
  },
};
