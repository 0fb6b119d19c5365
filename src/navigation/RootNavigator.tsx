import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { BackupImportScreen } from '@/src/features/backup/screens/BackupImportScreen';
import { BackupScreen } from '@/src/features/backup/screens/BackupScreen';
import { CsvImportScreen } from '@/src/features/csv-import/screens/CsvImportScreen';
import { ExportScreen } from '@/src/features/export/screens/ExportScreen';
import { FuelEntryFormScreen } from '@/src/features/fuel/screens/FuelEntryFormScreen';
import { ArchivedVehiclesScreen } from '@/src/features/garage/screens/ArchivedVehiclesScreen';
import { GarageScreen } from '@/src/features/garage/screens/GarageScreen';
import { RecordDetailScreen } from '@/src/features/log/screens/RecordDetailScreen';
import { OdometerEntryFormScreen } from '@/src/features/odometer/screens/OdometerEntryFormScreen';
import { getRestoredRoutes, type RestoredForm } from '@/src/features/photos/formDraft';
import { PhotoGalleryScreen } from '@/src/features/photos/screens/PhotoGalleryScreen';
import { ReminderFormScreen } from '@/src/features/reminders/screens/ReminderFormScreen';
import { ServiceEntryFormScreen } from '@/src/features/service/screens/ServiceEntryFormScreen';
import { ServiceHistoryScreen } from '@/src/features/service-history/screens/ServiceHistoryScreen';
import { SettingsScreen } from '@/src/features/settings/screens/SettingsScreen';
import { AddVehicleScreen } from '@/src/features/vehicles/screens/AddVehicleScreen';
import { EditVehicleScreen } from '@/src/features/vehicles/screens/EditVehicleScreen';
import { VehicleLogBoundary } from '@/src/providers/VehicleLogProvider';

import type { RootStackParams } from './routes';
import { useNavigationTheme } from './useNavigationTheme';
import { VehicleTabs } from './VehicleTabs';

type Props = { restoredForm: RestoredForm | null };

const Stack = createNativeStackNavigator<RootStackParams>();

export function RootNavigator({ restoredForm }: Props): ReactElement {
  return (
    <NavigationContainer
      initialState={restoredForm ? { routes: getRestoredRoutes(restoredForm) } : undefined}
      theme={useNavigationTheme()}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Garage" component={GarageScreen} />
        <Stack.Screen name="ArchivedVehicles" component={ArchivedVehiclesScreen} />
        <Stack.Screen name="AddVehicle" component={AddVehicleScreen} />
        <Stack.Screen
          name="PhotoGallery"
          component={PhotoGalleryScreen}
          // The iOS back swipe would compete with the swipe to the previous photo.
          options={{ animation: 'fade', gestureEnabled: false }}
        />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="Export" component={ExportScreen} />
        <Stack.Screen name="ServiceHistory" component={ServiceHistoryScreen} />
        <Stack.Screen name="Backup" component={BackupScreen} />
        <Stack.Screen name="BackupImport" component={BackupImportScreen} />
        <Stack.Screen name="CsvImport" component={CsvImportScreen} />

        <Stack.Group
          screenLayout={({ children }) => <VehicleLogBoundary>{children}</VehicleLogBoundary>}
        >
          <Stack.Screen
            name="VehicleHome"
            component={VehicleTabs}
            // From iOS 26 the back swipe starts anywhere, and would compete with a drag on a chart.
            options={{ fullScreenGestureEnabled: false }}
          />
          <Stack.Screen name="EditVehicle" component={EditVehicleScreen} />
          <Stack.Screen name="RecordDetail" component={RecordDetailScreen} />
          <Stack.Screen name="FuelEntryForm" component={FuelEntryFormScreen} />
          <Stack.Screen name="ServiceEntryForm" component={ServiceEntryFormScreen} />
          <Stack.Screen name="OdometerEntryForm" component={OdometerEntryFormScreen} />
          <Stack.Screen name="ReminderForm" component={ReminderFormScreen} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
