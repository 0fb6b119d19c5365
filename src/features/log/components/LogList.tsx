import { FlashList, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';

import { SectionHeading } from '@/src/components/common/SectionHeading';
import { FLOATING_PILL_CLEARANCE } from '@/src/constants/layout';
import type { LogRecord } from '@/src/domain/logRecords';
import { ReminderOffers } from '@/src/features/reminders/components/ReminderOffers';
import { useFormatter } from '@/src/hooks/useFormatter';
import { formatMonthYear } from '@/src/lib/dateFormatting';
import { useRootNavigation } from '@/src/navigation/routes';
import { useVehicleLog } from '@/src/providers/VehicleLogProvider';

import type { LogRow } from '../logRows';
import { RecordRow } from './RecordRow';

type Props = { rows: LogRow[]; savedEntryId?: string; ref: Ref<FlashListRef<LogRow>> };

function getRowKey(row: LogRow): string {
  return row.kind === 'month' ? row.monthStart : `${row.kind}/${row.entry.id}`;
}

export function LogList({ rows, savedEntryId, ref }: Props): ReactElement {
  const navigation = useRootNavigation();
  const formatter = useFormatter();
  const { vehicle, intervalsByEntryId, getPhotos } = useVehicleLog();

  function openRecord({ kind, entry }: LogRecord): void {
    navigation.navigate('RecordDetail', { kind, entryId: entry.id });
  }

  function renderRow({ item: row }: { item: LogRow }): ReactElement {
    if (row.kind === 'month') {
      return (
        <SectionHeading
          title={formatMonthYear(row.monthStart)}
          detail={formatter.formatMoney(row.totalCost)}
        />
      );
    }
    return (
      <>
        <RecordRow
          record={row}
          units={vehicle}
          interval={row.kind === 'fuel' ? intervalsByEntryId.get(row.entry.id) : undefined}
          photoCount={getPhotos(row.kind, row.entry.id).length}
          onPress={openRecord}
        />
        {row.kind === 'service' && row.entry.id === savedEntryId && (
          <ReminderOffers
            key={savedEntryId}
            service={row.entry}
            className="border-b border-border px-4 py-3"
          />
        )}
      </>
    );
  }

  return (
    <FlashList
      ref={ref}
      data={rows}
      renderItem={renderRow}
      keyExtractor={getRowKey}
      getItemType={(row) => row.kind}
      contentContainerStyle={{ paddingBottom: FLOATING_PILL_CLEARANCE }}
      // With the default, a row added at the top would stay above the visible area.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
    />
  );
}
