import type { ReactElement } from 'react';

import { DateRangeRows } from '@/src/components/common/form/DateRangeRows';
import { FieldRow } from '@/src/components/common/form/FieldRow';
import { ToggleRow } from '@/src/components/common/form/ToggleRow';
import { SegmentedControl } from '@/src/components/common/SegmentedControl';
import { useFormatter } from '@/src/hooks/useFormatter';
import type { Formatter } from '@/src/lib/formatter';

import { MAX_RECEIPT_COUNT, type ServiceHistoryOptions } from '../serviceHistory';

type Props = {
  options: ServiceHistoryOptions;
  receiptCount: number;
  onChange(options: ServiceHistoryOptions): void;
};

const PAPER_OPTIONS = [
  { value: 'a4', label: 'A4' },
  { value: 'letter', label: 'Letter' },
] as const;

function describeReceipts(receiptCount: number, formatter: Formatter): string {
  if (receiptCount === 0) return 'None on these services';
  const countText = formatter.formatCount(receiptCount, 'photo');
  return receiptCount > MAX_RECEIPT_COUNT
    ? `The newest ${MAX_RECEIPT_COUNT} of ${countText}. May show prices`
    : `${countText}. May show prices`;
}

export function OptionRows({ options, receiptCount, onChange }: Props): ReactElement {
  const formatter = useFormatter();
  return (
    <>
      <DateRangeRows
        value={options.dateRange}
        onChange={(dateRange) => onChange({ ...options, dateRange })}
      />
      <ToggleRow
        label="Costs"
        hint="Each service’s cost, and the total"
        value={options.includesCosts}
        onChange={(includesCosts) => onChange({ ...options, includesCosts })}
      />
      <ToggleRow
        label="Receipt photos"
        hint={describeReceipts(receiptCount, formatter)}
        value={options.includesReceipts}
        onChange={(includesReceipts) => onChange({ ...options, includesReceipts })}
      />
      <FieldRow label="Paper">
        <SegmentedControl
          label="Paper"
          options={PAPER_OPTIONS}
          value={options.paperSize}
          onChange={(paperSize) => onChange({ ...options, paperSize })}
        />
      </FieldRow>
    </>
  );
}
