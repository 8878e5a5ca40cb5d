import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

type Words = string | RegExp;

const CONTROLS = /^(button|tab|radio|checkbox|link)$/;

/** Waits for the one enabled control that has this label or holds this text, and presses it. */
export async function tap(name: Words): Promise<void> {
  fireEvent.press(await screen.findByRole(CONTROLS, { name, disabled: false }));
}

export async function fill(label: Words, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function see(text: Words): Promise<void> {
  await screen.findAllByText(text);
}

export async function seeNo(text: Words): Promise<void> {
  await waitFor(() => expect(screen.queryAllByText(text).length).toBe(0));
}

/** Picks a day (2027-01-20) or a time (15:30) in the system picker that a field opens. */
export async function pick(label: Words, dayOrTime: string): Promise<void> {
  const date = new Date(dayOrTime.includes(':') ? `2027-01-01T${dayOrTime}` : `${dayOrTime}T12:00`);
  const event = { nativeEvent: { timestamp: date.getTime(), utcOffset: 0 } };
  await tap(label);

  const picker =
    Platform.OS === 'ios' ? jest.mocked(DateTimePicker) : jest.mocked(DateTimePickerAndroid.open);
  await act(async () => picker.mock.lastCall?.[0].onValueChange?.(event, date));
  if (Platform.OS === 'ios') await tap('Pronto');
}
