import {
  SEA_LEVEL,
  convertFahrenheit,
  createAir,
  expectWithin,
  expectWithinPercent,
} from '../../../../tests/fixtures/air';
import { coolToTemperature } from './cooling';
import { coolByEvaporation } from './evaporative';
import { addHeat, heatToTemperature } from './heating';
import { recoverHeat } from './recovery';
import { absorbRoomGains } from './room';
import { humidifyToRatio, humidifyToRelativeHumidity } from './steam';

const createInlet = (readings, massFlow = 1) => ({
  air: createAir(readings),
  massFlow,
  context: SEA_LEVEL,
});

describe('published cases', () => {
  test('steam humidifier, Handbook example 5', () => {
    // ChemicaLogic MoistAirTab example 5. Its steam is at 110 °C, which adds 0.11 K, and it uses real gas.
    const { leavingAir, waterFlow } = humidifyToRatio(
      createInlet({ tdb: 20, twb: 8 }, 2),
      createAir({ tdb: 21, tdp: 13 }).w,
    );
    expectWithin(leavingAir.tdb, 21.14, 0.15);
    expectWithinPercent(waterFlow / 3600, 0.0151, 1);
  });

  test('evaporative cooler at 85 %', () => {
    // codingace.net; its psychrometer wet bulb is 0.2 K above the thermodynamic one.
    expectWithin(
      coolByEvaporation(createInlet({ tdb: 35, rh: 0.3 }), 0.85).leavingAir.tdb,
      23.71,
      0.2,
    );
  });

  test('sensible heat recovery', () => {
    // Engineering ToolBox: 473,040 Btu/h with the factor 1.08, which is 0.5 % below dry standard air's.
    const inlet = createInlet(
      { tdb: convertFahrenheit(90), rh: 0 },
      ((40_000 * 1.699) / 3600) * 1.204,
    );
    expectWithinPercent(
      recoverHeat(inlet, createAir({ tdb: convertFahrenheit(75), rh: 0 }), 0.73, 0).duty * 3412.14,
      -473_040,
      0.5,
    );
  });

  test.each([
    [40, 12, 0.2, 5],
    [32, 22, 0.3, 17.71],
  ])(
    '%d to %d °C with bypass factor %d has a surface at %d °C',
    (tdb, leavingTemperature, bypassFactor, expected) => {
      // Examination problems from selfstudy365.com and ques10.com.
      expectWithin(
        coolToTemperature(createInlet({ tdb, rh: 0.4 }), leavingTemperature, bypassFactor)
          .apparatusDewPoint,
        expected,
        0.005,
      );
    },
  );

  test('room gains, Handbook example 6', () => {
    // Read from a chart: supply at 15 °C and 39 kJ/kg gives a room at 25 °C and 54 kJ/kg.
    const { leavingAir } = absorbRoomGains(
      createInlet({ tdb: 15, h: 39 }, 0.8556),
      9,
      0.0015 * 2555.58,
    );
    expectWithin(leavingAir.tdb, 25, 0.5);
    expectWithin(leavingAir.h, 54, 0.5);
  });
});

test('a coil whose surface is above the dew point is dry', () => {
  expect(coolToTemperature(createInlet({ tdb: 30, tdp: 5 }), 18, 0.1)).toMatchObject({
    isDry: true,
    waterFlow: expect.closeTo(0, 9),
  });
});

test('a cooling coil never leaves supersaturated air', () => {
  expect(coolToTemperature(createInlet({ tdb: 35, rh: 0.95 }), 15, 0.3).leavingAir.rh).toBeCloseTo(
    1,
    9,
  );
});

test('steam reaches a relative-humidity target', () => {
  expect(
    humidifyToRelativeHumidity(createInlet({ tdb: 22, rh: 0.1 }), 0.45).leavingAir.rh,
  ).toBeCloseTo(0.45, 6);
});

test('heat recovery conserves water across both air streams', () => {
  const extractAir = createAir({ tdb: 22, rh: 0.4 });
  const { waterFlow, condensateFlow, exhaustAir } = recoverHeat(
    createInlet({ tdb: -12, rh: 0.9 }),
    extractAir,
    0.75,
    0.2,
  );
  expect(waterFlow + condensateFlow).toBeCloseTo(3600 * (extractAir.w - exhaustAir.w), 6);
});

test('an exhaust below freezing that stays dry has no frost risk', () => {
  const { exhaustAir, hasFrostRisk } = recoverHeat(
    createInlet({ tdb: -15, rh: 0.8 }),
    createAir({ tdb: 20, rh: 0.05 }),
    0.8,
    0,
  );
  expect(exhaustAir.tdb).toBeLessThan(0);
  expect(hasFrostRisk).toBe(false);
});

test.each([
  ['heatingTargetTooLow', () => heatToTemperature(createInlet({ tdb: 20, rh: 0.5 }), 15)],
  ['coolingTargetTooHigh', () => coolToTemperature(createInlet({ tdb: 20, rh: 0.5 }), 25, 0.1)],
  ['coilTooCold', () => coolToTemperature(createInlet({ tdb: 40, rh: 0.5 }), 5, 0.8)],
  [
    'humidityTargetTooLow',
    () => humidifyToRelativeHumidity(createInlet({ tdb: 20, rh: 0.5 }), 0.4),
  ],
  [
    'humidityTargetUnreachable',
    () => humidifyToRelativeHumidity(createInlet({ tdb: 89, rh: 0.01 }), 0.99),
  ],
  ['noAirflow', () => addHeat(createInlet({ tdb: 20, rh: 0.5 }, 0), 5)],
  ['noState', () => addHeat(createInlet({ tdb: 20, rh: 0.5 }), 500)],
])('an unreachable target gives %s', (code, runStep) => {
  expect(runStep().error.code).toBe(code);
});
