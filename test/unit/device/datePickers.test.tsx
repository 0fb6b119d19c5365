import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';

import { AndroidDatePicker } from '@/src/device/AndroidDatePicker';
import { IosDatePicker } from '@/src/device/IosDatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn(async () => true) },
}));

const onChange = jest.fn();
const onClose = jest.fn();
const PROPS = { date: '2026-03-01', maxDate: '2026-10-24', onChange, onClose };

beforeEach(() => jest.clearAllMocks());

describe.each([
  ['AndroidDatePicker', AndroidDatePicker, DateTimePickerAndroid.open],
  ['IosDatePicker', IosDatePicker, DateTimePicker],
])('%s', (_name, DatePicker, nativePicker) => {
  test('opens on the date in local time', () => {
    render(<DatePicker {...PROPS} />);

    expect(nativePicker.mock.lastCall[0]).toMatchObject({
      value: new Date(2026, 2, 1),
      maximumDate: new Date(2026, 9, 24),
    });
  });

  test('reports the local date of the selection', () => {
    render(<DatePicker {...PROPS} />);

    nativePicker.mock.lastCall[0].onValueChange({}, new Date(2025, 11, 31, 23, 30));

    expect(onChange.mock.calls).toEqual([['2025-12-31']]);
  });
});

test('the iOS calendar stays open after a change', () => {
  render(<IosDatePicker {...PROPS} />);

  DateTimePicker.mock.lastCall[0].onValueChange({}, new Date(2025, 2, 1));

  expect(onClose).not.toHaveBeenCalled();
});

describe('the Android dialog', () => {
  test('closes after a selection', () => {
    render(<AndroidDatePicker {...PROPS} />);

    DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, new Date(2025, 2, 1));

    expect(onClose).toHaveBeenCalledTimes(1);
  });

  test.each(['onDismiss', 'onError'])('closes without a change after %s', (callbackName) => {
    render(<AndroidDatePicker {...PROPS} />);

    DateTimePickerAndroid.open.mock.lastCall[0][callbackName](new Error('Injected failure'));

    expect(onClose).toHaveBeenCalledTimes(1);
    expect(onChange).not.toHaveBeenCalled();
  });

  test('does not open again when the form renders', () => {
    const { rerender } = render(<AndroidDatePicker {...PROPS} />);

    rerender(<AndroidDatePicker {...PROPS} onClose={jest.fn()} />);

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  test('is dismissed on unmount', () => {
    render(<AndroidDatePicker {...PROPS} />).unmount();

    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
  });
});
