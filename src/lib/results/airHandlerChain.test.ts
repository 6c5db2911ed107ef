import * as fc from 'fast-check';
import { generateUniform } from '../../../tests/fixtures/air';
import { createEnvironment } from '../../../tests/fixtures/environment';
import { createHumidityInput } from '../records/defaults';
import { runDraftChain } from './airHandlerChain';
import { createStep } from './airHandlerTemplates';

const environment = createEnvironment();
/** 3600 m³/h of standard air. */
const SUPPLY_MASS_FLOW = 1.204;

const runSteps = (startingAir, steps) =>
  runDraftChain(
    { kind: 'airHandler', startingAir, airflow: 3600, airflowBasis: 'standard', steps },
    environment,
  );

const inputArbitrary = fc
  .tuple(generateUniform(-15, 40), generateUniform(0, 1))
  .map(([tdb, rh]) => createHumidityInput(tdb, rh));
const fraction = generateUniform(0.05, 1);
const generateStep = (kind, settings) =>
  fc.record(settings).map((values) => createStep(kind, values));
const stepArbitrary = fc.oneof(
  generateStep('heatRecovery', {
    secondAir: inputArbitrary,
    sensibleEffectiveness: fraction,
    latentEffectiveness: fraction,
  }),
  generateStep('heatingCoil', {
    target: fc.constantFrom('duty', 'leavingTemperature'),
    duty: generateUniform(0, 10),
    leavingTemperature: generateUniform(20, 50),
  }),
  generateStep('coolingCoil', {
    leavingTemperature: generateUniform(0, 20),
    bypassFactor: generateUniform(0, 0.3),
  }),
  generateStep('steamHumidifier', { targetRh: fraction }),
  generateStep('evaporativeCooler', { effectiveness: fraction }),
  generateStep('fan', { power: generateUniform(0, 3) }),
  generateStep('room', { sensibleGain: generateUniform(0, 10), latentGain: generateUniform(0, 2) }),
);
const stepsArbitrary = fc
  .tuple(
    fc.array(stepArbitrary, { maxLength: 3 }),
    fc.array(generateStep('mix', { secondAir: inputArbitrary, outdoorFraction: fraction }), {
      maxLength: 1,
    }),
    fc.array(stepArbitrary, { maxLength: 4 }),
  )
  .map((parts) => parts.flat());

test.each([
  ['energy', 'h', 'duty', 1],
  ['water', 'w', 'waterFlow', 3600],
])('any chain balances %s', (_name, key, flowKey, secondsPerUnit) => {
  fc.assert(
    fc.property(inputArbitrary, stepsArbitrary, (startingAir, steps) => {
      const runs = runSteps(startingAir, steps).filter(({ output }) => output.ok);
      fc.pre(runs.length > 0);
      const returnFlow = runs.at(-1).massFlow - runs[0].massFlow;
      const returnAir = runs.find(({ step }) => step.kind === 'mix')?.secondAir.air;
      const mixedIn =
        runs[0].step.kind === 'mix'
          ? runs[0].massFlow * (1 - runs[0].step.outdoorFraction)
          : returnFlow;
      const inflow =
        (runs.at(-1).massFlow - mixedIn) * runs[0].enteringAir[key] +
        mixedIn * (returnAir?.[key] ?? 0);
      const added = runs.reduce((sum, { output }) => sum + output[flowKey] / secondsPerUnit, 0);
      expect(inflow + added).toBeCloseTo(
        runs.at(-1).massFlow * runs.at(-1).output.leavingAir[key],
        5,
      );
    }),
    { numRuns: 500 },
  );
});

test('steps before Mix carry only the outdoor share', () => {
  const runs = runSteps(createHumidityInput(0, 0.5), [
    createStep('fan'),
    createStep('mix', { outdoorFraction: 0.25 }),
    createStep('fan'),
  ]);
  expect(runs.map(({ massFlow }) => massFlow)).toEqual(
    [0.25, 1, 1].map((share) => expect.closeTo(share * SUPPLY_MASS_FLOW, 9)),
  );
});

test('a chain stops before a step with unfinished text', () => {
  expect(
    runSteps(createHumidityInput(20, 0.5), [
      createStep('fan'),
      { ...createStep('fan'), power: '' },
      createStep('fan'),
    ]),
  ).toHaveLength(1);
});

test('two steps with the same target both succeed', () => {
  const steps = [createStep('steamHumidifier'), createStep('steamHumidifier')];
  for (const tdb of [18, 20, 22, 24])
    expect(runSteps(createHumidityInput(tdb, 0.1), steps).map(({ output }) => output.ok)).toEqual([
      true,
      true,
    ]);
});
