import type { ReactElement } from 'react';

import { Button } from '@/src/components/common/Button';
import { Metric } from '@/src/components/common/Metric';
import { COMPACT_MAX_FONT_SCALE } from '@/src/constants/layout';
import { getFuelWording } from '@/src/constants/wording';
import type { FuelInterval } from '@/src/domain/economy';
import { useFormatter } from '@/src/hooks/useFormatter';
import { useVehicleLog } from '@/src/providers/VehicleLogProvider';

type Props = {
  interval: FuelInterval | null;
  isSaveDelayed: boolean;
  onNext(): void;
  onSave(): void;
};

export function FuelFormFooter({ interval, isSaveDelayed, onNext, onSave }: Props): ReactElement {
  const { vehicle } = useVehicleLog();
  const formatter = useFormatter();
  return (
    <>
      <Metric
        label={`This ${getFuelWording(vehicle.fuelUnit).tank}`}
        {...formatter.getEconomyMeasurement(interval?.economy ?? null, vehicle)}
        maxFontScale={COMPACT_MAX_FONT_SCALE}
        className="flex-1"
      />
      <Button
        label="Next"
        variant="secondary"
        maxFontScale={COMPACT_MAX_FONT_SCALE}
        onPress={onNext}
      />
      <Button
        label="Save"
        isBusy={isSaveDelayed}
        className="min-w-[28%]"
        maxFontScale={COMPACT_MAX_FONT_SCALE}
        onPress={onSave}
      />
    </>
  );
}
