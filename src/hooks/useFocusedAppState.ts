import { useIsFocused } from 'expo-router';
import { useState } from 'react';
import type { AppState } from '../store/state';
import { useAppState, useAppStore } from './useAppStore';

/** Like `useAppState`, but keeps its last value while the screen is hidden, so a hidden tab does no work. */
export function useFocusedAppState<Value extends object>(
  selector: (state: AppState) => Value,
): Value {
  const isFocused = useIsFocused();
  const { getState } = useAppStore();
  const currentValue = useAppState((state) => (isFocused ? selector(state) : null));
  const [heldValue, setHeldValue] = useState(() => selector(getState()));
  if (currentValue !== null && currentValue !== heldValue) setHeldValue(currentValue);
  return currentValue ?? heldValue;
}
