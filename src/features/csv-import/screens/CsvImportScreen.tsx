import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ReactElement, useState } from 'react';

import { ColumnsScreen } from './ColumnsScreen';
import { FilePickerScreen } from './FilePickerScreen';
import { PreviewScreen } from './PreviewScreen';
import { SkippedRowsScreen } from './SkippedRowsScreen';
import { type PickedImport, useImportSession } from '../useImportSession';

const Stack =
  createNativeStackNavigator<Record<'Preview' | 'Columns' | 'SkippedRows', undefined>>();

/** A stack of its own, so that its screens share one session and end together. */
function ImportNavigator(pickedImport: PickedImport): ReactElement {
  const session = useImportSession(pickedImport);
  const { columnMatching } = session.source;
  return (
    <Stack.Navigator
      initialRouteName={session.questions.columns ? 'Columns' : 'Preview'}
      screenOptions={{ headerShown: false }}
    >
      <Stack.Screen name="Preview">
        {({ navigation }) => (
          <PreviewScreen
            session={session}
            sourceLabel={pickedImport.document.format.label}
            onOpenColumns={() => navigation.navigate('Columns')}
            onOpenSkippedRows={() => navigation.navigate('SkippedRows')}
          />
        )}
      </Stack.Screen>
      {columnMatching && (
        <Stack.Screen name="Columns">
          {({ navigation }) => (
            <ColumnsScreen
              matching={columnMatching}
              onChange={session.setColumn}
              onContinue={() => navigation.popTo('Preview')}
            />
          )}
        </Stack.Screen>
      )}
      <Stack.Screen name="SkippedRows">
        {() => <SkippedRowsScreen skippedRows={session.plan.skippedRows} />}
      </Stack.Screen>
    </Stack.Navigator>
  );
}

export function CsvImportScreen(): ReactElement {
  const [pickedImport, setPickedImport] = useState<PickedImport | null>(null);
  return pickedImport ? (
    <ImportNavigator {...pickedImport} />
  ) : (
    <FilePickerScreen onPicked={setPickedImport} />
  );
}
