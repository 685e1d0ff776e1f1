import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { addToLog, HOUR, logKey, MINUTE, PlantPolicy, SECOND } from '../src';

const PLANT = { id: 'plant', orgId: 'org' };

/** A plant and its crew. Like the server, it asks the policy only after a change and at the time that it last named. */
class Night {
  now = 0;
  alerts = [];
  crew = [];
  sent = [];
  private logs = new Map();
  private nextAt = Infinity;

  constructor(...members) {
    for (const member of members) this.join(member);
  }

  join(fields) {
    const usual = { orgId: 'org', role: 'operator', plantIds: [], onCall: true, takesWarnings: true, isDown: false };
    this.crew.push({ ...usual, memberId: `member ${this.crew.length}`, ...fields });
    this.look();
    return this.crew.at(-1);
  }

  raise(severity, fields = {}) {
    const { now, alerts } = this;
    const usual = { state: 'open', resolution: null, ownerId: null, coveredBy: null, muted: false, ackAt: null };
    const id = String(alerts.length).padStart(3, '0');
    alerts.push({ ...usual, id, severity, alwaysNotify: false, startedAt: now, raisedAt: now, ...fields });
    this.look();
    return alerts.at(-1);
  }

  change(subject, fields) {
    Object.assign(subject, fields);
    this.look();
  }

  acknowledge(...alerts) {
    for (const alert of alerts) Object.assign(alert, { state: 'acknowledged', ackAt: this.now });
    this.look();
  }

  pass(ms) {
    const end = this.now + ms;
    while (this.nextAt <= end) {
      this.now = this.nextAt;
      this.look();
    }
    this.now = end;
  }

  /** What a member was sent, as "minute reason ids". */
  told(member = this.crew[0]) {
    return this.sent
      .filter(({ to }) => to === member)
      .map(({ at, reason, alerts }) => `${at / MINUTE} ${reason} ${alerts.map(({ id }) => Number(id))}`);
  }

  look(rounds = 0) {
    if (rounds > 5) throw new Error('The policy never runs out of notices');
    const { now, logs } = this;
    const logOf = (member) => logs.get(member) ?? [];
    const note = (to, alerts, outcome) => logs.set(to, addToLog(logOf(to), alerts.map(logKey), outcome, now));
    const policy = new PlantPolicy(PLANT, this.alerts, this.crew, logOf, now);
    const due = policy.recipients.map((to) => ({ to, ...policy.dueFor(to) }));
    const before = JSON.stringify([...logs.values()]);
    for (const { to, notices, unwanted } of due) {
      note(to, unwanted, 'skipped');
      for (const notice of notices) {
        note(to, to.isDown ? notice.news : notice.alerts, to.isDown ? 'failed' : 'sent');
        if (!to.isDown) this.sent.push({ ...notice, to, at: now });
      }
    }
    this.nextAt = policy.waits.nextEnd;
    if (JSON.stringify([...logs.values()]) !== before) this.look(rounds + 1);
  }
}

const RECOVERED = { state: 'resolved', resolution: 'back_in_range' };

describe('gathering', () => {
  test('the first warning and the first critical alert go at once, and so does the next after all are answered', () => {
    const night = new Night({});
    night.raise('warning');
    night.raise('critical');
    night.acknowledge(...night.alerts);
    night.raise('warning');
    night.acknowledge(...night.alerts);
    night.raise('critical');
    expect(night.told()).toEqual(['0 news 0', '0 news 1', '0 news 2', '0 news 3']);
  });

  test.each([
    ['critical', 2],
    ['warning', 5],
  ])('until then, further %s alerts go together after %i minutes', (severity, minutes) => {
    const night = new Night({});
    for (let alert = 0; alert < 3; alert += 1) {
      night.raise(severity);
      night.pass(30 * SECOND);
    }
    night.pass(6 * MINUTE);
    expect(night.told()).toEqual(['0 news 0', `${minutes} news 0,1,2`]);
    expect(night.sent[1]).toMatchObject({ lead: { id: '001' }, news: [{ id: '001' }, { id: '002' }] });
  });

  test('warnings wait while a critical alert is unacknowledged', () => {
    const night = new Night({});
    const critical = night.raise('critical');
    night.raise('warning');
    night.pass(9 * MINUTE);
    night.acknowledge(critical);
    expect(night.told()).toEqual(['0 news 0', '9 news 1']);
  });

  test('what is acknowledged while it waits is not sent, but a critical alert that went away by itself is', () => {
    const night = new Night({});
    night.raise('critical');
    night.acknowledge(night.raise('critical'));
    night.change(night.raise('critical'), RECOVERED);
    night.pass(3 * MINUTE);
    expect(night.told()).toEqual(['0 news 0', '2 news 0,2']);
    expect(night.told(night.join({}))).toEqual(['3 news 0']);
  });

  test('a value that swings from one limit to the other is gathered too', () => {
    const night = new Night({});
    for (let swing = 0; swing < 60; swing += 1) {
      const alert = night.raise('warning');
      night.pass(10 * SECOND);
      night.change(alert, { state: 'resolved', resolution: 'crossed_over' });
    }
    expect(night.sent.map(({ at }) => at / MINUTE)).toEqual([0, 5, 10]);
  });

  test('an alert that always notifies is not gathered, and does not hold up the others', () => {
    const night = new Night({});
    night.raise('critical');
    night.raise('critical');
    night.pass(MINUTE);
    night.raise('critical', { alwaysNotify: true });
    night.raise('warning', { alwaysNotify: true });
    night.pass(12 * MINUTE);
    expect(night.told()).toEqual(['0 news 0', '1 news 2', '1 news 3', '2 news 0,1', '12 reminder 0,1,2']);
  });

  test('covered, muted and late alerts are not sent, and one from a backlog waits out its hold', () => {
    const night = new Night({});
    for (const fields of [{ coveredBy: 'other' }, { muted: true }, { raisedAt: null }]) night.raise('warning', fields);
    night.raise('warning', { raisedAt: 30 * SECOND });
    night.pass(HOUR);
    expect(night.told()).toEqual(['0.5 news 3']);
  });

  test('a warning that was not wanted when it came is not sent later', () => {
    const night = new Night({ takesWarnings: false }, { onCall: false });
    night.raise('warning');
    for (const member of night.crew) night.change(member, { takesWarnings: true, onCall: true });
    expect(night.sent).toEqual([]);
  });
});

describe('repeats', () => {
  test('one reminder comes 10 minutes after the last critical push, to those who can answer, until all are answered', () => {
    const night = new Night({}, { role: 'viewer' });
    const [first, second] = [night.raise('critical'), night.raise('critical')];
    night.pass(15 * MINUTE);
    night.acknowledge(first);
    night.pass(10 * MINUTE);
    night.change(second, RECOVERED);
    night.pass(HOUR);
    expect(night.told()).toEqual(['0 news 0', '2 news 0,1', '12 reminder 0,1', '22 reminder 1']);
    expect(night.told(night.crew[1])).toEqual(['0 news 0', '2 news 0,1']);
  });

  test('acknowledged critical alerts that are still out go again together every 12 hours', () => {
    const night = new Night({});
    for (const severity of ['critical', 'critical', 'warning']) {
      const alert = night.raise(severity);
      night.pass(MINUTE);
      night.acknowledge(alert);
    }
    night.pass(25 * HOUR);
    for (const alert of night.alerts) night.change(alert, RECOVERED);
    night.pass(25 * HOUR);
    expect(night.told().slice(3)).toEqual(['721 still_out 0,1', '1441 still_out 0,1']);
  });

  test('setting the clock back brings one early reminder, and then they keep time', () => {
    const night = new Night({});
    night.pass(HOUR);
    night.raise('critical');
    night.change(night, { now: 0 });
    night.pass(25 * MINUTE);
    expect(night.told()).toEqual(['60 news 0', '0 reminder 0', '10 reminder 0', '20 reminder 0']);
  });
});

test('the 12-hour repeat neither replaces an unanswered alert nor puts off its reminder', () => {
  const night = new Night({});
  night.acknowledge(night.raise('critical'));
  night.pass(12 * HOUR - 5 * MINUTE);
  const unanswered = night.raise('critical');
  night.pass(12 * MINUTE);
  night.acknowledge(unanswered);
  expect(night.told()).toEqual(['0 news 0', '715 news 1', '725 reminder 1', expect.stringMatching(/^727 still_out/)]);
});

describe('someone off call', () => {
  test.each([
    [16, ['16 news 1']],
    [61, []],
  ])('of an unanswered alarm that comes back after %d minutes, is told %j', (minutes, told) => {
    const night = new Night({ onCall: false }, {});
    const first = night.raise('critical');
    night.pass(13 * MINUTE);
    night.change(first, { state: 'resolved', resolution: 'back_in_range' });
    night.pass((minutes - 13) * MINUTE);
    night.raise('critical');
    expect(night.told()).toEqual(told);
  });

  test('is told only of a critical alert that has gone unanswered for 15 minutes', () => {
    const night = new Night({ onCall: false }, {});
    night.raise('warning');
    night.acknowledge(night.raise('critical'));
    const unanswered = night.raise('critical');
    night.pass(30 * MINUTE);
    night.acknowledge(unanswered);
    night.pass(25 * HOUR);
    expect(night.told()).toEqual(['15 news 2', '25 reminder 2']);
  });

  test.each([{ role: 'viewer' }, { plantIds: ['another'] }, { orgId: 'another' }, { onCall: false }])(
    'is told at once where the only other phone has %j',
    (other) => {
      const night = new Night({ onCall: false }, other);
      night.raise('warning');
      night.raise('critical');
      expect(night.told()).toEqual(['0 news 1']);
    },
  );

  test('is told once the alert has not got through to those on call for a minute', () => {
    const night = new Night({ onCall: false }, { isDown: true });
    night.raise('critical');
    night.pass(5 * MINUTE);
    expect(night.told()).toEqual(['1 news 0']);
  });

  test('hears of their own warning also where a critical alert covers it', () => {
    const night = new Night({ onCall: false }, {});
    const { id: coveredBy } = night.raise('critical');
    for (const ownerId of ['member 0', 'member 1']) night.raise('warning', { ownerId, coveredBy, alwaysNotify: true });
    expect([night.told(), night.told(night.crew[1])]).toEqual([['0 news 1'], ['0 news 0']]);
  });

  test('always hears of their own rules, and nobody else does', () => {
    const night = new Night({ onCall: false }, {});
    night.raise('warning', { ownerId: 'member 0' });
    night.raise('critical', { ownerId: 'member 0' });
    expect([night.told(), night.told(night.crew[1])]).toEqual([['0 news 0', '0 news 1'], []]);
  });
});

describe('for any sequence of alerts, acknowledgements, mutes and changes of members', () => {
  const member = fc.record({
    role: fc.constantFrom('admin', 'operator', 'operator', 'viewer'),
    plantIds: fc.constantFrom([], [], ['plant'], ['another']),
    orgId: fc.constantFrom('org', 'org', 'org', 'another'),
    onCall: fc.boolean(),
    takesWarnings: fc.boolean(),
  });
  const step = fc.record({
    action: fc.constantFrom(
      ...'raise raise raise raise acknowledge answerAll recover mute join change leave'.split(' '),
    ),
    which: fc.nat(),
    severity: fc.constantFrom('critical', 'critical', 'warning'),
    alwaysNotify: fc.constantFrom(false, false, false, false, true),
    member,
    waitSec: fc.constantFrom(0, 1, 10, 30, 59, 119, 120, 121, 299, 600, 901, 43_200),
  });
  const nights = fc.tuple(fc.array(member, { maxLength: 3 }), fc.array(step, { maxLength: 50, size: 'max' }));
  const mayHear = ({ orgId, role, plantIds }) => orgId === 'org' && (role === 'admin' || plantIds[0] !== 'another');
  const mayAnswer = (one) => mayHear(one) && one.role !== 'viewer';

  function act(night, { action, which, severity, alwaysNotify, member: fields }, mute) {
    const live = night.alerts.filter(({ state }) => state !== 'resolved');
    const open = live.filter(({ state }) => state === 'open');
    const pick = (list) => list.slice(which % list.length).slice(0, 1);
    if (action === 'raise') night.raise(severity, { alwaysNotify, muted: mute.isOn && !alwaysNotify });
    if (action === 'acknowledge') night.acknowledge(...pick(open));
    if (action === 'answerAll') night.acknowledge(...open);
    if (action === 'recover') for (const alert of pick(live)) night.change(alert, RECOVERED);
    if (action === 'join') night.join(fields);
    if (action === 'change') for (const one of pick(night.crew)) night.change(one, fields);
    if (action === 'leave') for (const one of pick(night.crew)) night.change(one, { orgId: 'none' });
    if (action !== 'mute') return;
    mute.isOn = !mute.isOn;
    for (const alert of live.filter((one) => !one.alwaysNotify)) {
      Object.assign(alert, { muted: mute.isOn }, !mute.isOn && { raisedAt: night.now });
    }
    night.look();
  }

  test('no unmuted critical alert goes over 2 minutes without someone reachable being told or answering it', () => {
    let checked = 0;
    const property = fc.property(nights, ([crew, steps]) => {
      const night = new Night(...crew);
      const mute = { isOn: false };
      /** Since when each alert has been waiting with the same people there to be told. */
      const since = new Map();
      for (const one of steps) {
        const before = night.sent.length;
        act(night, one, mute);
        if (['join', 'change', 'leave'].includes(one.action)) since.clear();
        const waiting = night.alerts.filter((a) => a.severity === 'critical' && a.ackAt === null && !a.muted);
        for (const key of waiting.map(logKey)) if (!since.has(key)) since.set(key, night.now);
        // Twelve hours of reminders would prove no more than one.
        night.pass(
          (waiting.some(({ state }) => state === 'open') ? Math.min(one.waitSec, 3600) : one.waitSec) * SECOND,
        );

        for (const notice of night.sent.slice(before)) {
          expect(mayHear(notice.to) && notice.alerts.every(({ muted }) => !muted)).toBe(true);
          notice.keys = notice.alerts.map(logKey);
        }
        const reachable = night.crew.filter(mayAnswer);
        const onCall = reachable.filter((person) => person.onCall);
        for (const alert of waiting) {
          const deadline = since.get(logKey(alert)) + (alert.alwaysNotify ? 0 : 2 * MINUTE);
          const isOld = alert.state !== 'open' && deadline - alert.raisedAt >= 24 * HOUR;
          if (deadline > night.now || reachable.length === 0 || isOld) continue;
          const told = night.sent
            .filter(({ at, keys }) => at <= deadline && keys.includes(logKey(alert)))
            .map(({ to }) => to);
          checked += 1;
          if (alert.state !== 'open') expect(told).not.toEqual([]);
          else expect((onCall.length > 0 ? onCall : reachable).filter((person) => !told.includes(person))).toEqual([]);
        }
      }
    });
    fc.assert(property, { seed: 11, numRuns: 300 });
    expect(checked).toBeGreaterThan(1000);
  });

  test('while nothing is answered, a phone gets a critical push at most every 2 minutes and a warning every 5', () => {
    const property = fc.property(nights, ([crew, steps]) => {
      const night = new Night({}, ...crew);
      for (const one of steps.filter(({ action }) => !['acknowledge', 'answerAll', 'mute'].includes(action))) {
        act(night, one, { isOn: false });
        night.pass(Math.min(one.waitSec, 901) * SECOND);
      }
      const last = new Map();
      for (const { to, lead, at } of night.sent.filter((notice) => !notice.lead.alwaysNotify)) {
        const lane = to.memberId + lead.severity;
        expect(at - (last.get(lane) ?? -Infinity)).toBeGreaterThanOrEqual(
          (lead.severity === 'critical' ? 2 : 5) * MINUTE,
        );
        last.set(lane, at);
      }
    });
    fc.assert(property, { seed: 11, numRuns: 300 });
  });
});
