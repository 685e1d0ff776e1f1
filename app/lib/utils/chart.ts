import { type Bounds, type ChartPoint, type HistoryPoint, SECOND, type Span, splitAtGaps } from '@biogas/core';
import { scaleLinear, type ScaleLinear } from 'd3-scale';
import { type Domain, paddedDomain, valueLabels } from './scales';
import type { Colour } from './theme';

type Scale = ScaleLinear<number, number>;

export const SERIES_COLOURS = [
  'forest',
  'lake',
  'plum',
  'olive',
  'teal',
  'rose',
  'navy',
  'stone',
] as const satisfies Colour[];

export interface ChartSeries {
  /** Names the series in the legend and the read-out, so it is unique in a chart. */
  label: string;
  unit: string;
  colour: Colour;
  points: readonly HistoryPoint[];
  bucketSec: number;
  intervalMin: number | null;
  axis?: 'left' | 'right';
  dashed?: boolean;
  /** Moves the line along the time axis, to lay an earlier period over this one. */
  shiftMs?: number;
}

/** A horizontal line on the left axis. */
export interface ChartLimit {
  value: number;
  label: string;
  tone: 'warn' | 'alarm';
}

export interface ChartData {
  series: readonly ChartSeries[];
  from: number;
  to: number;
  limits?: readonly ChartLimit[];
  /** The optimal range, shaded on the left axis. */
  band?: Bounds;
  /** A stretch of time to shade, such as an alert's. */
  highlight?: { from: number; to: number; tone: 'warn' | 'alarm' };
}

export interface PlottedSeries {
  series: ChartSeries;
  y: Scale;
  points: ChartPoint[];
  line: string;
  envelope: string;
  /** Readings with a gap on both sides, which no line would show. */
  lone: ChartPoint[];
  /** From each stretch's last point to the next one's first. */
  gaps: Span[];
}

export interface Axis {
  y: Scale;
  unit: string;
  ticks: { value: number; label: string }[];
  /** The room that its labels need. */
  width: number;
  /** That of its lines, where they have one colour and there is another axis to tell it from. */
  colour: Colour;
}

export interface Plot {
  across: Domain;
  down: Domain;
  x: Scale;
  left: Axis;
  right: Axis | null;
  lines: PlottedSeries[];
}

const MARGIN = { top: 26, bottom: 24, axis: 36, bare: 10 };
const LABEL_CHARACTER_WIDTH = 7.6;

export function svgPath(points: readonly (readonly [x: number, y: number])[]): string {
  return points.map(([x, y], index) => `${index ? 'L' : 'M'}${x.toFixed(1)} ${y.toFixed(1)}`).join('');
}

function plotSeries(series: ChartSeries, x: Scale, y: Scale): PlottedSeries {
  const [from = 0, to = 0] = x.domain();
  const points = series.points
    .map((point) => ({ ...point, ts: Date.parse(point.ts) + (series.shiftMs ?? 0) }))
    .filter(({ ts }) => ts >= from && ts <= to);
  const stretches = splitAtGaps(points, series.bucketSec * SECOND, series.intervalMin);
  const along = (stretch: ChartPoint[], side: 'min' | 'max' | 'mean'): [number, number][] =>
    stretch.map((point) => [x(point.ts), y(point[side])]);
  return {
    series,
    y,
    points,
    line: stretches.map((stretch) => svgPath(along(stretch, 'mean'))).join(''),
    envelope: stretches
      .map((stretch) => `${svgPath([...along(stretch, 'max'), ...along(stretch, 'min').reverse()])}Z`)
      .join(''),
    lone: stretches.filter((stretch) => stretch.length === 1).flat(),
    gaps: stretches.slice(1).map(([first], index) => ({ from: stretches[index]?.at(-1)?.ts ?? 0, to: first?.ts ?? 0 })),
  };
}

/** Places a chart's data in a box of the given size. */
export function layOutChart({ series, from, to, limits = [], band }: ChartData, width: number, height: number): Plot {
  const down: Domain = [MARGIN.top, height - MARGIN.bottom];
  const hasRight = series.some(({ axis }) => axis === 'right');
  const axisFor = (side: 'left' | 'right', alsoShown: number[]): Axis => {
    const own = series.filter(({ axis = 'left' }) => axis === side);
    const extremes = own.flatMap(({ points }) => points.flatMap(({ min, max }) => [min, max]));
    const domain = paddedDomain([...extremes, ...alsoShown], 0.14);
    const y = scaleLinear(domain, [down[1], down[0]]);
    const values = y.ticks(4);
    const labels = valueLabels(values);
    const [colour = 'moss', otherColour] = new Set(own.map((one) => one.colour));
    return {
      y,
      unit: own[0]?.unit ?? '',
      ticks: values.map((value, index) => ({ value, label: labels[index] ?? '' })),
      width: Math.max(MARGIN.axis, ...labels.map(({ length }) => length * LABEL_CHARACTER_WIDTH + MARGIN.bare)),
      colour: hasRight && !otherColour ? colour : 'moss',
    };
  };
  const marks = [...limits.map(({ value }) => value), band?.low, band?.high].filter((mark) => typeof mark === 'number');
  const left = axisFor('left', marks);
  const right = hasRight ? axisFor('right', []) : null;
  const across: Domain = [left.width, width - (right?.width ?? MARGIN.bare)];
  const x = scaleLinear([from, to], across).clamp(true);
  const lines = series.map((one) => plotSeries(one, x, one.axis === 'right' && right ? right.y : left.y));
  return { across, down, x, left, right, lines };
}

const TOUCH_REACH = 24;

/** The point under a finger; none in a gap, where a neighbour's value would mislead. */
export function pointNear(points: readonly ChartPoint[], x: Scale, touchX: number): ChartPoint | undefined {
  const distance = (point: ChartPoint): number => Math.abs(x(point.ts) - touchX);
  return points.filter((point) => distance(point) <= TOUCH_REACH).sort((a, b) => distance(a) - distance(b))[0];
}
