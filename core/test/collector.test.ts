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
    TS * 1e3,
    TS * 1e6,
    `${TS}000123`,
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
    [TS * 1e9, /too large/],
    ['2026-13-03T10:15:00Z', /not a real date/],
    // Other ways of counting must not pass as some unit of epoch time: digits of a date, Windows' and .NET's ticks.
    [20260203101500, /ahead/],
    [(TS + 11_644_473_600_000) * 1e4, /before 2000/],
    [(TS + 62_135_596_800_000) * 1e4, /before 2000/],
    [46056.43, /before 2000/],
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

describe('a time under another name', () => {
  const OLD = TS - 3 * 3_600_000;
  const OLD_ISO = '2026-02-03T07:15:00Z';
  const NAMES = 'ts TS t time Time timestamp timeStamp time_stamp @timestamp _time DateTime sourceTimestamp'.split(' ');
  const A = { tag: 'A', value: 1 };
  const timesOf = ({ messages }) => messages.map(({ ts, readings }) => [ts, readings.map(({ tag }) => tag).join('')]);

  it.each(NAMES)('is read as %s, on a message or a reading', (name) => {
    for (const body of [{ [name]: OLD_ISO, readings: [A] }, { readings: [{ ...A, [name]: OLD }] }]) {
      expect(parse(body).messages).toMatchObject([{ ts: OLD, stamped: true, readings: [A] }]);
    }
  });

  it('on a reading comes before the message’s, and lets a tag be repeated', () => {
    const readings = [A, { ...A, ts: OLD }, { tag: 'B', value: 2, time: OLD_ISO }, { tag: 'C', value: 3, ts: TS }];
    const request = parse({ ts: TS, readings });
    expect(timesOf(request)).toEqual([
      [OLD, 'AB'],
      [TS, 'AC'],
    ]);
    expect(request.rejected).toEqual([]);
  });

  it('is read on equipment too', () => {
    const { messages } = parse({ equipment: [{ Name: 'Dryer', STATUS: 'fault', time: OLD }] });
    expect(messages).toMatchObject([{ ts: OLD, equipment: [{ name: 'Dryer', status: 'fault' }] }]);
  });

  it('is refused where two disagree, with both in the reason', () => {
    const reason = expect.stringMatching(/ts "\d+" and time "2026-02-03T07:15:00Z" disagree/);
    expect(parse({ time: OLD_ISO, ts: TS, readings: [A] })).toMatchObject({
      messages: [],
      rejected: [{ tag: null, reason }],
    });
    const request = parse([{}, { readings: [A, { tag: 'B', value: 2, ts: TS, time: OLD_ISO }] }]);
    expect(request.rejected).toEqual([{ message: 1, tag: 'B', reason }]);
    expect(timesOf(request)[1]).toEqual([TS, 'A']);
  });

  it('gives way to ts where the two agree to the second, or it is only a time of day', () => {
    expect(timesOf(parse({ time: TS / 1000, ts: TS + 250, readings: [A] }))).toEqual([[TS + 250, 'A']]);
    const request = parse({ time: '11:15', ts: TS, readings: [A] });
    expect([timesOf(request), [...request.warnings]]).toEqual([[[TS, 'A']], [expect.stringContaining('"time"')]]);
  });

  it.each([{ time: '07:15' }, { date: '2026-02-03', time: '07:15' }, { t: TS + 600_000 }])(
    'is never replaced by now when it is %j',
    (time) => {
      expect(parse({ ...time, readings: [A] }).messages).toEqual([]);
      expect(withReading(time)).toMatchObject({ messages: [{ readings: [] }], rejected: [{ tag: 'A' }] });
    },
  );

  it('that is not known is named in a warning', () => {
    const { warnings } = parse({ sampledAt: OLD, readings: [{ ...A, when: OLD, unit: null }] });
    expect([...warnings]).toEqual(['The field "sampledAt" was ignored', 'The field "when" was ignored']);
  });
});

describe('field names', () => {
  it('match in any letter case', () => {
    const clean = {
      plantSiteCode: 'BM-02',
      ts: TS - 1000,
      readings: [{ tag: 'A', value: 1, quality: 'suspect' }],
      equipment: [{ name: 'Dryer', status: 'fault' }],
    };
    const shouted = JSON.stringify(clean).replace(/"\w+":/g, (name) => name.toUpperCase());
    expect(parse(JSON.parse(shouted))).toEqual(parse(clean));
    expect(() => parse({ plant_site_code: 'BM-03', readings: [] })).toThrow(/not this key’s plant/);
  });

  it('may not say two things', () => {
    expect(withReading({ Value: 2 }).rejected).toMatchObject([{ tag: 'A', reason: expect.stringMatching(/twice/) }]);
    expect(withReading({ Value: 1 }).rejected).toEqual([]);
    expect(parse({ readings: [], Readings: [{ tag: 'A', value: 1 }] }).rejected).toHaveLength(1);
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
    [{ value: 'true' }, 1, 'good'],
    [{ value: 'FALSE' }, 0, 'good'],
    [{ Quality: 'bad' }, 1, 'bad'],
    [{ q: false }, 1, 'bad'],
    [{ quality: ' ｂａｄ' }, 1, 'bad'],
    [{ value: null, q: true }, null, 'bad'],
    [{ statusCode: 'BadSensorFailure' }, 1, 'bad'],
    [{ quality: 'good', q: false }, 1, 'bad'],
    [{ quality: 'Good', statusCode: 0 }, 1, 'good'],
    [{ quality: 'BadNoCommunication' }, 1, 'bad'],
    [{ quality: 'Bad_NotConnected' }, 1, 'bad'],
    [{ quality: 'UncertainLastUsableValue' }, 1, 'suspect'],
    [{ quality: 'GoodLocalOverride' }, 1, 'good'],
    [{ quality: 'OK (0x0)' }, 1, 'good'],
    [{ quality: 'The operation succeeded. StatusGood (0x0)' }, 1, 'good'],
    [{ quality: 'There has been a failure in the sensor. StatusBadSensorFailure (0x808C0000)' }, 1, 'bad'],
  ])('reads %j', (reading, value, quality) => {
    const { messages, warnings } = withReading(reading);
    expect(messages[0].readings).toEqual([{ tag: 'A', value, quality }]);
    expect(warnings.size).toBe(0);
  });

  it('takes a register’s number as a tag', () => {
    expect(withReading({ tag: 40001 }).messages[0].readings).toEqual([{ tag: '40001', value: 1, quality: 'good' }]);
  });

  it('is no better than the quality of its message', () => {
    const readings = ['good', 'bad'].map((quality) => ({ tag: quality, value: 1, quality }));
    const qualities = (quality) => parse({ quality, readings }).messages[0].readings.map((one) => one.quality);
    expect(['good', 'uncertain', 'bad'].map(qualities).flat().join(' ')).toBe('good bad suspect bad bad bad');
  });

  it.each([0, 192, '0x80310000', 'not good', { value: 0 }])(
    'stores the quality %j as suspect, and says so',
    (quality) => {
      const { messages, warnings } = withReading({ quality });
      expect(messages[0].readings[0].quality).toBe('suspect');
      expect(warnings.size).toBe(1);
    },
  );

  it.each([
    { value: '1,234' },
    { value: 'high' },
    { value: Infinity },
    { value: [1] },
    { value: undefined },
    { tag: '' },
    { tag: 4.1 },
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
  it.each([[42], ['text'], [null], [[1, 2]], [{ readings: { A: 1 } }], [{ tag: 'A', value: 1 }], [{ values: [] }]])(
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
