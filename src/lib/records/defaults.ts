import { v4 as createId } from 'uuid';
import { STANDARD_PRESSURE_KPA } from '../../constants/physics';
import { ACTIVITY_PRESETS, CLOTHING_PRESETS } from '../../constants/standards';
import { UNIT_PRESETS, type UnitSettings } from '../../constants/units';
import { createTimestamp } from '../i18n/dates';
import { createStateInput } from '../psychrometrics/solveAirState';
import type { StateInput } from '../psychrometrics/types';
import type { DeviceLocale } from '../services';
import type { Project, Settings } from '../storage/recordSchemas';
import type { InputsOf, ScreenKind } from '../storage/toolSchemas';
import { convertToSi, resolveUnits } from '../units/conversion';

export function createDefaultSettings(deviceLocales: DeviceLocale[]): Settings {
  return {
    language: null,
    units: UNIT_PRESETS[deviceLocales[0]?.measurementSystem === 'us' ? 'ip' : 'si'],
    activeProjectId: null,
    chartLayout: 'psychrometric',
    chartLayers: ['savedPoints', 'coilLines', 'airHandlers', 'enthalpy'],
    reportAuthor: '',
    wasUnlocked: false,
  };
}

export function createDefaultProject(id: string = createId()): Project {
  return {
    id,
    name: null,
    client: '',
    pressureKPa: STANDARD_PRESSURE_KPA,
    pressureSource: 'pressure',
    method: 'ashrae',
    createdAt: createTimestamp(),
  };
}

export function createHumidityInput(tdb: number, rh: number): StateInput {
  return createStateInput('tdb', tdb, 'rh', rh);
}

/** The values that screens open with, round in the units of the first launch. */
export function createDefaultInputs(unitSettings: UnitSettings): {
  [Kind in ScreenKind]: InputsOf<Kind>;
} {
  const units = resolveUnits(unitSettings);
  const isFahrenheit = unitSettings.temperature === 'F';
  const pickTemperature = (celsius: number, fahrenheit: number): number =>
    convertToSi(isFahrenheit ? fahrenheit : celsius, units.temperature);
  const pickAirflow = (m3h: number, cfm: number): number =>
    unitSettings.airflow === 'cfm' ? convertToSi(cfm, units.airflow) : m3h;

  const outdoorAir = createHumidityInput(pickTemperature(35, 95), 0.4);
  const roomAir = createHumidityInput(pickTemperature(24, 75), 0.5);
  const coldAir = createHumidityInput(pickTemperature(13, 55), 0.95);
  const airflow = pickAirflow(5000, 3000);
  return {
    calculator: { kind: 'calculator', air: createHumidityInput(25, 0.5) },
    load: {
      kind: 'load',
      enteringAir: roomAir,
      leavingAir: coldAir,
      airflow,
      airflowBasis: 'entering',
    },
    coil: {
      kind: 'coil',
      enteringAir: createHumidityInput(pickTemperature(27, 80), 0.5),
      leavingAir: coldAir,
      airflow,
      airflowBasis: 'entering',
      ratedCapacity: null,
    },
    mix: {
      kind: 'mix',
      outdoorAir,
      returnAir: roomAir,
      proportion: 'fraction',
      outdoorFraction: 0.3,
      outdoorAirflow: pickAirflow(1500, 900),
      returnAirflow: pickAirflow(3500, 2100),
    },
    outdoorAir: {
      kind: 'outdoorAir',
      tracer: 'temperature',
      temperature: {
        outdoor: pickTemperature(35, 95),
        returned: pickTemperature(24, 75),
        mixed: pickTemperature(27, 79),
        accuracy: convertToSi(isFahrenheit ? 0.5 : 0.3, units.temperatureDifference),
      },
      carbonDioxide: { outdoor: 420, returned: 1000, mixed: 850, accuracy: 50 },
      supplyAirflow: null,
    },
    airHandler: {
      kind: 'airHandler',
      startingAir: outdoorAir,
      airflow,
      airflowBasis: 'standard',
      steps: [],
    },
    roomCheck: {
      kind: 'roomCheck',
      air: createHumidityInput(pickTemperature(25, 77), 0.5),
      checkType: 'comfort',
      occupancy: {
        clo: CLOTHING_PRESETS.summer,
        met: ACTIVITY_PRESETS.office,
        airSpeed: 0.1,
        radiantTemperature: null,
      },
      dataCenterClass: 'recommended',
      limitSetId: null,
      surfaceTemperature: null,
      leafTemperature: null,
    },
  };
}
