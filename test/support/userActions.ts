import { act, fireEvent, screen } from '@testing-library/react-native';

/** Runs pending promises, and the fake timers that are due within `durationMs`. */
export async function advanceTime(durationMs = 50) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function pressControl(role, name) {
  const control = await screen.findByRole(role, { name });
  // The handler's promise is not awaited, because it can be waiting for a dialog.
  await act(async () => void fireEvent.press(control));
  await advanceTime();
}

export function pressButton(name) {
  return pressControl('button', name);
}

/** Replaces the text of each field, given as `{ label: text }`. */
export async function fillFields(textsByLabel) {
  for (const [label, text] of Object.entries(textsByLabel)) {
    const input = await screen.findByLabelText(label);
    await act(async () => fireEvent.changeText(input, text));
  }
}
