import { alertPeak, alertTitle, LIMITS, RESOLUTION_TEXT, SECOND } from '@biogas/core';
import { type LoggedAlert, readAlerts } from '../alertLog';
import type { CsvRow } from '../csv';
import { spanRow } from '../csvRows';
import { Listing } from '../listing';
import { drawDailyBars } from '../pdf/charts';
import type { Sheet } from '../pdf/sheet';
import { COLOURS } from '../pdf/style';
import { drawListing, type Table } from '../pdf/table';
import type { Period } from '../period';
import { count } from '../wording';
import { type Contents, coverageTile, drawGaps, holdNote, NO_PURITY, USABLE_NOTE } from './shared';

// Room for the longest note and the words round it. Notes from many people can add up to more.
const LONGEST_REMARKS = LIMITS.noteLength + 400;

const NOTES = [
  'The log holds every alert that was live at some time in the period, in its state at the time of making. ' +
    'A threshold alert starts at the first reading that broke its rule, and its peak is the reading furthest past the limit.',
  'A late alert was found among readings that arrived after newer ones. Nobody was notified of it.',
];

function laterAcknowledgements(alert: LoggedAlert, period: Period): string[] {
  return alert.laterAcknowledgements.map(
    ({ byName, at, note }) => `${byName}, ${period.unambiguous(at)}${note ? `: “${note}”` : ''}`,
  );
}

function alertRow(alert: LoggedAlert, period: Period): CsvRow {
  const { startedAt, resolvedAt, ackAt } = alert;
  return {
    Record: 'alert',
    From: new Date(startedAt),
    To: resolvedAt === null ? null : new Date(resolvedAt),
    'Duration (s)': resolvedAt === null ? null : (resolvedAt - startedAt) / SECOND,
    Alert: alertTitle(alert),
    Severity: alert.severity,
    State: alert.state,
    Parameter: alert.parameterName,
    Unit: alert.unit,
    'Low limit': alert.low,
    'High limit': alert.high,
    Peak: alert.peakValue,
    Late: alert.late ? 'yes' : 'no',
    Acknowledged: ackAt === null ? null : new Date(ackAt),
    'Acknowledged by': alert.ackByName,
    Note: alert.ackNote,
    'Later acknowledgements': laterAcknowledgements(alert, period).join(' | '),
    Resolution: alert.resolution && RESOLUTION_TEXT[alert.resolution],
    'Resolved by': alert.resolvedByName,
    'Alert id': alert.id,
  };
}

function remarks(alert: LoggedAlert, period: Period, sheet: Sheet): string {
  const { resolution, resolvedByName } = alert;
  const peak = alertPeak(alert);
  const text = [
    peak && `Peak ${peak}`,
    alert.late ? 'Late alert' : null,
    alert.ownerId && 'Personal rule',
    resolution && `${RESOLUTION_TEXT[resolution]}${resolvedByName ? `: ${resolvedByName}` : ''}`,
    alert.ackByName && `Acknowledged by ${alert.ackByName}${alert.ackNote ? `: “${alert.ackNote}”` : ''}`,
    ...laterAcknowledgements(alert, period).map((entry) => `Also by ${entry}`),
  ]
    .filter(Boolean)
    .join(' · ');
  if (text.length <= LONGEST_REMARKS) return text;
  sheet.refersToCsv = true;
  return `${text.slice(0, LONGEST_REMARKS)}… (continued in this report’s CSV)`;
}

function alertTable(period: Period, sheet: Sheet): Table<LoggedAlert> {
  return {
    columns: [
      { heading: 'Started', width: 99, text: ({ startedAt }) => period.unambiguous(startedAt) },
      { heading: 'Alert', width: 156, text: alertTitle },
      {
        heading: 'Severity',
        width: 46,
        text: ({ severity }) => (severity === 'critical' ? 'Critical' : 'Warning'),
        colour: ({ severity }) => (severity === 'critical' ? COLOURS.alarm : COLOURS.warn),
      },
      { heading: 'Acknowledged', width: 99, text: ({ ackAt }) => (ackAt === null ? 'No' : period.unambiguous(ackAt)) },
      {
        heading: 'Resolved',
        width: 99,
        text: ({ resolvedAt }) => (resolvedAt === null ? 'Not yet' : period.unambiguous(resolvedAt)),
      },
    ],
    note: (alert) => remarks(alert, period, sheet),
  };
}

class AlertTotals {
  readonly listing = new Listing<LoggedAlert>();
  readonly startedByDay: Record<LoggedAlert['severity'], number[]>;
  carriedIn = 0;
  critical = 0;
  unacknowledged = 0;
  unacknowledgedCritical = 0;
  unresolved = 0;

  constructor(private readonly period: Period) {
    this.startedByDay = { critical: period.days.map(() => 0), warning: period.days.map(() => 0) };
  }

  add(alert: LoggedAlert): void {
    this.listing.add(alert);
    const isCritical = alert.severity === 'critical';
    if (isCritical) this.critical += 1;
    if (alert.ackAt === null) this.unacknowledged += 1;
    if (alert.ackAt === null && isCritical) this.unacknowledgedCritical += 1;
    if (alert.resolvedAt === null) this.unresolved += 1;
    const days = this.startedByDay[alert.severity];
    const day = this.period.dayIndex(alert.startedAt);
    if (alert.startedAt < this.period.from) this.carriedIn += 1;
    else days[day] = (days[day] ?? 0) + 1;
  }
}

export const alarmLog: Contents = {
  csvColumns: [
    ...['Alert', 'Severity', 'State', 'Parameter', 'Unit', 'Low limit', 'High limit', 'Peak', 'Late'],
    { time: 'Acknowledged' },
    ...[
      'Acknowledged by',
      'Note',
      'Later acknowledgements',
      'Resolution',
      'Resolved by',
      'Alert id',
      'Not covered (s)',
    ],
  ],

  async write(draft) {
    const { context, findings, sheet, csv } = draft;
    const { period } = context;
    const totals = new AlertTotals(period);
    for await (const alerts of readAlerts(context)) {
      for (const alert of alerts) totals.add(alert);
      await csv.append(alerts.map((alert) => alertRow(alert, period)));
    }
    await csv.finish([{ ...spanRow('period', period), 'Not covered (s)': findings.whole.uncoveredMs / SECOND }]);

    const { listing, carriedIn, startedByDay } = totals;
    sheet.open();
    if (!findings.purity.series) sheet.notice(NO_PURITY);
    sheet.tiles([
      { label: 'Alerts', value: count(listing.count), detail: `${count(totals.critical)} critical` },
      {
        label: 'Not acknowledged',
        value: count(totals.unacknowledged),
        detail: `${count(totals.unacknowledgedCritical)} critical`,
      },
      { label: 'Not resolved', value: count(totals.unresolved), detail: 'at the time of making' },
      coverageTile('Product CH₄ coverage', findings),
    ]);
    if (listing.count > carriedIn && period.days.length > 1) {
      drawDailyBars(sheet, period, {
        heading: 'Alerts started each day',
        wholeNumbers: true,
        layers: [
          { label: 'Critical', colour: COLOURS.alarm, values: startedByDay.critical },
          { label: 'Warning', colour: COLOURS.warnFill, values: startedByDay.warning },
        ],
      });
    }
    const words = {
      heading: 'Alerts',
      caption: carriedIn > 0 ? `Oldest first. ${count(carriedIn)} started before the period.` : 'Oldest first.',
      empty: 'None was live in this period.',
    };
    drawListing(sheet, words, alertTable(period, sheet), listing);
    drawGaps(draft, 'product CH₄');
    sheet.close([...NOTES, `${USABLE_NOTE} ${holdNote(findings)}`]);
  },
};
