import { Fragment, type ReactElement } from 'react';

import { SectionHeading } from '@/src/components/common/SectionHeading';
import { RecordRow } from '@/src/features/log/components/RecordRow';

import type { VehiclePlanSummary } from '../pipeline/summarizePlan';

type Props = { vehicles: readonly VehiclePlanSummary[] };

const LATEST_RECORD_COUNT = 5;

export function LatestRecords({ vehicles }: Props): ReactElement[] {
  return vehicles
    .filter(({ records }) => records.length > 0)
    .map(({ source, vehicle, records, intervalsByEntryId }) => (
      <Fragment key={source.key}>
        <SectionHeading
          title={vehicles.length > 1 ? `Latest records · ${vehicle.name}` : 'Latest records'}
        />
        {records
          .slice(-LATEST_RECORD_COUNT)
          .reverse()
          .map((record) => (
            <RecordRow
              key={record.entry.id}
              record={record}
              units={vehicle}
              showsYear
              interval={intervalsByEntryId.get(record.entry.id)}
            />
          ))}
      </Fragment>
    ));
}
