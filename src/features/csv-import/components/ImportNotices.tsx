import type { ReactElement } from 'react';

import { Notice } from '@/src/components/common/Notice';
import { LIMITS } from '@/src/domain/entities';
import { useFormatter } from '@/src/hooks/useFormatter';

import type { ImportPlan } from '../pipeline/planImport';

type Props = { plan: ImportPlan; outOfOrderCount: number; onOpenSkippedRows(): void };

export function ImportNotices({
  plan: { vehicles, skippedRows },
  outOfOrderCount,
  onOpenSkippedRows,
}: Props): ReactElement {
  const formatter = useFormatter();
  const duplicateCount = vehicles.reduce((sum, vehicle) => sum + vehicle.duplicateCount, 0);
  const truncatedCount = vehicles.reduce((sum, vehicle) => sum + vehicle.truncatedNoteCount, 0);
  const rejectedCount = skippedRows.length - duplicateCount;
  return (
    <>
      {rejectedCount > 0 && (
        <Notice
          icon="warning-outline"
          tone="warning"
          message={`${formatter.formatCount(rejectedCount, 'row')} will be left out.`}
          action={{ label: 'See which and why', onPress: onOpenSkippedRows }}
        />
      )}
      {outOfOrderCount > 0 && (
        <Notice
          icon="speedometer-outline"
          tone="warning"
          message={`Odometer out of order: ${formatter.formatCount(outOfOrderCount, 'reading')} would be lower than the one before. Check the vehicle and the dates.`}
        />
      )}
      {duplicateCount > 0 && (
        <Notice
          icon="checkmark-done-outline"
          tone="success"
          message={`${formatter.formatCount(duplicateCount, 'record is', 'records are')} already in Brimlog.`}
          action={{ label: 'See which', onPress: onOpenSkippedRows }}
        />
      )}
      {truncatedCount > 0 && (
        <Notice
          icon="cut-outline"
          tone="warning"
          message={`${formatter.formatCount(truncatedCount, 'note')} will be cut to ${formatter.formatNumber(LIMITS.notesLength)} characters.`}
        />
      )}
    </>
  );
}
