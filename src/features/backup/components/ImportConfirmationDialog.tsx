import type { ReactElement } from 'react';
import { View } from 'react-native';

import { QuestionDialog } from '@/src/components/common/dialog/QuestionDialog';
import { Notice } from '@/src/components/common/Notice';
import { convertToLocalDate } from '@/src/domain/localDate';
import { useFormatter } from '@/src/hooks/useFormatter';
import { formatDate } from '@/src/lib/dateFormatting';

import type { RestorePlan } from '../restoreBackup';
import { CountRow } from './CountRow';

type Props = { plan: RestorePlan; onClose(isConfirmed: boolean): void };

export function ImportConfirmationDialog({ plan, onClose }: Props): ReactElement {
  const formatter = useFormatter();
  const { backup, addedCount, replacedCount, missingPhotoCount, skippedPhotoIds } = plan;
  const exportDate = formatDate(convertToLocalDate(new Date(backup.exportedAt)));
  const vehicleCount = formatter.formatCount(backup.records.vehicles.length, 'vehicle');
  return (
    <QuestionDialog
      title="Import this backup?"
      message={`${vehicleCount} · Made ${exportDate}`}
      confirmLabel={replacedCount > 0 ? 'Replace' : 'Import'}
      confirmStyle={replacedCount > 0 ? 'destructive' : 'default'}
      onClose={onClose}
    >
      <View className="gap-2 px-5 pb-5">
        <CountRow
          countsByLabel={{
            Added: addedCount,
            Replaced: replacedCount,
            Photos: plan.photoFiles.length,
          }}
        />
        {replacedCount > 0 && (
          <Notice
            icon="warning-outline"
            tone="warning"
            message={`${formatter.formatCount(replacedCount, 'record')} on this phone will be replaced by the backup’s version.`}
          />
        )}
        {plan.changedSettings !== null && !plan.isGarageEmpty && (
          <Notice icon="options-outline" message="The backup’s settings will replace yours." />
        )}
        {missingPhotoCount > 0 && (
          <Notice
            icon="images-outline"
            message={`This file lacks ${formatter.formatCount(missingPhotoCount, 'photo')}, which will show as missing.`}
          />
        )}
        {skippedPhotoIds.size > 0 && (
          <Notice
            icon="images-outline"
            message={`${formatter.formatCount(skippedPhotoIds.size, 'photo')} will be left out where a record has no room for more.`}
          />
        )}
      </View>
    </QuestionDialog>
  );
}
