import { HOUR } from '@biogas/core';
import { scaleLinear, type ScaleLinear } from 'd3-scale';
import { type Day, type Period, pieces } from '../period';
import type { Sheet } from './sheet';
import { PAGE, TEXT } from './style';

export interface Plot {
  x: ScaleLinear<number, number>;
  y: ScaleLinear<number, number>;
  top: number;
  height: number;
}

export interface Key {
  label: string;
  colour: string;
  isLine?: boolean;
}

export interface Frame {
  heading: string;
  /** The values that must fit. */
  range: [number, number];
  wholeNumbers?: boolean;
  /** Labels along the bottom, each at a fraction of the way across. */
  ticks: { at: number; label: string }[];
  keys: Key[];
}

const PLOT_HEIGHT = 120;
const BELOW_PLOT = 36;
// Values closer together than this are drawn as level.
const NARROWEST_RANGE = 1e-12;
const VALUE_TICKS = 4;
const TIME_TICKS = 8;
const DATE = new Intl.DateTimeFormat('en-GB', { day: 'numeric', month: 'short', timeZone: 'UTC' });

export const shortDate = (date: string): string => DATE.format(Date.parse(date));

/** Every so many of `items`, few enough for their labels to fit across a chart. */
function spaced<Item>(items: Item[]): Item[] {
  const every = Math.ceil(items.length / TIME_TICKS);
  return items.filter((_, index) => index % every === 0);
}

/** The days that get a label: the firsts of the months, where there are enough of those. */
export function labelledDays(days: Day[]): Day[] {
  const firsts = days.filter(({ date }) => date.endsWith('-01'));
  return firsts.length >= 3 ? firsts : spaced(days);
}

/** Dates, or hours for a period of one day. */
export function timeTicks(period: Period): Frame['ticks'] {
  const at = (ts: number): number => (ts - period.from) / (period.to - period.from || 1);
  if (period.days.length > 1)
    return labelledDays(period.days).map(({ from, date }) => ({ at: at(from), label: shortDate(date) }));
  const hours = [...pieces({ from: 0, to: period.to - period.from }, HOUR)].map(({ from }) => period.from + from);
  return spaced(hours).map((ts) => ({ at: at(ts), label: period.local(ts).slice(11, 16) }));
}

/** Draws a chart's heading, axes and key round what `paint` draws. The x scale runs from 0 to 1. */
export function drawPlot(sheet: Sheet, frame: Frame, paint: (plot: Plot) => void): void {
  sheet.section(frame.heading, '', PLOT_HEIGHT + BELOW_PLOT);
  const top = sheet.y + 2;
  const bottom = top + PLOT_HEIGHT;
  const [low, high] = frame.range;
  const y = scaleLinear([low, high - low < NARROWEST_RANGE ? low + 1 : high], [bottom, top]).nice(VALUE_TICKS);
  const values = y.ticks(VALUE_TICKS).filter((value) => !frame.wholeNumbers || Number.isInteger(value));
  const labelWidth = Math.max(...values.map((value) => sheet.widthOf(String(value), TEXT.caption))) + 1;
  const x = scaleLinear([0, 1], [PAGE.left + labelWidth + 6, PAGE.left + PAGE.contentWidth]);

  for (const value of values) {
    sheet.rule(y(value), x(0));
    sheet.draw(sheet.block(String(value), TEXT.caption, labelWidth), PAGE.left, y(value) - 5, 'right');
  }
  for (const { at, label } of frame.ticks) {
    sheet.doc.rect(x(at) - 0.25, bottom, 0.5, 3).fill(TEXT.caption.colour);
    sheet.draw(sheet.block(label, TEXT.caption, 60), x(at) - 30, bottom + 5, 'center');
  }
  sheet.doc.save();
  paint({ x, y, top, height: PLOT_HEIGHT });
  sheet.doc.restore();

  let keyX = x(0);
  for (const { label, colour, isLine } of frame.keys) {
    const thickness = isLine ? 1.2 : 7;
    sheet.doc.rect(keyX, bottom + 27 - thickness / 2, 12, thickness).fill(colour);
    sheet.draw(sheet.block(label, TEXT.caption), keyX + 16, bottom + 22);
    keyX += sheet.widthOf(label, TEXT.caption) + 30;
  }
  sheet.y = bottom + BELOW_PLOT;
}
