import type { History, Span } from '@biogas/core';
import type { ChartSeries } from '../../utils/chart';
import { bucketFor, planTracks } from '../../utils/history';
import { type LivePlant, type ParameterInfo, type Resource, useHistories, useParametersOfPlants } from '../data';
import type { PeriodSpan } from './useHistoryPeriod';

export interface ComparisonRequest {
  /** The plant whose parameters were chosen comes first. */
  plants: LivePlant[];
  parameters: ParameterInfo[];
  /** The period, and perhaps the previous one. */
  spans: PeriodSpan[];
}

export interface ComparedSeries extends ChartSeries, Span {
  parameter: ParameterInfo;
  stats: History['stats'];
}

interface Comparison {
  series: ComparedSeries[];
  /** What could not be compared, in sentences. */
  missing: string[];
}

/** Has data only once every series has come, so that a chart never lacks a line without saying so. */
export function useComparison({ plants, parameters, spans }: ComparisonRequest): Resource<Comparison> {
  const lists = useParametersOfPlants(plants.map(({ id }) => id));
  const { tracks, missing } = planTracks(
    parameters,
    plants.map((plant, index) => ({ ...plant, parameters: lists[index]?.data ?? [] })),
  );
  const lines = tracks.flatMap((track) => spans.map((span) => ({ ...track, span })));
  const [period = { from: 0, to: 0 }] = spans;
  const histories = useHistories(
    lines.map(({ parameter: { id, plantId }, span }) => ({
      plantId,
      parameterId: id,
      ...span,
      bucket: bucketFor(period),
    })),
  );
  const series = lines.flatMap(({ span, ...track }, index) => {
    const history = histories[index]?.data;
    const { unit, intervalMin } = track.parameter;
    const dashed = span !== period;
    const label = dashed ? `${track.label}, previous period` : track.label;
    return history ? { ...track, ...history, unit, intervalMin, dashed, label, shiftMs: period.from - span.from } : [];
  });
  const parts = [...lists, ...histories];
  const absent = parts.filter(({ data }) => data === undefined);
  return {
    data: absent.length === 0 ? { series, missing } : undefined,
    error: (absent.length > 0 ? absent : parts).find(({ error }) => error)?.error ?? null,
    isLoading: absent.some(({ isLoading }) => isLoading),
    refetch: () => Promise.all(absent.map(({ refetch }) => refetch())),
  };
}
