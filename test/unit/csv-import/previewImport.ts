import { planImport } from '@/src/features/csv-import/pipeline/planImport';
import { findOpenQuestions } from '@/src/features/csv-import/pipeline/questions';
import { readCsvFiles } from '@/src/features/csv-import/pipeline/readCsvFiles';
import { readSource } from '@/src/features/csv-import/pipeline/readSource';
import { recognizeFiles } from '@/src/features/csv-import/pipeline/recognizeFiles';
import { summarizePlan } from '@/src/features/csv-import/pipeline/summarizePlan';

import { createGarageRecords, TODAY } from '../../support/factories';
import { createByteSource } from '../../support/zipArchives';

export const METRIC_UNITS = { distanceUnit: 'km', fuelUnit: 'L' };
export const US_UNITS = { distanceUnit: 'mi', fuelUnit: 'gal' };

/** Runs the pipeline up to the preview. `content` is text, bytes, or a list of lines. */
export async function previewImport(content, answers = {}, storedRecords = { vehicles: [] }) {
  const bytes = Buffer.from(Array.isArray(content) ? content.join('\n') : content);
  const document = recognizeFiles(await readCsvFiles(createByteSource(bytes)));
  const source = readSource(document, answers, { today: TODAY, groupingSeparator: ',' });
  const plan = planImport(source, answers, createGarageRecords(storedRecords));
  return {
    ...summarizePlan(plan),
    format: document.format.id,
    vehicle: plan.vehicles[0]?.vehicle,
    questions: findOpenQuestions(source, plan, answers),
    skippedRows: plan.skippedRows.map(({ row, reason }) => [row.lineNumber, reason]),
  };
}
