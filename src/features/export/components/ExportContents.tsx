import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/src/components/common/AppText';
import { Icon, type IconName } from '@/src/components/common/Icon';
import { SectionHeading } from '@/src/components/common/SectionHeading';
import type { GarageRecords, Vehicle } from '@/src/domain/entities';
import { type DateRange, isDateInRange } from '@/src/domain/localDate';
import { useFormatter } from '@/src/hooks/useFormatter';

import type { CsvKind } from '../csvColumns';

type Props = { records: GarageRecords; kinds: readonly CsvKind[]; dateRange: DateRange | null };

const KIND_ICONS: Record<CsvKind, IconName> = {
  fuelEntries: { material: 'gas-station-outline' },
  serviceEntries: { material: 'wrench-outline' },
  odometerEntries: 'speedometer-outline',
  reminders: 'notifications-outline',
  vehicles: 'car-outline',
};

function getFuelLabel(vehicles: readonly Vehicle[]): string {
  const electricCount = vehicles.filter((vehicle) => vehicle.fuelUnit === 'kWh').length;
  if (electricCount === 0) return 'Fill-ups';
  return electricCount === vehicles.length ? 'Charges' : 'Fill-ups and charges';
}

export function getKindLabels(vehicles: readonly Vehicle[]): Record<CsvKind, string> {
  return {
    fuelEntries: getFuelLabel(vehicles),
    serviceEntries: 'Services and expenses',
    odometerEntries: 'Odometer readings',
    reminders: 'Reminders',
    vehicles: 'Vehicles',
  };
}

function countRows(records: GarageRecords, kind: CsvKind, dateRange: DateRange | null): number {
  if (dateRange === null || kind === 'reminders' || kind === 'vehicles')
    return records[kind].length;
  return records[kind].filter((entry) => isDateInRange(entry.date, dateRange)).length;
}

/** Lists how many records of each kind the file will hold. */
export function ExportContents({ records, kinds, dateRange }: Props): ReactElement {
  const formatter = useFormatter();
  const kindLabels = getKindLabels(records.vehicles);
  return (
    <>
      <SectionHeading title="In this export" />
      <View className="px-4 py-1.5">
        {kinds.map((kind) => (
          <View key={kind} accessible className="min-h-11 flex-row items-center gap-3">
            <Icon name={KIND_ICONS[kind]} size={22} color="primary" />
            <AppText className="flex-1">{kindLabels[kind]}</AppText>
            <AppText weight="semibold" isTabular>
              {formatter.formatNumber(countRows(records, kind, dateRange))}
            </AppText>
          </View>
        ))}
      </View>
    </>
  );
}
