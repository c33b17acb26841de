import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

type Words = string | RegExp;

/** Waits for a control with that label or text, and presses it. Of several, the topmost wins. */
export async function tap(name: Words, role: Words = /button|radio|checkbox|tab/) {
  const controls = await screen.findAllByRole(role, { name, disabled: false });
  await act(async () => fireEvent.press(controls.at(-1)));
}

export async function type(label: Words, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

// Compares the count, because Jest takes seconds to print an element into each try's failure.
const untilNone = (find: () => unknown[]) => waitFor(() => expect(find().length).toBe(0));

export async function untilGone(text: Words) {
  await untilNone(() => screen.queryAllByText(text));
}

/** Waits until no pending mark shows. */
export async function untilSent() {
  await untilNone(() => screen.queryAllByLabelText('Waiting to send'));
}

/** Opens the system's picker from the field with that label, and picks `2027-03-08` or `22:00`. */
export async function pick(label: string, value: string) {
  await tap(new RegExp(`^${label}: `));
  const date = new Date(value.includes(':') ? `2027-01-01T${value}:00Z` : `${value}T12:00:00Z`);
  if (Platform.OS === 'android') {
    await act(async () =>
      jest.mocked(DateTimePickerAndroid.open).mock.lastCall[0].onValueChange({}, date),
    );
    return;
  }
  fireEvent(screen.getByTestId('system picker'), 'valueChange', {}, date);
  await tap('OK');
}

/** A task's row, by its title. */
export const row = (title: Words, state = {}) =>
  screen.findByRole('checkbox', { name: title, ...state });

/** The two taps of a tick. */
export async function tick(title: string, note?: string) {
  await tap(title, 'checkbox');
  if (note) await type(/^Add a note/, note);
  await tap('Done', 'button');
  await row(title, { checked: true });
}

/** A finger's tap, which unlike `tap` has a place on the screen and a time. */
export function touch(control, nativeEvent: Record<'pageX' | 'pageY' | 'timestamp', number>) {
  fireEvent(control, 'pressIn', { nativeEvent });
  fireEvent.press(control);
}
