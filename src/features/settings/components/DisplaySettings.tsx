import type { ReactElement } from 'react';

import { MenuRow } from '@/src/components/common/MenuRow';
import { LIMITS, type Settings } from '@/src/domain/entities';
import { ECONOMY_DISPLAYS, type EconomyDisplay } from '@/src/domain/units';
import { useDialogs } from '@/src/hooks/useDialogs';
import { useFormatter } from '@/src/hooks/useFormatter';
import { parseNumberField } from '@/src/lib/fieldSchemas';
import { runWithErrorToast } from '@/src/lib/runWithErrorToast';
import { useAdapters, useRepository } from '@/src/providers/ServicesProvider';
import { useSettingsStore } from '@/src/stores/settingsStore';

const ECONOMY_CHOICES: Record<EconomyDisplay, { label: string; description: string }> = {
  auto: { label: 'Automatic', description: 'Follows each vehicle’s units' },
  mpgUs: { label: 'MPG US', description: 'Miles per US gallon' },
  mpgUk: { label: 'MPG UK', description: 'Miles per imperial gallon' },
  lPer100Km: { label: 'L/100km', description: 'Litres per 100 kilometres' },
  kmPerL: { label: 'km/L', description: 'Kilometres per litre' },
};

export function DisplaySettings(): ReactElement {
  const repository = useRepository();
  const { region } = useAdapters();
  const formatter = useFormatter();
  const settings = useSettingsStore();
  const { requestChoice, requestText } = useDialogs();

  function saveSettings(changes: Partial<Settings>): Promise<void> {
    return runWithErrorToast(() => repository.updateSettings(changes));
  }

  async function editEconomyDisplay(): Promise<void> {
    const economyDisplay = await requestChoice({
      title: 'Show economy as',
      choices: ECONOMY_DISPLAYS.map((value) => ({ value, ...ECONOMY_CHOICES[value] })),
      selectedValue: settings.economyDisplay,
    });
    if (economyDisplay !== null) await saveSettings({ economyDisplay });
  }

  async function editCurrencySymbol(): Promise<void> {
    const text = await requestText({
      title: 'Currency symbol',
      message: 'Only the symbol changes. Amounts are not converted.',
      fieldLabel: `Symbol, up to ${LIMITS.currencySymbolLength} characters`,
      initialText: settings.currencySymbol,
      maxLength: LIMITS.currencySymbolLength,
      confirmLabel: 'Save',
    });
    if (text !== null) await saveSettings({ currencySymbol: text.trim() });
  }

  async function editDueSoonDistance(): Promise<void> {
    const text = await requestText({
      title: 'Due soon within',
      message: 'How early a reminder warns you, in each vehicle’s own unit.',
      fieldLabel: 'Distance in mi or km',
      initialText: formatter.formatFieldValue(settings.dueSoonDistance),
      inputMode: 'numeric',
      isValid: (value) => parseNumberField(value, 'distance', region) !== null,
      confirmLabel: 'Save',
    });
    const dueSoonDistance = parseNumberField(text ?? '', 'distance', region);
    if (dueSoonDistance !== null) await saveSettings({ dueSoonDistance });
  }

  return (
    <>
      <MenuRow
        icon="speedometer-outline"
        label="Economy"
        value={ECONOMY_CHOICES[settings.economyDisplay].label}
        onPress={editEconomyDisplay}
      />
      <MenuRow
        icon="cash-outline"
        label="Currency symbol"
        value={settings.currencySymbol || 'None'}
        onPress={editCurrencySymbol}
      />
      <MenuRow
        icon="notifications-outline"
        label="Due soon within"
        value={`${formatter.formatNumber(settings.dueSoonDistance)} mi or km`}
        onPress={editDueSoonDistance}
      />
    </>
  );
}
