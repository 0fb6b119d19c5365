import type { ReactElement } from 'react';

import { FieldRow } from '@/src/components/common/form/FieldRow';
import { PickerRow } from '@/src/components/common/form/PickerRow';
import { SectionHeading } from '@/src/components/common/SectionHeading';
import { SegmentedControl } from '@/src/components/common/SegmentedControl';
import { DISTANCE_UNITS } from '@/src/domain/units';
import { formatDate } from '@/src/lib/dateFormatting';
import { useToday } from '@/src/providers/TodayProvider';

import { type DateOrder, parseDate } from '../parsing/dateColumn';
import type { SourceFuelUnit } from '../parsing/unitNames';
import type { ImportSession } from '../useImportSession';

type Props = { session: ImportSession; onOpenColumns(): void };

const DISTANCE_OPTIONS = DISTANCE_UNITS.map((unit) => ({ value: unit, label: unit }));
const FUEL_OPTIONS: { value: SourceFuelUnit; label: string }[] = [
  { value: 'gal', label: 'US gal' },
  { value: 'L', label: 'Litres' },
  { value: 'ukGal', label: 'UK gal' },
  { value: 'kWh', label: 'kWh' },
];
const DATE_ORDER_LABELS: Record<DateOrder, string> = {
  dmy: 'Day first',
  mdy: 'Month first',
  ymd: 'Year first',
};

/** One row for each thing that the file leaves open. A row is highlighted until it is answered. */
export function FileQuestions({ session, onOpenColumns }: Props): ReactElement | null {
  const today = useToday();
  const { questions, dateOrder, setUnits } = session;
  const { ambiguousDates, columnMatching } = session.source;
  const { distanceUnit, fuelUnit } = session.plan.openUnits;
  if (!ambiguousDates && !columnMatching && distanceUnit === undefined && fuelUnit === undefined) {
    return null;
  }

  const exampleText = ambiguousDates?.example ?? '';
  const exampleDate = dateOrder && parseDate(exampleText, dateOrder, today);
  const matchedIndexes = Object.values(columnMatching?.columns ?? {}).filter(Number.isInteger);
  return (
    <>
      <SectionHeading title="In this file" />
      {columnMatching && (
        <PickerRow
          label="Columns"
          value={`${matchedIndexes.length} of ${columnMatching.profiles.length} matched`}
          hint={questions.columns}
          isOpen={questions.columns !== undefined}
          onPress={onOpenColumns}
        />
      )}
      {distanceUnit !== undefined && (
        <FieldRow label="Distance" hint={questions.distanceUnit} isFocused={distanceUnit === null}>
          <SegmentedControl
            label="Distance unit"
            options={DISTANCE_OPTIONS}
            value={distanceUnit}
            onChange={(unit) => setUnits({ distanceUnit: unit })}
          />
        </FieldRow>
      )}
      {fuelUnit !== undefined && (
        <FieldRow label="Fuel" hint={questions.fuelUnit} isFocused={fuelUnit === null}>
          <SegmentedControl
            label="Fuel unit"
            options={FUEL_OPTIONS}
            value={fuelUnit}
            onChange={(unit) => setUnits({ fuelUnit: unit })}
          />
        </FieldRow>
      )}
      {ambiguousDates && (
        <FieldRow
          label="Dates"
          hint={exampleDate ? `${exampleText} is ${formatDate(exampleDate)}` : questions.dateOrder}
          isFocused={questions.dateOrder !== undefined}
        >
          <SegmentedControl
            label="Date order"
            options={ambiguousDates.orders.map((order) => ({
              value: order,
              label: DATE_ORDER_LABELS[order],
            }))}
            value={dateOrder ?? null}
            onChange={session.setDateOrder}
          />
        </FieldRow>
      )}
    </>
  );
}
