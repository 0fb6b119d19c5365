import { useMemo } from 'react';

import { Formatter } from '@/src/lib/formatter';
import { useAdapters } from '@/src/providers/ServicesProvider';
import { useSettingsStore } from '@/src/stores/settingsStore';

export function useFormatter(): Formatter {
  const { region } = useAdapters();
  const currencySymbol = useSettingsStore((settings) => settings.currencySymbol);
  const economyDisplay = useSettingsStore((settings) => settings.economyDisplay);
  return useMemo(
    () => new Formatter(region, { currencySymbol, economyDisplay }),
    [region, currencySymbol, economyDisplay],
  );
}
