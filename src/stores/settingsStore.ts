import { create } from 'zustand';

import type { Repository } from '@/src/database/Repository';
import type { Settings } from '@/src/domain/entities';

/** Mirrors the stored settings. Start-up fills it before the first screen renders. */
export const useSettingsStore = create<Settings>(() => ({
  economyDisplay: 'auto',
  currencySymbol: '',
  dueSoonDistance: 0,
}));

export async function loadSettings(repository: Repository): Promise<void> {
  useSettingsStore.setState(await repository.getSettings());
}
