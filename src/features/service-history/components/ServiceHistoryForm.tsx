import { type ReactElement, useState } from 'react';

import { Button } from '@/src/components/common/Button';
import { CancelableProgress } from '@/src/components/common/CancelableProgress';
import { FormLayout } from '@/src/components/common/form/FormLayout';
import { PickerRow } from '@/src/components/common/form/PickerRow';
import type { Vehicle } from '@/src/domain/entities';
import type { VehicleLog } from '@/src/domain/vehicleLog';
import { EXPORT_FAILED_MESSAGE } from '@/src/features/export/shareExportFile';
import { buildVehicleChoices } from '@/src/features/vehicles/buildVehicleChoices';
import { useCancelableAction } from '@/src/hooks/useCancelableAction';
import { useDialogs } from '@/src/hooks/useDialogs';
import { useFormatter } from '@/src/hooks/useFormatter';
import { useAdapters } from '@/src/providers/ServicesProvider';
import { useToday } from '@/src/providers/TodayProvider';
import { useSettingsStore } from '@/src/stores/settingsStore';

import { getDefaultPaperSize } from '../paper';
import { buildServiceHistory, type ServiceHistoryOptions } from '../serviceHistory';
import { shareServiceHistory } from '../shareServiceHistory';
import { DocumentSummary } from './DocumentSummary';
import { OptionRows } from './OptionRows';

type Props = {
  vehicles: readonly Vehicle[];
  log: VehicleLog;
  onVehicleChange(vehicleId: string): void;
};

export function ServiceHistoryForm({ vehicles, log, onVehicleChange }: Props): ReactElement {
  const adapters = useAdapters();
  const formatter = useFormatter();
  const today = useToday();
  const dueSoonDistance = useSettingsStore((settings) => settings.dueSoonDistance);
  const { requestChoice } = useDialogs();
  const { isRunning, progress, runAction, cancelAction } = useCancelableAction();
  // The document goes to strangers, so costs and receipts are opt-in.
  const [options, setOptions] = useState<ServiceHistoryOptions>({
    dateRange: null,
    includesCosts: false,
    includesReceipts: false,
    paperSize: getDefaultPaperSize(adapters.region),
  });
  const history = buildServiceHistory(log, options, { today, dueSoonDistance });

  async function chooseVehicle(): Promise<void> {
    const vehicleId = await requestChoice({
      title: 'Vehicle',
      choices: buildVehicleChoices(vehicles),
      selectedValue: log.vehicle.id,
    });
    if (vehicleId !== null) onVehicleChange(vehicleId);
  }

  function sharePdf(): Promise<void> {
    return runAction(
      (onProgress) => shareServiceHistory(adapters, history, formatter, onProgress),
      EXPORT_FAILED_MESSAGE,
    );
  }

  const footer =
    progress === null ? (
      <Button
        label="Share PDF"
        icon="share-outline"
        isBusy={isRunning}
        isDisabled={history.services.length === 0}
        onPress={sharePdf}
        className="flex-1"
      />
    ) : (
      <CancelableProgress label="Making the PDF" progress={progress} onCancel={cancelAction} />
    );

  return (
    <FormLayout title="Service history" footer={footer}>
      <DocumentSummary history={history} />
      <PickerRow label="Vehicle" value={log.vehicle.name} onPress={chooseVehicle} />
      <OptionRows options={options} receiptCount={history.receipts.length} onChange={setOptions} />
    </FormLayout>
  );
}
