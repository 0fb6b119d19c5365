import { type Settings, settingsSchema } from '@/src/domain/entities';

import type { SqlConnection } from '../SqlConnection';
import { selectValue } from '../tableReads';

export async function selectSettings(connection: SqlConnection): Promise<Settings> {
  const [settings] = await connection.selectRows<Settings>(
    'SELECT economyDisplay, currencySymbol, dueSoonDistance FROM settings',
    [],
  );
  if (!settings) throw new Error('The settings table has no row');
  return settings;
}

export function upsertSettings(connection: SqlConnection, settings: Settings): Promise<void> {
  const { economyDisplay, currencySymbol, dueSoonDistance } = settingsSchema.parse(settings);
  return connection.runStatement(
    `INSERT OR REPLACE INTO settings (id, economyDisplay, currencySymbol, dueSoonDistance)
     VALUES (1, ?, ?, ?)`,
    [economyDisplay, currencySymbol, dueSoonDistance],
  );
}

/** Stores the defaults at first launch, so that a later change of region relabels no amounts. */
export async function initializeSettings(
  connection: SqlConnection,
  defaultSettings: Settings,
): Promise<void> {
  const rowCount = await selectValue<number>(connection, 'SELECT count(*) FROM settings');
  if (rowCount === 0) await upsertSettings(connection, defaultSettings);
}
