import { expect, it } from 'vitest';
import { distinctNames } from '../src';

const named = (...pairs) =>
  distinctNames(
    pairs.map(([name, tag]) => ({ name, tag })),
    ({ tag }) => tag,
  );

it('adds a code only to names that read the same', () => {
  expect(named(['Pressure', 'PT_1'], ['Flow', 'FT_1'], ['pressure', 'PT_2'])).toEqual([
    'Pressure (PT_1)',
    'Flow',
    'pressure (PT_2)',
  ]);
});

it('leaves out the path that long tags share', () => {
  const path = 'ns=2;s=Channel1.Device1.';
  expect(named(['P', `${path}Stage1.PV`], ['P', `${path}Stage2.PV`])).toEqual(['P (…Stage1.PV)', 'P (…Stage2.PV)']);
});
