import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { DeviceDateTimeInput } from './dateTimeInput';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

const onChange = jest.fn();

/** Returns the props that the platform's picker receives. */
async function openPicker(props) {
  await render(<DeviceDateTimeInput label="Delivery" onChange={onChange} {...props} />);
  if (Platform.OS === 'ios') {
    return jest.mocked(DateTimePicker).mock.lastCall[0];
  }
  await fireEvent.press(screen.getByRole('button', { name: /^Delivery/ }));
  return jest.mocked(DateTimePickerAndroid.open).mock.lastCall[0];
}

test('shows a date and its limits as days in the device’s zone', async () => {
  const props = { mode: 'date', value: '2027-03-14', minDate: '2027-03-10', maxDate: '2028-03-09' };
  expect(await openPicker(props)).toMatchObject({
    value: new Date(2027, 2, 14),
    minimumDate: new Date(2027, 2, 10),
    maximumDate: new Date(2028, 2, 9),
  });
});

test.each([
  { mode: 'date', value: '2027-03-14', expectedValue: '2027-04-02' },
  { mode: 'time', value: '09:00', expectedValue: '23:30' },
])('reports a picked $mode without a time zone', async ({ mode, value, expectedValue }) => {
  const picker = await openPicker({ mode, value });
  picker.onValueChange({}, new Date(2027, 3, 2, 23, 30));
  expect(onChange).toHaveBeenCalledWith(expectedValue);
});
