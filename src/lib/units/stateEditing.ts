import { isValidPair } from '../psychrometrics/pairs';
import type { AirProperties, ParamKey } from '../psychrometrics/types';
import type { InputIndex, StateDraft } from './stateDraft';

export function replaceAt<T>([first, second]: [T, T], index: InputIndex, value: T): [T, T] {
  return index === 0 ? [value, second] : [first, value];
}

/** Makes `key` the input at `index`, filled with its current value so that the state stays the same. */
export function changeInputKey(
  draft: StateDraft,
  index: InputIndex,
  key: ParamKey,
  air: AirProperties | null,
): StateDraft {
  const { inputPair, inputValues } = draft;
  const otherIndex = index === 0 ? 1 : 0;
  if (key === inputPair[index]) return draft;
  if (key === inputPair[otherIndex])
    return {
      inputPair: [inputPair[1], inputPair[0]],
      inputValues: [inputValues[1], inputValues[0]],
    };

  const changed: StateDraft = {
    inputPair: replaceAt(inputPair, index, key),
    inputValues: replaceAt(inputValues, index, air?.[key] ?? ''),
  };
  return isValidPair(...changed.inputPair)
    ? changed
    : changeInputKey(changed, otherIndex, 'tdb', air);
}

/** Makes a result an input, keeping dry bulb as the other input where possible. */
export function promoteToInput(draft: StateDraft, key: ParamKey, air: AirProperties): StateDraft {
  const [firstKey, secondKey] = draft.inputPair;
  if (key === firstKey || key === secondKey) return draft;
  const replacesFirst = key === 'tdb' || secondKey === 'tdb' || !isValidPair(firstKey, key);
  return changeInputKey(draft, replacesFirst ? 0 : 1, key, air);
}
