import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/src/components/common/Button';
import { DateRangeRows } from '@/src/components/common/form/DateRangeRows';
import { FieldRow } from '@/src/components/common/form/FieldRow';
import { FormLayout } from '@/src/components/common/form/FormLayout';
import { PickerRow } from '@/src/components/common/form/PickerRow';
import { Notice } from '@/src/components/common/Notice';
import { SegmentedControl } from '@/src/components/common/SegmentedControl';
import type { GarageRecords } from '@/src/domain/entities';
import { filterRecordsByVehicle } from '@/src/domain/garageRecords';
import { buildVehicleChoices } from '@/src/features/vehicles/buildVehicleChoices';
import { useDialogs } from '@/src/hooks/useDialogs';
import { useExclusiveAction } from '@/src/hooks/useExclusiveAction';
import { useRootNavigation } from '@/src/navigation/routes';
import { useAdapters, useRepository } from '@/src/providers/ServicesProvider';

import { CSV_KINDS } from '../csvColumns';
import { EXPORT_FAILED_MESSAGE } from '../shareExportFile';
import { type ExportOptions, shareRecords, supportsDateRange } from '../shareRecords';
import { ExportContents, getKindLabels } from './ExportContents';

type Props = { records: GarageRecords; initialVehicleId: string | null };

const FORMAT_OPTIONS = [
  { value: 'csv', label: 'CSV' },
  { value: 'json', label: 'JSON' },
] as const;

/** No vehicle has an empty id. */
const ALL_VEHICLES_CHOICE = { value: '', label: 'All vehicles' };
const ALL_KINDS_CHOICE = { value: 'all', label: 'Everything' } as const;

export function ExportForm({ records, initialVehicleId }: Props): ReactElement {
  const navigation = useRootNavigation();
  const adapters = useAdapters();
  const repository = useRepository();
  const { requestChoice } = useDialogs();
  const { isRunning, runAction } = useExclusiveAction();
  const [options, setOptions] = useState<ExportOptions>({
    format: 'csv',
    vehicleId: initialVehicleId,
    csvKind: 'all',
    dateRange: null,
  });
  const { format, vehicleId, csvKind, dateRange } = options;
  const vehicle = records.vehicles.find(({ id }) => id === vehicleId);
  const selectedRecords = vehicle ? filterRecordsByVehicle(records, vehicle.id) : records;
  const kindLabels = getKindLabels(selectedRecords.vehicles);

  function updateOptions(changes: Partial<ExportOptions>): void {
    const nextOptions = { ...options, ...changes };
    setOptions(supportsDateRange(nextOptions) ? nextOptions : { ...nextOptions, dateRange: null });
  }

  async function chooseVehicle(): Promise<void> {
    const chosenId = await requestChoice({
      title: 'Vehicle',
      choices: [ALL_VEHICLES_CHOICE, ...buildVehicleChoices(records.vehicles)],
      selectedValue: vehicleId ?? ALL_VEHICLES_CHOICE.value,
    });
    if (chosenId === null) return;
    updateOptions({ vehicleId: chosenId === ALL_VEHICLES_CHOICE.value ? null : chosenId });
  }

  async function chooseKind(): Promise<void> {
    const chosenKind = await requestChoice<ExportOptions['csvKind']>({
      title: 'Records',
      choices: [
        ALL_KINDS_CHOICE,
        ...CSV_KINDS.map((kind) => ({ value: kind, label: kindLabels[kind] })),
      ],
      selectedValue: csvKind,
    });
    if (chosenKind !== null) updateOptions({ csvKind: chosenKind });
  }

  return (
    <FormLayout
      title="Export"
      footer={
        <Button
          label={`Export ${format.toUpperCase()}`}
          icon="share-outline"
          isBusy={isRunning}
          onPress={() =>
            runAction(() => shareRecords(repository, adapters, options), EXPORT_FAILED_MESSAGE)
          }
          className="flex-1"
        />
      }
    >
      <FieldRow label="Format">
        <SegmentedControl
          label="Format"
          options={FORMAT_OPTIONS}
          value={format}
          onChange={(value) => updateOptions({ format: value })}
        />
      </FieldRow>
      <PickerRow
        label="Vehicle"
        value={vehicle?.name ?? ALL_VEHICLES_CHOICE.label}
        onPress={chooseVehicle}
      />
      {format === 'csv' && (
        <PickerRow
          label="Records"
          value={csvKind === 'all' ? ALL_KINDS_CHOICE.label : kindLabels[csvKind]}
          hint={csvKind === 'all' ? 'One ZIP of CSV files' : 'One CSV file'}
          onPress={chooseKind}
        />
      )}
      {supportsDateRange(options) && (
        <DateRangeRows
          value={dateRange}
          onChange={(value) => updateOptions({ dateRange: value })}
        />
      )}
      {format === 'json' && (
        <View className="p-4">
          <Notice
            icon="images-outline"
            message="A JSON file holds no photo files."
            action={{ label: 'Back up with photos', onPress: () => navigation.replace('Backup') }}
          />
        </View>
      )}
      <ExportContents
        records={selectedRecords}
        kinds={format === 'csv' && csvKind !== 'all' ? [csvKind] : CSV_KINDS}
        dateRange={dateRange}
      />
    </FormLayout>
  );
}
