import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { DateField } from '@/src/components/common/form/DateField';
import { FormLayout } from '@/src/components/common/form/FormLayout';
import { getFuelWording } from '@/src/constants/wording';
import type { PhotoAttachment } from '@/src/domain/entities';
import { useRecordSaver } from '@/src/features/log/useRecordSaver';
import { OdometerField } from '@/src/features/odometer/components/OdometerField';
import { useOdometerHint } from '@/src/features/odometer/useOdometerHint';
import { PhotoSection } from '@/src/features/photos/components/PhotoSection';
import { usePhotoForm } from '@/src/features/photos/usePhotoForm';
import { useFormatter } from '@/src/hooks/useFormatter';
import type { RootScreenProps } from '@/src/navigation/routes';
import { useAdapters } from '@/src/providers/ServicesProvider';
import { useToday } from '@/src/providers/TodayProvider';
import { useVehicleLog } from '@/src/providers/VehicleLogProvider';
import { useSettingsStore } from '@/src/stores/settingsStore';

import { AmountField } from '../components/AmountField';
import { FuelDetailFields } from '../components/FuelDetailFields';
import { FuelFormFooter } from '../components/FuelFormFooter';
import { createFuelFormSchema, type FuelFormOutput, getFuelFormValues } from '../fuelFormSchema';
import { useFuelFormPreview } from '../useFuelFormPreview';
import { useKeypadFocus } from '../useKeypadFocus';
import { usePriceConfirmation } from '../usePriceConfirmation';

export function FuelEntryFormScreen({ route }: RootScreenProps<'FuelEntryForm'>): ReactElement {
  const { region } = useAdapters();
  const today = useToday();
  const formatter = useFormatter();
  const currencySymbol = useSettingsStore((settings) => settings.currencySymbol);
  const { vehicle, fuelEntries, getPhotos } = useVehicleLog();
  const wording = getFuelWording(vehicle.fuelUnit);
  const storedEntry = fuelEntries.find(({ id }) => id === route.params.entryId);

  const { form, photoSectionProps, isSaveDelayed, submitForm, finishForm } = usePhotoForm(
    createFuelFormSchema(region, today, storedEntry),
    getFuelFormValues(storedEntry, today, formatter),
    { storedPhotos: storedEntry && getPhotos('fuel', storedEntry.id) },
  );
  const { identity, saveRecord } = useRecordSaver({
    storedEntry,
    destination: storedEntry ? 'back' : 'log',
    focusOdometer: () => form.setFocus('odometer'),
    finishForm,
  });
  const { control } = form;
  const preview = useFuelFormPreview(form, identity);
  const { focusedName, trackFocus, focusNextField } = useKeypadFocus(form);
  const [date, odometerText] = useWatch({ control, name: ['date', 'odometer'] });
  const odometerHint = useOdometerHint(identity.id, date, odometerText, 'lastFuelEntry');
  const confirmPrice = usePriceConfirmation();

  async function saveEntry(fields: FuelFormOutput, photos: PhotoAttachment[]): Promise<void> {
    const entry = { ...identity, ...fields };
    if (!(await confirmPrice(entry))) return form.setFocus('pricePerUnit');
    const { interval } = preview;
    const toastSuffix = interval ? formatter.formatEconomy(interval.economy, vehicle) : undefined;
    return saveRecord({ kind: 'fuel', entry }, { photos, toastSuffix });
  }

  const amountFields = [
    { name: 'volume', label: wording.volume, unit: vehicle.fuelUnit },
    { name: 'pricePerUnit', label: 'Price', unit: `${currencySymbol} / ${vehicle.fuelUnit}` },
    { name: 'totalCost', label: 'Total', unit: currencySymbol },
  ] as const;

  return (
    <FormLayout
      title={storedEntry ? `Edit ${wording.entryNoun}` : wording.entryTitle}
      subtitle={vehicle.name}
      footer={
        <FuelFormFooter
          interval={preview.interval}
          onNext={focusNextField}
          isSaveDelayed={isSaveDelayed}
          onSave={() => submitForm(saveEntry)}
        />
      }
    >
      <DateField control={control} name="date" label="Date" />
      <OdometerField
        control={control}
        name="odometer"
        hint={odometerHint}
        autoFocus={!storedEntry}
        onFocusChange={(isFocused) => trackFocus('odometer', isFocused)}
      />
      {amountFields.map((fieldProps) => (
        <AmountField
          key={fieldProps.name}
          {...fieldProps}
          form={form}
          preview={preview}
          isFocused={focusedName === fieldProps.name}
          onFocusChange={(isFocused) => trackFocus(fieldProps.name, isFocused)}
        />
      ))}
      <FuelDetailFields form={form} interval={preview.interval} />
      <PhotoSection {...photoSectionProps} />
    </FormLayout>
  );
}
