import { describe, expect, it } from 'vitest';
import { matchKey, parseCollectorRequest } from '../src';

const TS = Date.parse('2026-02-03T10:15:00Z');
const parse = (body) => parseCollectorRequest(body, 'BM-02', TS);
const withStamp = (ts) => parse({ ts, readings: [{ tag: 'A', value: 1 }] });
const withReading = (reading) => parse({ readings: [{ tag: 'A', value: 1, ...reading }] });

describe('ts', () => {
  it.each([
    '2026-02-03T10:15:00Z',
    '2026-02-03t10:15:00z',
    '2026-02-03T10:15Z',
    '2026-02-03 11:15:00+01:00',
    '2026-02-03 11:15:00 +0100',
    '2026-02-03T11:15:00+01',
    '2026-02-03T04:45:00.0000004-05:30',
    TS,
    TS / 1000,
    String(TS),
    ` ${TS / 1000} `,
    undefined,
    null,
  ])('reads %j', (ts) => expect(withStamp(ts).messages[0].ts).toBe(TS));

  it('keeps fractions of a second', () => {
    expect(withStamp('2026-02-03T10:15:00.5Z').messages[0].ts).toBe(TS + 500);
    expect(withStamp(TS / 1000 + 0.25).messages[0].ts).toBe(TS + 250);
  });

  it.each([
    ['2026-02-03T10:15:00', /no time zone/],
    ['03/02/2026 10:15', /not ISO 8601/],
    ['2025-02-30T10:15:00Z', /not a real date/],
    ['1970-01-01T00:00:12Z', /before 2000/],
    [0, /before 2000/],
    ['2026-02-03T10:20:01Z', /5 min ahead/],
    [TS * 1e6, /too large/],
    ['', /not ISO 8601/],
    [{}, /not a time/],
  ])('refuses %j, with the cause', (ts, reason) => {
    expect(withStamp(ts)).toMatchObject({
      messages: [],
      rejected: [{ message: 0, reason: expect.stringMatching(reason) }],
    });
  });

  it('refuses a tag repeated with no stamp, and keeps the first', () => {
    const { messages, rejected } = parse([
      { readings: [{ tag: 'A', value: 1 }] },
      { readings: [{ tag: 'a', value: 2 }] },
    ]);
    expect(messages.flatMap(({ readings }) => readings)).toMatchObject([{ value: 1 }]);
    expect(rejected).toMatchObject([{ message: 1, tag: 'a' }]);
  });

  it('warns of the age of old readings', () => {
    expect([...withStamp(TS - 7_200_000).warnings]).toEqual([expect.stringContaining('2 h old')]);
  });
});

describe('readings', () => {
  it.each([
    [{ value: '97.4' }, 97.4, 'good'],
    [{ value: '97,4' }, 97.4, 'good'],
    [{ value: true }, 1, 'good'],
    [{ value: false }, 0, 'good'],
    [{ value: null }, null, 'bad'],
    [{ value: '' }, null, 'bad'],
    [{ value: 'NaN', quality: 'good' }, null, 'bad'],
    [{ quality: 'GOOD' }, 1, 'good'],
    [{ quality: 'Uncertain' }, 1, 'suspect'],
    [{ quality: true }, 1, 'good'],
    [{ quality: false }, 1, 'bad'],
    [{ tag: ' A\t' }, 1, 'good'],
  ])('reads %j', (reading, value, quality) => {
    const { messages, warnings } = withReading(reading);
    expect(messages[0].readings).toEqual([{ tag: 'A', value, quality }]);
    expect(warnings.size).toBe(0);
  });

  it.each([0, 192, 'ok'])('stores the quality %j as suspect, and says so', (quality) => {
    const { messages, warnings } = withReading({ quality });
    expect(messages[0].readings[0].quality).toBe('suspect');
    expect(warnings.size).toBe(1);
  });

  it.each([
    { value: '1,234' },
    { value: 'high' },
    { value: Infinity },
    { value: [1] },
    { value: undefined },
    { tag: '' },
    { tag: 'a\0' },
  ])('refuses %j alone', (reading) => {
    const { messages, rejected } = parse({
      readings: [
        { tag: 'A', value: 1, ...reading },
        { tag: 'B', value: 2 },
      ],
    });
    expect(messages[0].readings).toMatchObject([{ tag: 'B' }]);
    expect(rejected).toHaveLength(1);
  });
});

describe('a request', () => {
  it.each([[42], ['text'], [null], [[1, 2]], [{ readings: { A: 1 } }], [{ tag: 'A', value: 1 }], [{ Readings: [] }]])(
    'is refused when it is %j',
    (body) => expect(() => parse(body)).toThrow(/or a list of such messages/),
  );

  it('is refused for another plant only when every message names one', () => {
    const other = { plantSiteCode: 'BM-03', readings: [] };
    expect(() => parse([other])).toThrow(/BM-03.*BM-02/);
    expect(parse([{ plantSiteCode: ' bm-02', readings: [] }, other])).toMatchObject({
      messages: [{}],
      rejected: [{ message: 1 }],
    });
  });

  it('is put in time order', () => {
    expect(parse([{ ts: TS }, { ts: TS - 1000 }]).messages.map(({ ts }) => ts)).toEqual([TS - 1000, TS]);
  });
});

it('matches a name pasted with a no-break space or a subscript', () => {
  expect(matchKey(' Analyser\u00a0CH₄')).toBe(matchKey('analyser ch4'));
});
