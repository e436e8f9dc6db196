import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

// Each round lets one render start its queries and receive their results.
const RENDER_ROUND_COUNT = 6;

/** Advances the fake timers by `durationMs`, then lets the resulting requests and renders finish. */
export async function advanceTime(durationMs = 0) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  for (let round = 0; round < RENDER_ROUND_COUNT; round++)
    await act(() => jest.advanceTimersByTimeAsync(5));
}

/** Runs something that changes the app from outside, such as another user's request. */
export async function runExternally(action) {
  const result = await act(async () => action());
  await advanceTime();
  return result;
}

/** Presses the last match, which is the one in the topmost sheet or screen. */
export async function pressControl(name, role = 'button') {
  fireEvent.press(screen.getAllByRole(role, { name }).at(-1));
  await advanceTime();
}

export async function enterText(label, text) {
  fireEvent.changeText(screen.getAllByLabelText(label).at(-1), text);
  await advanceTime();
}

export async function setSwitch(label, value) {
  fireEvent(screen.getByLabelText(label), 'valueChange', value);
  await advanceTime();
}

/** Fires the native picker's own change event, which differs by platform. */
export async function selectOption(label, optionLabel) {
  if (Platform.OS === 'ios') await pressControl(new RegExp(`^${label}: `));
  const picker = screen.getByTestId(`picker-${label}`);
  const index = picker.props.items.findIndex((item) => item.label === optionLabel);
  const nativeEvent = {
    position: index,
    newIndex: index,
    newValue: picker.props.items[index].value,
  };
  fireEvent(picker, Platform.OS === 'ios' ? 'change' : 'select', { nativeEvent });
  await advanceTime();
}

export async function pickDateTime(label, localDateTime) {
  if (Platform.OS === 'android') await pressControl(new RegExp(`^${label}: `));
  const picker =
    Platform.OS === 'android'
      ? DateTimePickerAndroid.open.mock.lastCall[0]
      : screen.getAllByLabelText(label).at(-1).props;
  await runExternally(() => picker.onValueChange({}, new Date(localDateTime)));
}
