import { screen } from '@testing-library/react-native';

import { renderApp } from './renderApp';
import { fillFields, pressButton } from './userActions';

/** Renders the app and opens the Log of the default vehicle. */
export async function renderVehicleHome(records = {}, adapters) {
  const app = await renderApp(records, adapters);
  await pressButton(/^Open Blue hatch/);
  return app;
}

export function openTab(name) {
  return pressButton(new RegExp(`^(Due: \\d+, )?${name}(,|$)`));
}

/** Starts from the Garage. */
export async function openSettingsRow(name) {
  await pressButton('Settings');
  await pressButton(name);
}

/** Starts from the Log. */
export async function addFuelEntry(textsByLabel) {
  await pressButton('Fill-up');
  await fillFields(textsByLabel);
  await pressButton('Save');
}

/** Returns the spoken label of each record row on screen. */
export function getRecordRowLabels() {
  return screen
    .queryAllByRole('button', { name: /, [A-Z][a-z]{2} \d+/ })
    .map((row) => row.props.accessibilityLabel);
}
