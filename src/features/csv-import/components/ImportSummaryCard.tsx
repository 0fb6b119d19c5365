import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/src/components/common/AppText';
import { Card } from '@/src/components/common/Card';
import { IconTile } from '@/src/components/common/IconTile';
import { Metric } from '@/src/components/common/Metric';
import { getFuelWording } from '@/src/constants/wording';
import { useFormatter } from '@/src/hooks/useFormatter';
import { formatMonthRange } from '@/src/lib/dateFormatting';

import type { OpenQuestions } from '../pipeline/questions';
import type { PlanSummary } from '../pipeline/summarizePlan';

type Props = { sourceLabel: string; summary: PlanSummary; questions: OpenQuestions };

/** Shows no figure that depends on an open question. */
export function ImportSummaryCard({ sourceLabel, summary, questions }: Props): ReactElement {
  const formatter = useFormatter();
  const { vehicles, dateRange, fuelEntries, serviceEntries, odometerEntries } = summary;
  const onlyVehicle = vehicles.length === 1 ? vehicles[0] : undefined;
  const { entryTitle } = getFuelWording(onlyVehicle?.vehicle.fuelUnit ?? 'L');
  const isProvisional = Object.keys(questions).length > 0;
  const period = dateRange ? formatMonthRange(dateRange) : 'No new records';

  return (
    <Card className="gap-3.5 p-4">
      <View accessible className="flex-row items-center gap-3">
        <IconTile
          icon={{ material: dateRange ? 'file-check-outline' : 'file-outline' }}
          tone={dateRange ? 'success' : 'neutral'}
        />
        <View className="flex-1">
          <AppText weight="semibold">{sourceLabel}</AppText>
          <AppText variant="label" color="text-secondary">
            {questions.dateOrder ? 'Dates to be confirmed' : period}
          </AppText>
        </View>
      </View>
      <View className="flex-row flex-wrap justify-between gap-3 border-t border-border pt-3.5">
        <Metric label={`${entryTitle}s`} value={formatter.formatNumber(fuelEntries.length)} />
        <Metric label="Services" value={formatter.formatNumber(serviceEntries.length)} />
        {odometerEntries.length > 0 && (
          <Metric label="Readings" value={formatter.formatNumber(odometerEntries.length)} />
        )}
        {onlyVehicle ? (
          <Metric
            label="Average"
            {...formatter.getEconomyMeasurement(
              isProvisional ? null : onlyVehicle.averageEconomy,
              onlyVehicle.vehicle,
            )}
          />
        ) : (
          <Metric label="Vehicles" value={formatter.formatNumber(vehicles.length)} />
        )}
      </View>
    </Card>
  );
}
