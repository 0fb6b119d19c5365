import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/src/components/common/AppText';
import { Badge } from '@/src/components/common/Badge';
import { Card } from '@/src/components/common/Card';
import { Metric } from '@/src/components/common/Metric';
import { type FuelWording, getFuelWording } from '@/src/constants/wording';
import { calculateAverageEconomy, type FuelInterval } from '@/src/domain/economy';
import type { FuelEntry } from '@/src/domain/entities';
import { useFormatter } from '@/src/hooks/useFormatter';
import { formatShortDate } from '@/src/lib/dateFormatting';
import { useVehicleLog } from '@/src/providers/VehicleLogProvider';

type Props = { entry: FuelEntry };

function explainMissingEconomy(
  entry: FuelEntry,
  fuelEntries: readonly FuelEntry[],
  { entryNoun, tank }: FuelWording,
): string {
  if (!entry.fullTank) return `A partial ${entryNoun} counts toward the next full ${tank}.`;
  const earlierEntries = fuelEntries.slice(0, fuelEntries.indexOf(entry));
  const openingEntry = earlierEntries.findLast(({ fullTank }) => fullTank);
  if (!openingEntry) return `This is your first full ${tank}. Economy starts with the next one.`;
  if (openingEntry.odometer >= entry.odometer) {
    return `The odometer has not gone up since the previous full ${tank}.`;
  }
  return `A ${entryNoun} was missed. Economy resumes with the next full ${tank}.`;
}

function ComparisonBadge({ interval }: { interval: FuelInterval }): ReactElement | null {
  const { vehicle, intervals } = useVehicleLog();
  if (interval.outlier) {
    const { entryNoun } = getFuelWording(vehicle.fuelUnit);
    return <Badge label={`Check this ${entryNoun}`} tone="warning" icon="warning-outline" />;
  }

  const averageEconomy = calculateAverageEconomy(intervals);
  if (averageEconomy === null || intervals.length < 2) return null;
  const percentage = Math.round((interval.economy / averageEconomy - 1) * 100);
  if (percentage === 0) return <Badge label="Same as average" tone="neutral" />;
  return percentage > 0 ? (
    <Badge label={`${percentage}% better than average`} tone="success" icon="trending-up" />
  ) : (
    <Badge label={`${-percentage}% worse than average`} tone="neutral" icon="trending-down" />
  );
}

export function EconomyCard({ entry }: Props): ReactElement {
  const { vehicle, fuelEntries, intervalsByEntryId } = useVehicleLog();
  const formatter = useFormatter();
  const wording = getFuelWording(vehicle.fuelUnit);
  const interval = intervalsByEntryId.get(entry.id);

  function describeInterval({ distance, volume, openingDate }: FuelInterval): string {
    const distanceText = formatter.formatDistance(distance, vehicle);
    const volumeText = formatter.formatVolume(volume, vehicle, 3);
    const dateText = formatShortDate(openingDate, entry.date);
    return `${distanceText} on ${volumeText} since the full ${wording.tank} on ${dateText}`;
  }

  return (
    <Card className="gap-2 p-4">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Metric
          label="Economy"
          {...formatter.getEconomyMeasurement(interval?.economy ?? null, vehicle)}
        />
        {interval && <ComparisonBadge interval={interval} />}
      </View>
      <AppText variant="label" color="text-secondary">
        {interval ? describeInterval(interval) : explainMissingEconomy(entry, fuelEntries, wording)}
      </AppText>
      {interval?.outlier && (
        <AppText variant="label">
          {`This is far from your usual economy, so averages leave it out. Look for a typo or a missed ${wording.entryNoun}.`}
        </AppText>
      )}
    </Card>
  );
}
