import { type ReactElement, useState } from 'react';

import type { DateRange, LocalDate } from '@/src/domain/localDate';
import { useDialogs } from '@/src/hooks/useDialogs';
import { useToday } from '@/src/providers/TodayProvider';

import { DateRow } from './DateRow';
import { PickerRow } from './PickerRow';

type Props = {
  /** Null stands for all dates. */
  value: DateRange | null;
  onChange(range: DateRange | null): void;
};

const ALL_TIME_LABEL = 'All time';
const CUSTOM_LABEL = 'Custom range';

function getRangesByLabel(today: LocalDate): Record<string, DateRange | null> {
  const year = Number(today.slice(0, 4));
  const lastYear = year - 1;
  return {
    [ALL_TIME_LABEL]: null,
    [`This year (${year})`]: { startDate: `${year}-01-01`, endDate: `${year}-12-31` },
    [`Last year (${lastYear})`]: { startDate: `${lastYear}-01-01`, endDate: `${lastYear}-12-31` },
    [CUSTOM_LABEL]: { startDate: `${year}-01-01`, endDate: today },
  };
}

/** Chooses a date range. Moving one bound past the other moves both, so the range is always valid. */
export function DateRangeRows({ value, onChange }: Props): ReactElement {
  const rangesByLabel = getRangesByLabel(useToday());
  const { requestChoice } = useDialogs();
  const [selectedLabel, setSelectedLabel] = useState(value ? CUSTOM_LABEL : ALL_TIME_LABEL);

  async function chooseRange(): Promise<void> {
    const chosenLabel = await requestChoice({
      title: 'Dates',
      choices: Object.keys(rangesByLabel).map((label) => ({ value: label, label })),
      selectedValue: selectedLabel,
    });
    if (chosenLabel === null || chosenLabel === selectedLabel) return;
    setSelectedLabel(chosenLabel);
    onChange(rangesByLabel[chosenLabel] ?? null);
  }

  return (
    <>
      <PickerRow label="Dates" value={selectedLabel} onPress={chooseRange} />
      {value && selectedLabel === CUSTOM_LABEL && (
        <>
          <DateRow
            label="From"
            value={value.startDate}
            onChange={(date) =>
              onChange({ startDate: date, endDate: date > value.endDate ? date : value.endDate })
            }
          />
          <DateRow
            label="To"
            value={value.endDate}
            onChange={(date) =>
              onChange({
                startDate: date < value.startDate ? date : value.startDate,
                endDate: date,
              })
            }
          />
        </>
      )}
    </>
  );
}
