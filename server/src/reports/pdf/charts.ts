import { Buckets, chartPoints, chartStep, type Span, splitAtGaps, SUMMARY_MS } from '@biogas/core';
import type { Period } from '../period';
import { foldInto, type Track } from '../totals';
import { drawPlot, type Key, labelledDays, shortDate, timeTicks } from './plot';
import type { Sheet } from './sheet';
import { COLOURS } from './style';

const WIDEST_BAR = 44;

export interface Trend extends Track {
  heading: string;
  limit?: { value: number; label: string };
}

/** Each bucket's mean over its min and max, so that a short dip shows in a year. Time with no readings is grey. */
export function drawTrend(sheet: Sheet, period: Period, { heading, series, quarters, limit }: Trend): void {
  const step = chartStep(quarters.grid, SUMMARY_MS);
  const buckets = new Buckets({ ...quarters.grid, step });
  foldInto(quarters, (ts) => buckets.at(ts));
  const spanFrom = (from: number): Span => ({ from, to: buckets.endAfter(from, period.to) });
  const points = chartPoints(buckets, period.now).map((point) => ({ ...point, ...spanFrom(point.ts) }));
  if (points.length === 0) return sheet.section(heading, 'There are no readings to draw.', 0);

  const values = [...points.flatMap(({ min, max }) => [min, max]), ...(limit ? [limit.value] : [])];
  const [low, high] = [Math.min(...values), Math.max(...values)];
  const margin = Math.max((high - low) / 20, Math.abs(high) / 500);
  const empty = buckets.summaries
    .flatMap(({ count, heldMs }, index) => (count + heldMs === 0 ? spanFrom(buckets.startOf(index)) : []))
    .filter(({ from, to }) => to > from);
  const keys: Key[] = [
    { label: 'Mean', colour: COLOURS.forest, isLine: true },
    { label: 'Min to max', colour: COLOURS.pale },
    ...(limit ? [{ label: limit.label, colour: COLOURS.alarm, isLine: true }] : []),
    ...(empty.length > 0 ? [{ label: 'No readings', colour: COLOURS.idleSoft }] : []),
  ];
  const range: [number, number] = [low < 0 ? low - margin : Math.max(0, low - margin), high + margin];

  drawPlot(sheet, { heading, range, ticks: timeTicks(period), keys }, ({ x, y, top, height }) => {
    const { doc } = sheet;
    const xAt = (ts: number): number => x((ts - period.from) / (period.to - period.from || 1));
    for (const { from, to } of empty) doc.rect(xAt(from), top, xAt(to) - xAt(from), height);
    if (empty.length > 0) doc.fill(COLOURS.idleSoft);
    for (const { from, to, min, max } of points) doc.rect(xAt(from), y(max), xAt(to) - xAt(from), y(min) - y(max));
    doc.lineWidth(0.5).fillAndStroke(COLOURS.pale, COLOURS.pale);
    for (const stretch of splitAtGaps(points, step, series?.intervalMin ?? null)) {
      stretch.forEach((point, index) => {
        if (index === 0) doc.moveTo(xAt(point.from), y(point.mean));
        doc.lineTo(xAt((point.from + point.to) / 2), y(point.mean));
        if (index === stretch.length - 1) doc.lineTo(xAt(point.to), y(point.mean));
      });
    }
    doc.lineWidth(0.8).lineJoin('round').lineCap('round').stroke(COLOURS.forest);
    if (limit) doc.moveTo(x(0), y(limit.value)).lineTo(x(1), y(limit.value)).stroke(COLOURS.alarm);
  });
}

export interface DailyBars {
  heading: string;
  /** Stacked from the bottom, each with a value for every day. */
  layers: (Key & { values: number[] })[];
  wholeNumbers?: boolean;
}

export function drawDailyBars(sheet: Sheet, { days }: Period, { heading, layers, wholeNumbers }: DailyBars): void {
  const heightBelow = (layer: number, day: number): number =>
    layers.slice(0, layer).reduce((sum, { values }) => sum + (values[day] ?? 0), 0);
  const middle = (day: number): number => (day + 0.5) / days.length;
  const range: [number, number] = [0, Math.max(...days.map((_, day) => heightBelow(layers.length, day)))];
  const ticks = labelledDays(days).map((day) => ({ at: middle(days.indexOf(day)), label: shortDate(day.date) }));

  drawPlot(sheet, { heading, range, wholeNumbers, ticks, keys: layers }, ({ x, y }) => {
    const width = Math.min(WIDEST_BAR, (0.75 * (x(1) - x(0))) / days.length);
    layers.forEach(({ values, colour }, layer) => {
      values.forEach((value, day) => {
        const [foot, head] = [y(heightBelow(layer, day)), y(heightBelow(layer + 1, day))];
        if (value > 0) sheet.doc.rect(x(middle(day)) - width / 2, head, width, foot - head).fill(colour);
      });
    });
  });
}
