import { create } from 'zustand';

/** The vehicle that Vehicle Home, its forms and its record details work on. */
export const useSelectedVehicleStore = create<{ vehicleId: string | null }>(() => ({
  vehicleId: null,
}));

export function selectVehicle(vehicleId: string | null): void {
  useSelectedVehicleStore.setState({ vehicleId });
}
