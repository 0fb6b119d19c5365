import type { DeviceAdapters } from '@/src/device/DeviceAdapters';
import { shareExportFile } from '@/src/features/export/shareExportFile';
import type { Formatter } from '@/src/lib/formatter';
import type { ProgressCallback } from '@/src/lib/progress';

import { renderDocument } from './document/renderDocument';
import { embedPhotos } from './embedPhotos';
import { PAGE_LAYOUTS } from './paper';
import type { ServiceHistory } from './serviceHistory';

/** The progress at which the photos are embedded and printing starts. */
const PRINT_START_PROGRESS = 0.8;

/** Prints `history` to a PDF and opens the share sheet. */
export async function shareServiceHistory(
  adapters: DeviceAdapters,
  history: ServiceHistory,
  formatter: Formatter,
  onProgress: ProgressCallback,
): Promise<void> {
  const photos = await embedPhotos(adapters, history, (fraction) =>
    onProgress(fraction * PRINT_START_PROGRESS),
  );
  const markup = renderDocument(history, photos, formatter);
  const pageLayout = PAGE_LAYOUTS[history.options.paperSize];

  await shareExportFile(adapters, {
    nameParts: [history.vehicle.name, 'service history', history.today],
    extension: 'pdf',
    async writeFile(uri) {
      onProgress(PRINT_START_PROGRESS);
      const printedUri = await adapters.pdfPrinter.printToFile(markup, pageLayout);
      await adapters.fileStore.moveFile(printedUri, uri);
      onProgress(1);
    },
  });
}
