import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { loadAsync } from 'expo-font';
import { useEffect, useState } from 'react';

import { ICON_FONTS } from '@/src/components/common/Icon';
import { FONT_FAMILIES } from '@/src/constants/theme';
import { Repository } from '@/src/database/Repository';
import type { DeviceAdapters } from '@/src/device/DeviceAdapters';
import { type RestoredForm, restoreFormDraft } from '@/src/features/photos/formDraft';
import { deleteOrphanedFiles } from '@/src/features/photos/orphanedFiles';
import { logError } from '@/src/lib/logError';
import { selectVehicle } from '@/src/stores/selectedVehicleStore';
import { loadSettings } from '@/src/stores/settingsStore';

type StartupState =
  | { status: 'loading' }
  | { status: 'error'; error: unknown }
  | { status: 'ready'; repository: Repository; restoredForm: RestoredForm | null };

const FONTS = {
  [FONT_FAMILIES.regular]: Inter_400Regular,
  [FONT_FAMILIES.medium]: Inter_500Medium,
  [FONT_FAMILIES.semibold]: Inter_600SemiBold,
  [FONT_FAMILIES.bold]: Inter_700Bold,
  ...ICON_FONTS,
};

async function startApp(adapters: DeviceAdapters): Promise<StartupState> {
  // A font failure must not block start-up: text falls back to the system font.
  const fontsLoaded = loadAsync(FONTS).catch((error: unknown) => logError('Font loading', error));
  try {
    const repository = await Repository.open(adapters);
    await loadSettings(repository);
    const restoredForm = await restoreFormDraft(repository, adapters.photoPicker);
    await deleteOrphanedFiles(repository, adapters.fileStore, restoredForm).catch(
      (error: unknown) => logError('deleteOrphanedFiles', error),
    );
    selectVehicle(restoredForm?.vehicleId ?? null);
    return { status: 'ready', repository, restoredForm };
  } catch (error) {
    logError('Repository.open', error);
    return { status: 'error', error };
  } finally {
    await fontsLoaded;
  }
}

/** Opens the database and loads the fonts. */
export function useStartup(adapters: DeviceAdapters): StartupState & { retryStartup(): void } {
  const [state, setState] = useState<StartupState>({ status: 'loading' });
  const isLoading = state.status === 'loading';

  useEffect(() => {
    if (isLoading) void startApp(adapters).then(setState);
  }, [adapters, isLoading]);

  return { ...state, retryStartup: () => setState({ status: 'loading' }) };
}
