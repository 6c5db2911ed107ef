import * as fc from 'fast-check';
import {
  SEA_LEVEL,
  convertFahrenheit,
  createAir,
  expectWithin,
  expectWithinPercent,
  generateAir,
} from '../../../tests/fixtures/air';
import { analyzeCoil } from './coil';
import { calculateLoad } from './load';

const BTU_PER_HOUR_PER_KW = 3412.14;

function createProcess(entering, leaving, airflowM3h, context = SEA_LEVEL) {
  return {
    enteringAir: createAir(entering, context),
    leavingAir: createAir(leaving, context),
    airflowM3h,
    airflowBasis: 'entering',
  };
}

const workedProcess = createProcess({ tdb: 27, rh: 0.5 }, { tdb: 13, rh: 0.95 }, 5000);

describe('published cases', () => {
  // Computed with PsychroLib's equations; each tolerance is half a printed digit.
  test.each([
    ['qTotal', 32.33, 0.005],
    ['qSens', 22.97, 0.005],
    ['qLat', 9.36, 0.005],
    ['shr', 0.711, 0.0005],
    ['condensateKgH', 13.21, 0.005],
    ['apparatusDewPoint', 11.92, 0.005],
    ['bypassFactor', 0.072, 0.0005],
  ])('27 °C / 50 percent to 13 °C / 95 percent has %s = %d', (key, expected, tolerance) => {
    expectWithin(analyzeCoil(workedProcess, SEA_LEVEL)[key], expected, tolerance);
  });

  test('a coil at 5280 ft', () => {
    const context = { ...SEA_LEVEL, pressureKPa: 83.43 };
    const entering = { tdb: convertFahrenheit(80), twb: convertFahrenheit(63) };
    const coil = analyzeCoil(
      createProcess(
        entering,
        { tdb: convertFahrenheit(55), twb: convertFahrenheit(52) },
        4000 * 1.699,
        context,
      ),
      context,
    );
    expectWithinPercent(coil.qTotal * BTU_PER_HOUR_PER_KW, 114_385, 0.02);
    expectWithin(coil.bypassFactor, 0.197, 0.0005);
  });

  test('the refrigeration load of Handbook example 3, in SI', () => {
    // ChemicaLogic MoistAirTab example 4 uses real-gas properties, about 0.5 % more water.
    expectWithinPercent(
      analyzeCoil(createProcess({ tdb: 30, rh: 0.5 }, { tdb: 10, rh: 1 }, 5 * 3600), SEA_LEVEL)
        .refrigerationLoad,
      198.18,
      0.5,
    );
  });

  test('the refrigeration load of Handbook example 3, in I-P', () => {
    // Quoted in adicot-site's hand-worked checks, which allow 0.5 %.
    const process = createProcess(
      { tdb: convertFahrenheit(85), rh: 0.5 },
      { tdb: 10, rh: 1 },
      10_000 * 1.699,
    );
    expectWithinPercent(
      (analyzeCoil(process, SEA_LEVEL).refrigerationLoad * BTU_PER_HOUR_PER_KW) / 12_000,
      50.77,
      0.5,
    );
  });

  test('sensible heating is a negative load', () => {
    // A laboratory exercise read from a chart: 12.53 kW, good to 1 %.
    const { w } = createAir({ tdb: 10, rh: 0.8 });
    expectWithinPercent(
      calculateLoad(createProcess({ tdb: 10, w }, { tdb: 30, w }, 1800), SEA_LEVEL).qTotal,
      -12.53,
      1,
    );
  });
});

test('sensible + latent = total with the default method', () => {
  fc.assert(
    fc.property(generateAir(-20, 60), generateAir(-20, 60), (enteringAir, leavingAir) => {
      const { qSens, qLat, qTotal } = calculateLoad(
        { ...workedProcess, enteringAir, leavingAir },
        SEA_LEVEL,
      );
      expect(qSens + qLat).toBeCloseTo(qTotal, 4);
    }),
  );
});

test('the Magnus method takes a latent heat of 2501 kJ/kg', () => {
  const { qLat, moistureKgH } = calculateLoad(workedProcess, { ...SEA_LEVEL, method: 'magnus' });
  expect(qLat).toBeCloseTo((moistureKgH / 3600) * 2501, 9);
});

test('airflow measured at the leaving air uses its specific volume', () => {
  expect(
    calculateLoad({ ...workedProcess, airflowBasis: 'leaving' }, SEA_LEVEL).massFlow,
  ).toBeCloseTo(5000 / 3600 / workedProcess.leavingAir.v, 9);
});

test('one state given as two different pairs has no SHR', () => {
  const { twb, v } = createAir({ tdb: 27, rh: 0.5 });
  expect(
    calculateLoad(createProcess({ tdb: 27, rh: 0.5 }, { twb, v }, 5000), SEA_LEVEL).shr,
  ).toBeNull();
});

test('a dry coil’s apparatus dew point is the air’s dew point', () => {
  expect(
    analyzeCoil(createProcess({ tdb: 30, tdp: 10 }, { tdb: 20, tdp: 10 }, 5000), SEA_LEVEL)
      .apparatusDewPoint,
  ).toBeCloseTo(10, 5);
});

test('a process line that misses the saturation curve has no apparatus dew point', () => {
  expect(
    analyzeCoil(createProcess({ tdb: 27, rh: 0.7 }, { tdb: 25, rh: 0.3 }, 5000), SEA_LEVEL)
      .apparatusDewPoint,
  ).toBeNull();
});
