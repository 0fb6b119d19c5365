import { type NavigatorScreenParams, useNavigation } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

import type { PhotoAttachment } from '@/src/domain/entities';
import type { RecordKind } from '@/src/domain/logRecords';
import type { ServiceType } from '@/src/domain/serviceTypes';

export type VehicleTabParams = {
  /** `savedEntryId` is the entry that a form has just added. */
  Log: { savedEntryId?: string } | undefined;
  Stats: undefined;
  Reminders: undefined;
};

export type RootStackParams = {
  Garage: undefined;
  ArchivedVehicles: undefined;
  AddVehicle: undefined;
  PhotoGallery: { photos: readonly PhotoAttachment[]; initialIndex: number };
  Settings: undefined;
  Export: { vehicleId: string } | undefined;
  ServiceHistory: { vehicleId: string } | undefined;
  Backup: undefined;
  BackupImport: undefined;
  CsvImport: undefined;

  // These screens work on the selected vehicle; see `selectVehicle`.
  VehicleHome: NavigatorScreenParams<VehicleTabParams> | undefined;
  EditVehicle: undefined;
  RecordDetail: { kind: RecordKind; entryId: string };
  FuelEntryForm: { entryId?: string };
  ServiceEntryForm: { entryId?: string; completedReminderId?: string };
  OdometerEntryForm: { entryId?: string };
  ReminderForm: { reminderId?: string; templateType?: ServiceType; serviceId?: string };
};

export type RootScreenProps<Name extends keyof RootStackParams> = NativeStackScreenProps<
  RootStackParams,
  Name
>;

export function useRootNavigation(): NativeStackNavigationProp<RootStackParams> {
  return useNavigation();
}
