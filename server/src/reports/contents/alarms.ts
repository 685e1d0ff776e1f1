import { LIMITS, SECOND, toIso } from '@biogas/core';
import { hasAlertsOrMutes, type LoggedAlert, readAlerts, readMutes } from '../alertLog';
import { spanRow } from '../csvRows';
import { Listing } from '../listing';
import { drawDailyBars } from '../pdf/charts';
import { COLOURS } from '../pdf/style';
import { drawListing } from '../pdf/table';
import type { Period } from '../period';
import { count } from '../wording';
import { alertRow, alertTable, ENTRY_COLUMNS, muteRow, muteTable, wasMuted } from './alarmEntries';
import { type Contents, coverageTile, type Draft, drawGaps, holdNote, NO_PURITY, USABLE_NOTE } from './shared';

const NOTES = [
  'The log holds every alert that was live at some time in the period, in its state at the time of making. ' +
    'A threshold alert starts at the first reading that broke its rule, and its peak is the reading furthest past the limit.',
  'A covered warning is the same excursion as a critical alert in the log, so it is listed but not counted. ' +
    'A muted alert is one that nobody acknowledged, and that was under a mute when it ended, or still is.',
  'A late alert was found among readings that arrived after newer ones. Nobody was notified of it.',
  'An acknowledgement is dated by its arrival. Where it waited on a device, the time of the tap by that device is given too.',
];

class AlertTotals {
  readonly listing = new Listing<LoggedAlert>();
  readonly counts = { count: 0, critical: 0, muted: 0, unacknowledged: 0, unresolved: 0 };
  readonly startedByDay: Record<LoggedAlert['severity'], number[]>;
  carriedIn = 0;
  unacknowledgedCritical = 0;

  constructor(private readonly period: Period) {
    this.startedByDay = { critical: period.days.map(() => 0), warning: period.days.map(() => 0) };
  }

  add(alert: LoggedAlert): void {
    const { counts } = this;
    this.listing.add(alert);
    if (alert.coverStartedAt !== null) return;
    const isCritical = alert.severity === 'critical';
    const isUnanswered = alert.ackAt === null && !alert.muted;
    counts.count += 1;
    if (isCritical) counts.critical += 1;
    if (wasMuted(alert)) counts.muted += 1;
    if (isUnanswered) counts.unacknowledged += 1;
    if (isUnanswered && isCritical) this.unacknowledgedCritical += 1;
    if (alert.resolvedAt === null) counts.unresolved += 1;
    const days = this.startedByDay[alert.severity];
    const day = this.period.dayIndex(alert.startedAt);
    if (alert.startedAt < this.period.from) this.carriedIn += 1;
    else days[day] = (days[day] ?? 0) + 1;
  }
}

function drawSummary({ sheet, findings, context: { period } }: Draft, totals: AlertTotals): void {
  const { counts, startedByDay } = totals;
  if (!findings.purity.series) sheet.notice(NO_PURITY);
  sheet.tiles([
    {
      label: 'Alerts',
      value: count(counts.count),
      detail: `${count(counts.critical)} critical${counts.muted > 0 ? `, ${count(counts.muted)} muted` : ''}`,
    },
    {
      label: 'Not acknowledged',
      value: count(counts.unacknowledged),
      detail: `${count(totals.unacknowledgedCritical)} critical${counts.muted > 0 ? ', leaving out the muted' : ''}`,
    },
    { label: 'Not resolved', value: count(counts.unresolved), detail: 'at the time of making' },
    coverageTile('Product CH₄ coverage', findings),
  ]);
  if (counts.count === totals.carriedIn || period.days.length === 1) return;
  drawDailyBars(sheet, period, {
    heading: 'Alerts started each day',
    wholeNumbers: true,
    layers: [
      { label: 'Critical', colour: COLOURS.alarm, values: startedByDay.critical },
      { label: 'Warning', colour: COLOURS.warnFill, values: startedByDay.warning },
    ],
  });
}

export const alarmLog: Contents = {
  csvColumns: ENTRY_COLUMNS,
  hasOwnData: hasAlertsOrMutes,

  async write(draft) {
    const { context, findings, sheet, csv } = draft;
    const { period } = context;
    const mutes = await readMutes(context);
    await csv.append(mutes.map(muteRow));
    const totals = new AlertTotals(period);
    for await (const alerts of readAlerts(context)) {
      for (const alert of alerts) totals.add(alert);
      await csv.append(alerts.map((alert) => alertRow(alert, period)));
    }
    await csv.finish([{ ...spanRow('period', period), 'Not covered (s)': findings.whole.uncoveredMs / SECOND }]);

    sheet.open();
    drawSummary(draft, totals);
    const muteWords = {
      heading: 'Mutes',
      caption: 'Times in which alerts were logged, but nobody was told, except of a parameter set to always notify.',
      empty: 'Nothing was muted in this period.',
    };
    drawListing(sheet, muteWords, muteTable(period), new Listing(mutes));
    const { listing, counts, carriedIn } = totals;
    const alertWords = {
      heading: listing.count > counts.count ? 'Alerts and covered warnings' : 'Alerts',
      caption: carriedIn > 0 ? `Oldest first. ${count(carriedIn)} started before the period.` : 'Oldest first.',
      empty: 'None was live in this period.',
    };
    drawListing(sheet, alertWords, alertTable(period, sheet), listing);
    drawGaps(draft, 'product CH₄');
    sheet.close([...NOTES, `${USABLE_NOTE} ${holdNote(findings)}`]);

    const firstMutes = mutes
      .slice(0, LIMITS.reportSummaryGaps)
      .map(({ startedAt, until, parameterName, byName, reason }) => ({
        from: toIso(startedAt),
        to: toIso(until),
        parameterName,
        byName,
        reason,
      }));
    return { alarms: { ...counts, mutes: firstMutes, muteCount: mutes.length } };
  },
};
