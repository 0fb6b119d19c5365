/** Renders with the styles that NativeWind compiles for a phone. The other tests have none. */
import { readFileSync } from 'node:fs';

import { act, fireEvent, screen } from '@testing-library/react-native';
import { colorScheme } from 'nativewind';
import postcss from 'postcss';
import { getWarnings, registerCSS, setupAllComponents } from 'react-native-css-interop/test';
import tailwindcss from 'tailwindcss';

import { FONT_FAMILIES, TEXT_SIZES, THEME_COLORS } from '@/src/constants/theme';
import tailwindConfig from '@/tailwind.config';

import { addFuelEntry, openTab, renderVehicleHome } from '../support/appFlows';
import { createFuelEntry, createReminder } from '../support/factories';
import { renderApp } from '../support/renderApp';
import { pressButton } from '../support/userActions';

let compiledCss;

beforeAll(async () => {
  process.env.NATIVEWIND_OS = 'ios';
  const sourcePath = require.resolve('@/global.css');
  const processor = postcss(tailwindcss(tailwindConfig));
  compiledCss = (await processor.process(readFileSync(sourcePath), { from: sourcePath })).css;
  setupAllComponents();
});

beforeEach(() => registerCSS(compiledCss));

test('text has the family, size and line height of its variant', async () => {
  await renderApp();

  expect(screen.getByText('Garage')).toHaveStyle({
    fontFamily: FONT_FAMILIES.bold,
    ...TEXT_SIZES.title,
  });
});

test.each(['light', 'dark'])('colours follow the %s scheme', async (scheme) => {
  await renderApp();

  act(() => colorScheme.set(scheme));

  expect(screen.getByText('Garage')).toHaveStyle({
    color: THEME_COLORS[scheme].text.toLowerCase(),
  });
});

test('a button dims while it is pressed', async () => {
  await renderApp();
  const button = screen.getByRole('button', { name: 'Settings' });

  fireEvent(button, 'pressIn');

  expect(button).toHaveStyle({ opacity: 0.5 });
});

test('the focus outline is the only class of the main screens that a phone ignores', async () => {
  await renderVehicleHome({ fuelEntries: [createFuelEntry()], reminders: [createReminder()] });

  await addFuelEntry({ Odometer: '42300', Volume: '10', Total: '35' });
  await openTab('Stats');
  await openTab('Reminders');
  await pressButton('Share records');

  expect([...getWarnings().keys()]).toEqual(['outline-none']);
});
