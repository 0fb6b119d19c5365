import { fireEvent, screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

import { renderApp } from '../support/renderApp';
import { pressButton } from '../support/userActions';

test('pressing the row of the focused field requests the keyboard again', async () => {
  await renderApp({});
  await pressButton('Fill-up for Blue hatch');
  TextInput.prototype.isFocused.mockReturnValueOnce(true);

  fireEvent.press(screen.getByText('Odometer'));

  expect(KeyboardController.setFocusTo).toHaveBeenCalledWith('current');
});
