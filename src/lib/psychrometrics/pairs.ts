import { PARAM_KEYS, type ParamKey } from './types';

/** Humidity ratio and dew point carry the same information, so they do not fix a state. */
export function isValidPair(first: ParamKey, second: ParamKey): boolean {
  return (
    first !== second && !(first === 'w' && second === 'tdp') && !(first === 'tdp' && second === 'w')
  );
}

export function getPartnerKeys(key: ParamKey): ParamKey[] {
  return PARAM_KEYS.filter((partner) => isValidPair(key, partner));
}
