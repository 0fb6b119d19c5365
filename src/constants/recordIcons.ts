import type { IconName } from '@/src/components/common/Icon';
import type { ServiceType } from '@/src/domain/serviceTypes';
import type { FuelUnit } from '@/src/domain/units';

export const SERVICE_ICON: IconName = { material: 'wrench' };
export const ODOMETER_ICON: IconName = { material: 'speedometer' };

export const SERVICE_TYPE_ICONS: Record<ServiceType, IconName> = {
  oil: { material: 'oil' },
  tires: { material: 'tire' },
  brakes: { material: 'car-brake-alert' },
  wash: { material: 'car-wash' },
  inspection: { material: 'clipboard-check-outline' },
  repair: SERVICE_ICON,
  other: { material: 'dots-horizontal' },
  insurance: { material: 'shield-car' },
  registration: { material: 'card-account-details-outline' },
  parking: { material: 'parking' },
};

export function getFuelIcon(fuelUnit: FuelUnit): IconName {
  return { material: fuelUnit === 'kWh' ? 'lightning-bolt' : 'gas-station' };
}
