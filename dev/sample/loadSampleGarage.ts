import type { Repository } from '@/src/database/Repository';
import type { DeviceAdapters } from '@/src/device/DeviceAdapters';
import { convertToLocalDate } from '@/src/domain/localDate';

import { generateSampleGarage } from './generateSampleGarage';
import { writeSamplePhotoFiles } from './samplePhotos';

/** Adds the sample vehicles. Their ids are stable, so a second call adds nothing. */
export async function loadSampleGarage(
  repository: Repository,
  adapters: Pick<DeviceAdapters, 'fileStore' | 'getCurrentTime'>,
): Promise<void> {
  const today = convertToLocalDate(adapters.getCurrentTime());
  await writeSamplePhotoFiles(adapters.fileStore);
  await repository.importRecords(generateSampleGarage(today));
}
