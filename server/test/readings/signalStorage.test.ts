import fc from 'fast-check';
import { expect, test } from 'vitest';
import { decodeSignals, encodeSignals } from '../../src/readings/signalStorage';

// Few times, so that neighbours often share all five, or all but one.
const time = fc.oneof({ arbitrary: fc.constant(1_770_000_000_000), weight: 12 }, fc.constantFrom(-Infinity, 1));
const signal = fc.record({
  ts: time,
  stamp: time,
  usableTs: time,
  usableArrivedAt: time,
  firstTs: time,
  value: fc.option(fc.double({ noNaN: true })),
  quality: fc.constantFrom('good', 'suspect', 'bad'),
  hasChanged: fc.boolean(),
});
const encode = (signals) => encodeSignals(signals.map((signal) => ({ signal })));

test('any signals read back as they were written', () => {
  fc.assert(
    fc.property(fc.array(signal, { maxLength: 100, size: 'max' }), (signals) => {
      expect(encode(signals).flatMap(decodeSignals)).toEqual(signals);
    }),
    { seed: 1 },
  );
});

test('the tags of one message store its times once', () => {
  const [one] = fc.sample(signal, { seed: 1, numRuns: 1 });
  const pages = encode(Array.from({ length: 20 }, (_, value) => ({ ...one, value })));
  expect(pages.map(({ length }) => length)).toEqual([20 * 9 + 40]);
});
