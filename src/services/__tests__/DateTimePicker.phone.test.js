import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { DateTimePicker } from '../DateTimePicker.js';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

const INITIAL_VALUE = new Date('2026-01-09T13:58');
const PICKED_VALUE = new Date('2026-01-08T09:30');

const getNativeProps = () =>
  (Platform.OS === 'android' ? DateTimePickerAndroid.open : NativePicker).mock.lastCall[0];

async function renderPicker() {
  const onChange = jest.fn();
  await render(<DateTimePicker mode="datetime" value={INITIAL_VALUE} onChange={onChange} />);
  return onChange;
}

test('opens at the current value', async () => {
  await renderPicker();
  expect(getNativeProps().value).toBe(INITIAL_VALUE);
});

test('reports a time on another day once', async () => {
  const onChange = await renderPicker();
  if (Platform.OS === 'android') {
    getNativeProps().onNeutralButtonPress();
    getNativeProps().onValueChange({}, new Date('2026-01-08T13:58'));
  }
  getNativeProps().onValueChange({}, PICKED_VALUE);
  expect(onChange.mock.calls).toEqual([[PICKED_VALUE]]);
});
