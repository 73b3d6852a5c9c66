import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { turboModules } from './nativeModules.js';

// Longer than a screen transition and than the entry sheet's tap blocking.
const TRANSITION_DURATION_MS = 500;

export const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));

export const finishTransitions = () => advanceTime(TRANSITION_DURATION_MS);

/** Presses the controls with these accessibility labels, in order. */
export async function tapControls(...labels) {
  for (const label of labels) {
    await userEvent.press(screen.getByRole(/button|link|radio|switch|tab/, { name: label }));
    await finishTransitions();
  }
}

export async function typeText(label, text) {
  await fireEvent.changeText(screen.getByLabelText(label), text);
  await finishTransitions();
}

const listHostElements = (predicate) => screen.container.queryAll(predicate);

/** Sets a date field through Android's dialog or iOS's wheels. */
export async function pickDate(fieldLabel, date) {
  const timestamp = date.getTime();
  if (Platform.OS === 'android') {
    turboModules.RNCDatePicker.open.mockResolvedValueOnce({ action: 'dateSetAction', timestamp });
    await tapControls(fieldLabel);
    return;
  }
  await tapControls(fieldLabel);
  const [picker] = listHostElements(({ type }) => type === 'RNDateTimePicker');
  await fireEvent(picker, 'change', { nativeEvent: { timestamp } });
  await tapControls('Done');
}

/** Jest computes no layout, so this reports one size to every view that observes its own. */
export async function emitLayout() {
  const nativeEvent = { layout: { x: 0, y: 0, width: 390, height: 600 } };
  const elements = listHostElements(({ props }) => props.onLayout);
  await act(() => elements.forEach(({ props }) => props.onLayout({ nativeEvent })));
}
