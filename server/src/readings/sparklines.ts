import { floorTo, HOUR, MINUTE, type Sparklines, toIso } from '@biogas/core';
import type { Queries } from '../db/tables';
import { loadSeries, scanReadings } from './series';

type Minutes = Sparklines['series'][number]['minutes'];

export async function loadSparklines(db: Queries, plantId: string, now: number): Promise<Sparklines> {
  const from = floorTo(now, MINUTE) + MINUTE - HOUR;
  const series = await loadSeries(db, plantId);
  const lines = series.map(({ id }) => ({ parameterId: id, minutes: Array(HOUR / MINUTE).fill(null) as Minutes }));
  await scanReadings(db, series, { from, to: from + HOUR }, (index, ts, value, quality) => {
    if (value === null || quality === 'bad') return;
    const minutes = lines[index]?.minutes as Minutes;
    const range = (minutes[Math.floor((ts - from) / MINUTE)] ??= [value, value]);
    if (value < range[0]) range[0] = value;
    if (value > range[1]) range[1] = value;
  });
  return { from: toIso(from), series: lines };
}
