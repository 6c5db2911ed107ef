import { act } from 'expo-router/testing-library';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { flushUpdates } from './renderApp';

/** Runs a whole gesture through `events`. */
export async function performGesture(testId, events) {
  act(() =>
    fireGestureHandler(getByGestureTestId(testId), [
      { state: State.BEGAN },
      { state: State.ACTIVE, ...events[0] },
      ...events,
      { state: State.END, ...events.at(-1) },
    ]),
  );
  await flushUpdates();
}

/** Moves the finger without lifting it, which `fireGestureHandler` cannot do. */
export async function moveFinger(pixel) {
  await act(async () => {
    getByGestureTestId('chart-drag').handlers.onUpdate(pixel);
    await jest.advanceTimersByTimeAsync(0);
  });
}
