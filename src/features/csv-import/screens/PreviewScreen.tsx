import { type ReactElement, useMemo } from 'react';
import { View } from 'react-native';

import { FormLayout } from '@/src/components/common/form/FormLayout';
import { SectionHeading } from '@/src/components/common/SectionHeading';

import { FileQuestions } from '../components/FileQuestions';
import { ImportAction } from '../components/ImportAction';
import { ImportNotices } from '../components/ImportNotices';
import { ImportSummaryCard } from '../components/ImportSummaryCard';
import { LatestRecords } from '../components/LatestRecords';
import { TargetVehicleRow } from '../components/TargetVehicleRow';
import { summarizePlan } from '../pipeline/summarizePlan';
import type { ImportSession } from '../useImportSession';

type Props = {
  session: ImportSession;
  sourceLabel: string;
  onOpenColumns(): void;
  onOpenSkippedRows(): void;
};

export function PreviewScreen({
  session,
  sourceLabel,
  onOpenColumns,
  onOpenSkippedRows,
}: Props): ReactElement {
  const { plan, questions } = session;
  const summary = useMemo(() => summarizePlan(plan), [plan]);
  const questionCount = Object.keys(questions).length;

  return (
    <FormLayout
      title="Check your import"
      footer={
        <ImportAction plan={plan} recordCount={summary.recordCount} questionCount={questionCount} />
      }
    >
      <View className="gap-3 bg-background px-4 pb-1 pt-4">
        <ImportSummaryCard sourceLabel={sourceLabel} summary={summary} questions={questions} />
        <ImportNotices
          plan={plan}
          outOfOrderCount={questionCount > 0 ? 0 : summary.outOfOrderCount}
          onOpenSkippedRows={onOpenSkippedRows}
        />
      </View>
      <FileQuestions session={session} onOpenColumns={onOpenColumns} />
      {summary.vehicles.length > 0 && <SectionHeading title="Import into" />}
      {summary.vehicles.map((vehicleSummary, index) => (
        <TargetVehicleRow
          key={vehicleSummary.source.key}
          vehicleSummary={vehicleSummary}
          vehicleNumber={summary.vehicles.length > 1 ? index + 1 : null}
          isProvisional={questionCount > 0}
          onChange={(target) => session.setTarget(vehicleSummary.source.key, target)}
        />
      ))}
      {questionCount === 0 && summary.recordCount > 0 && (
        <LatestRecords vehicles={summary.vehicles} />
      )}
    </FormLayout>
  );
}
