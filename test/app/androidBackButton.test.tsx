import { act, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { renderApp } from '../support/renderApp';
import { advanceTime, fillFields, pressButton } from '../support/userActions';

const SPREADSHEET_TEXT = 'Date,Odometer (km),Litres,Total cost\n2025-03-02,61200,41.5,70.14';

const backListeners = new Set();

/** Calls the listeners as Android does: newest first, until one handles the press. */
async function pressBackButton() {
  await act(async () => [...backListeners].reverse().some((listener) => listener()));
  await advanceTime();
}

async function openChangedForm() {
  await renderApp({});
  await pressButton('Fill-up for Blue hatch');
  await fillFields({ Odometer: '42300' });
}

beforeEach(() => {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, listener) => {
    backListeners.add(listener);
    return { remove: () => backListeners.delete(listener) };
  });
});

test('asks before discarding a changed form', async () => {
  await openChangedForm();

  await pressBackButton();

  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
});

test('closes a dialog and keeps the screen beneath it', async () => {
  await openChangedForm();
  await pressButton('Close');

  await pressBackButton();

  expect(screen.queryByText('Discard changes?')).toBeNull();
  expect(screen.getByLabelText('Odometer')).toHaveDisplayValue('42300');
});

test('returns from the columns of an import to its preview', async () => {
  const { adapters } = await renderApp();
  const uri = adapters.writeCacheFile('csv', Buffer.from(SPREADSHEET_TEXT));
  adapters.documentPicker.pickDocument.mockResolvedValueOnce({ uri, name: 'fuel.csv' });
  await pressButton('Settings');
  await pressButton('Import from another app');
  await pressButton('Choose a file');
  await pressButton(/^Columns/);

  await pressBackButton();

  expect(screen.getByText('Check your import')).toBeOnTheScreen();
});
