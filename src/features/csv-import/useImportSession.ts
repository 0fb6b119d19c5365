import { useMemo, useState } from 'react';

import type { GarageRecords } from '@/src/domain/entities';
import { useAdapters } from '@/src/providers/ServicesProvider';
import { useToday } from '@/src/providers/TodayProvider';

import type { DateOrder } from './parsing/dateColumn';
import type { RecordUnits } from './pipeline/convertRecord';
import {
  type ImportPlan,
  type PlanAnswers,
  planImport,
  type VehicleTarget,
} from './pipeline/planImport';
import { findOpenQuestions, type OpenQuestions } from './pipeline/questions';
import { type ImportSource, readSource, type SourceAnswers } from './pipeline/readSource';
import type { ImportDocument } from './pipeline/recognizeFiles';
import type { ColumnField } from './spreadsheet/columnFields';
import { assignColumn } from './spreadsheet/columnMatching';

/** `garage` is the stored data at the time that the file was picked. */
export type PickedImport = { document: ImportDocument; garage: GarageRecords };

export type ImportSession = {
  source: ImportSource;
  plan: ImportPlan;
  questions: OpenQuestions;
  dateOrder: DateOrder | undefined;
  setDateOrder(dateOrder: DateOrder): void;
  setColumn(field: ColumnField, columnIndex: number | null): void;
  setUnits(units: Partial<RecordUnits>): void;
  setTarget(sourceKey: string, target: VehicleTarget): void;
};

/** Holds the owner's answers, and repeats only the pipeline steps that an answer affects. */
export function useImportSession({ document, garage }: PickedImport): ImportSession {
  const today = useToday();
  const { groupingSeparator } = useAdapters().region;
  const [sourceAnswers, setSourceAnswers] = useState<SourceAnswers>({});
  const [planAnswers, setPlanAnswers] = useState<PlanAnswers>({});

  const { distanceUnit } = planAnswers;
  const source = useMemo(
    () => readSource(document, { distanceUnit, ...sourceAnswers }, { today, groupingSeparator }),
    [document, sourceAnswers, distanceUnit, today, groupingSeparator],
  );
  const plan = useMemo(
    () => planImport(source, planAnswers, garage),
    [source, planAnswers, garage],
  );

  return {
    source,
    plan,
    questions: findOpenQuestions(source, plan, sourceAnswers),
    dateOrder: sourceAnswers.dateOrder,
    setDateOrder: (dateOrder) => setSourceAnswers((answers) => ({ ...answers, dateOrder })),
    setColumn: (field, columnIndex) =>
      setSourceAnswers((answers) => ({
        ...answers,
        columns: assignColumn(answers.columns ?? {}, field, columnIndex),
      })),
    setUnits: (units) => setPlanAnswers((answers) => ({ ...answers, ...units })),
    setTarget: (sourceKey, target) =>
      setPlanAnswers((answers) => ({
        ...answers,
        targets: new Map(answers.targets).set(sourceKey, target),
      })),
  };
}
