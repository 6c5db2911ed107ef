import { SEA_LEVEL } from '../../../tests/fixtures/air';
import { createTestFormatter } from '../../../tests/fixtures/environment';
import { UNIT_PRESETS } from '../../constants/units';
import { evaluateStateDraft } from './stateDraft';

test('an error names its limit in the user’s unit', () => {
  const draft = { inputPair: ['tdb', 'rh'], inputValues: [95, ''] };
  const { error } = evaluateStateDraft(
    draft,
    SEA_LEVEL,
    createTestFormatter('en-US', UNIT_PRESETS.ip),
  );
  expect(error).toEqual({ message: 'Dry bulb can’t be above 194.0\u00A0°F.', indexes: [0] });
});

test('a saturation limit is rounded down, so that typing it is valid', () => {
  // Saturated air at 20 °C holds 14.695 g/kg by the ideal-gas equations.
  const draft = { inputPair: ['tdb', 'w'], inputValues: [20, 0.02] };
  expect(evaluateStateDraft(draft, SEA_LEVEL, createTestFormatter()).error.message).toContain(
    '14.69',
  );
});
