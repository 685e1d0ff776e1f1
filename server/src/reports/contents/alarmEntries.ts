import { alertPeak, alertTitle, formatExactDuration, LIMITS, RESOLUTION_TEXT, SECOND } from '@biogas/core';
import type { AcknowledgementRow, MuteRow } from '../../db/tables';
import type { LoggedAlert } from '../alertLog';
import type { CsvColumn, CsvRow } from '../csv';
import { spanRow } from '../csvRows';
import type { Sheet } from '../pdf/sheet';
import { COLOURS } from '../pdf/style';
import type { Table } from '../pdf/table';
import type { Period } from '../period';

// How one alert or mute reads in each file of an alarm log.

// Room for the longest note and the words round it. Notes from many people can add up to more.
const LONGEST_REMARKS = LIMITS.noteLength + 400;

export const ENTRY_COLUMNS: CsvColumn[] = [
  ...['Alert', 'Severity', 'State', 'Parameter', 'Unit', 'Low limit', 'High limit', 'Peak', 'Late'],
  { time: 'Acknowledged' },
  ...['Acknowledged by', 'Note', 'Later acknowledgements', 'Resolution', 'Resolved by', 'Alert id', 'Not covered (s)'],
  { time: 'Tapped' },
  ...['Resolution note', 'Later notes', 'Covered by', 'Personal rule of', 'Muted', 'Muted by', 'Ended early by'],
];

const toDate = (ms: number | null): Date | null => (ms === null ? null : new Date(ms));
const withNote = (text: string, note: string | null): string => (note ? `${text}: “${note}”` : text);

function describeEntry({ byName, at, tappedAt, note }: AcknowledgementRow, period: Period): string {
  const tap = tappedAt === null ? '' : ` (tapped ${period.unambiguous(tappedAt)})`;
  return withNote(`${byName}, ${period.unambiguous(at)}${tap}`, note);
}

export function alertRow(alert: LoggedAlert, period: Period): CsvRow {
  const { startedAt, resolvedAt } = alert;
  const list = (entries: AcknowledgementRow[]): string => entries.map((one) => describeEntry(one, period)).join(' | ');
  return {
    Record: 'alert',
    From: new Date(startedAt),
    To: toDate(resolvedAt),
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
    Acknowledged: toDate(alert.ackAt),
    Tapped: toDate(alert.ackTappedAt),
    'Acknowledged by': alert.ackByName,
    Note: alert.ackNote,
    'Later acknowledgements': list(alert.laterAcknowledgements),
    'Later notes': list(alert.notes),
    Resolution: alert.resolution && RESOLUTION_TEXT[alert.resolution],
    'Resolved by': alert.resolvedByName,
    'Resolution note': alert.resolveNote,
    'Alert id': alert.id,
    'Covered by': alert.coverStartedAt === null ? null : alert.coveredBy,
    'Personal rule of': alert.ownerName,
    Muted: wasMuted(alert) ? 'yes' : 'no',
  };
}

function remarks(alert: LoggedAlert, period: Period, sheet: Sheet): string {
  const { coverStartedAt, resolvedAt, resolution, resolvedByName, ackByName, ackTappedAt } = alert;
  const peak = alertPeak(alert);
  const tap = ackTappedAt === null ? '' : `, who tapped at ${period.unambiguous(ackTappedAt)}`;
  const startDate = period.local(alert.startedAt).slice(0, '2026-02-03 '.length);
  const resolver = resolvedByName ? ` (${resolvedByName})` : '';
  const text = [
    peak && `Peak ${peak}`,
    resolvedAt !== null && `Lasted ${formatExactDuration(resolvedAt - alert.startedAt)}`,
    coverStartedAt !== null &&
      `Covered by the critical alert of ${period.unambiguous(coverStartedAt).replace(startDate, '')}`,
    alert.late && 'Late alert',
    alert.ownerId && `Personal rule${alert.ownerName ? ` of ${alert.ownerName}` : ''}`,
    ackByName && withNote(`Acknowledged by ${ackByName}${tap}`, alert.ackNote),
    ...alert.laterAcknowledgements.map((entry) => `Also by ${describeEntry(entry, period)}`),
    resolution && withNote(`${RESOLUTION_TEXT[resolution]}${resolver}`, alert.resolveNote),
    ...alert.notes.map((entry) => `Note by ${describeEntry(entry, period)}`),
  ]
    .filter(Boolean)
    .join(' · ');
  if (text.length <= LONGEST_REMARKS) return text;
  sheet.refersToCsv = true;
  return `${text.slice(0, LONGEST_REMARKS)}… (continued in this report’s CSV)`;
}

function standing(alert: LoggedAlert): string {
  const { severity, coverStartedAt } = alert;
  const marks = [coverStartedAt !== null && 'covered', wasMuted(alert) && 'muted'];
  return [severity === 'critical' ? 'Critical' : 'Warning', ...marks].filter(Boolean).join(', ');
}

export function alertTable(period: Period, sheet: Sheet): Table<LoggedAlert> {
  const time = (ms: number | null, otherwise: string): string => (ms === null ? otherwise : period.unambiguous(ms));
  return {
    columns: [
      { heading: 'Started', width: 99, text: ({ startedAt }) => period.unambiguous(startedAt) },
      { heading: 'Alert', width: 123, text: alertTitle },
      {
        heading: 'Severity',
        width: 79,
        text: standing,
        colour: ({ severity }) => (severity === 'critical' ? COLOURS.alarm : COLOURS.warn),
      },
      { heading: 'Acknowledged', width: 99, text: ({ ackAt }) => time(ackAt, 'No') },
      { heading: 'Resolved', width: 99, text: ({ resolvedAt }) => time(resolvedAt, 'Not yet') },
    ],
    note: (alert) => remarks(alert, period, sheet),
  };
}

export function muteRow(mute: MuteRow): CsvRow {
  return {
    ...spanRow('mute', { from: mute.startedAt, to: mute.until }),
    Parameter: mute.parameterName,
    Note: mute.reason,
    'Muted by': mute.byName,
    'Ended early by': mute.endedByName,
  };
}

export function muteTable(period: Period): Table<MuteRow> {
  return {
    columns: [
      { heading: 'From', width: 99, text: ({ startedAt }) => period.unambiguous(startedAt) },
      { heading: 'Muted', width: 202, text: ({ parameterName }) => parameterName ?? 'The whole plant' },
      { heading: 'Until', width: 99, text: ({ until }) => period.unambiguous(until) },
      { heading: 'Length', width: 99, text: ({ startedAt, until }) => formatExactDuration(until - startedAt) },
    ],
    note: ({ byName, reason, endedByName }) =>
      withNote(`By ${byName}`, reason) + (endedByName ? ` · Ended early by ${endedByName}` : ''),
  };
}

/** One that was acknowledged did reach someone, whatever mute came later. */
export function wasMuted({ muted, ackAt }: LoggedAlert): boolean {
  return muted === 1 && ackAt === null;
}
