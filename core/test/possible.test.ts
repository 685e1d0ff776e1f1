import { expect, it } from 'vitest';
import { possibleValues, qualityOf } from '../src';

const NO_LIMITS = { optMin: null, optMax: null, alarmMin: null, alarmMax: null };
const isBelieved = (value, fields) =>
  qualityOf(value, 'good', possibleValues({ ...NO_LIMITS, ...fields }, 700)) === 'good';

it.each([
  ['ch4', 'vol-%', [-0.2, 100.3], [655.35, -25, 327.67]],
  ['o2', 'ppm', [209_000], [-32_768]],
  ['h2s', 'ppm', [-0.4, 5000], [-32_768, -327.68, 2_147_483_647]],
  ['h2s', 'mg/Nm³', [-0.6, 7500], [-32_768]],
  ['temperature', '°C', [-196, 1200], [-3276.8, 3276.7]],
  ['temperature', 'degF', [-320, 3276.7], [6553.5]],
  ['temperature', 'K', [77, 1500], [-1]],
  ['dew_point', '°C', [-90, 60], [-327.68, 327.67]],
  ['pressure', 'barg', [-1, 350], [-327.68, 655.35]],
  ['pressure', 'mbar', [-900, 16_000], [-32_768]],
  ['pressure', 'MPa', [25], [655.35]],
  ['raw_flow', 'Nm³/h', [-5, 7000], [7001, -32_768, 65_535]],
  ['pressure', 'inH2O', [-32_768, 65_535], [3.4e38]],
  ['custom', 'kWh', [2_147_483_647, -32_768], [3.4e38, -3.4e38]],
])('%s in %s can be %j, and not %j', (kind, unit, real, broken) => {
  expect(real.filter((value) => !isBelieved(value, { kind, unit }))).toEqual([]);
  expect(broken.filter((value) => isBelieved(value, { kind, unit }))).toEqual([]);
});

it('gives way to a limit beyond it, so that no alarm is hidden', () => {
  const cylinder = { kind: 'pressure', unit: 'bar', alarmMax: 750 };
  expect([isBelieved(900, cylinder), isBelieved(65_535, cylinder)]).toEqual([true, false]);
});
