import { floorTo, HOUR, MINUTE, type Sparklines, toIso, usableValue } from '@biogas/core';
import type { Clock } from '../clock';
import type { Queries } from '../db/tables';
import { loadSeries, type ReadingVisitor, scanReadings } from './series';

const PART_MS = HOUR / 3;

type Minutes = Sparklines['series'][number]['minutes'];

async function loadSparklines(db: Queries, plantId: string, now: number): Promise<Sparklines> {
  const from = floorTo(now, MINUTE) + MINUTE - HOUR;
  const series = await loadSeries(db, plantId);
  const lines = series.map(({ id }) => ({ parameterId: id, minutes: Array(HOUR / MINUTE).fill(null) as Minutes }));
  const visit: ReadingVisitor = (index, ts, read, quality) => {
    const value = usableValue({ value: read, quality });
    if (value === null) return;
    const minutes = lines[index]?.minutes as Minutes;
    const range = (minutes[Math.floor((ts - from) / MINUTE)] ??= [value, value]);
    if (value < range[0]) range[0] = value;
    if (value > range[1]) range[1] = value;
  };
  // In parts at once, so that the database reads one while another is being unpacked.
  const starts = [from, from + PART_MS, from + 2 * PART_MS];
  await Promise.all(starts.map((start) => scanReadings(db, series, { from: start, to: start + PART_MS }, visit)));
  return { from: toIso(from), series: lines };
}

/**
 * Viewers who come together share the work, as a crew does after a trip. One who finds it under way waits for the next
 * round, since this one may have passed a reading that came before they asked.
 */
export function sparklineLoader(db: Queries, clock: Clock): (plantId: string) => Promise<Sparklines> {
  const underWay = new Map<string, Promise<Sparklines>>();
  return async (plantId) => {
    if (underWay.has(plantId)) await Promise.allSettled([underWay.get(plantId)]);
    const round =
      underWay.get(plantId) ?? loadSparklines(db, plantId, clock.now()).finally(() => underWay.delete(plantId));
    underWay.set(plantId, round);
    return round;
  };
}
