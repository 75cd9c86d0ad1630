// Drives the mounted app by the labels of its controls. Covered screens are hidden from the queries.
import {act, fireEvent, screen} from '@testing-library/react-native/pure';

// Lets a change reach the outbox and a list finish its first layout.
const SETTLE_TIME_MS = 50;

export async function runAndSettle(action) {
  await act(async () => {
    action();
  });
  await act(() => new Promise(resolve => setTimeout(resolve, SETTLE_TIME_MS)));
}

/** Presses the last match, which is in the topmost dialog when one is open. */
export const pressText = text =>
  runAndSettle(() => fireEvent.press(screen.getAllByText(text).at(-1)));

export const pressButton = label =>
  runAndSettle(() => fireEvent.press(screen.getByLabelText(label)));

export const fillField = (label, text) =>
  runAndSettle(() => fireEvent.changeText(screen.getByLabelText(label), text));
