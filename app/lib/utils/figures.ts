import { type Dashboard, formatShare, NO_VOLUME_TEXT, type NoVolume, withUnit } from '@biogas/core';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { formatWhole } from './words';

type Efficiency = Pick<Dashboard, 'efficiencyPct' | 'efficiencyCoveragePct' | 'efficiencyLacks'>;

const INPUT_NAMES: Record<Dashboard['efficiencyLacks'][number], string> = {
  raw_flow: 'raw biogas flow',
  raw_ch4: 'raw biogas CH₄',
  biomethane_flow: 'biomethane flow',
  ch4: 'product CH₄',
};

export function formatVolume(nm3: number | null): string | null {
  return nm3 === null ? null : formatWhole(nm3);
}

export function describeCoverage(pct: number): string {
  return pct === 100 ? 'No gaps' : `${withUnit(formatShare(pct), '%')} data coverage`;
}

export function describeVolume(noVolume: NoVolume | null, coveragePct: number): string {
  return noVolume ? NO_VOLUME_TEXT[noVolume] : describeCoverage(coveragePct);
}

/** What the efficiency is of, or why there is none. `period` is like "last 24 h". */
export function describeEfficiency(
  { efficiencyPct, efficiencyCoveragePct, efficiencyLacks }: Efficiency,
  period: string,
): string {
  const lacking = efficiencyLacks.map((kind) => INPUT_NAMES[kind]).join(', ');
  if (lacking) return `Needs readings of ${lacking.replace(/, (?!.*,)/, ' and ')}`;
  if (efficiencyPct === null) return `No methane went in, ${period}`;
  if (efficiencyCoveragePct === 0) return 'Methane out over methane in, from the first readings';
  const coverage = efficiencyCoveragePct < 100 ? `\n${describeCoverage(efficiencyCoveragePct)}` : '';
  return `Methane out over methane in, ${period}${coverage}`;
}

/** Saved figures keep the day and month that they were worked out in. Both dates are the organisation's. */
export function volumeTitles(computedOn: string, today: string): { day: string; month: string } {
  const date = parseISO(computedOn);
  return {
    day: computedOn >= today ? 'Produced today' : `Produced on ${format(date, 'd MMM')}`,
    month: computedOn.slice(0, 7) >= today.slice(0, 7) ? 'Produced this month' : `Produced in ${format(date, 'MMMM')}`,
  };
}
