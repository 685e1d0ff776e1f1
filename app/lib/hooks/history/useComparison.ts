import type { History, Span } from '@biogas/core';
import type { ChartSeries } from '../../utils/chart';
import { bucketFor, planTracks } from '../../utils/history';
import { type LivePlant, type ParameterInfo, type Resource, useHistories, useParametersOfPlants } from '../data';

export interface ComparisonRequest {
  /** The plant whose parameters were chosen comes first. */
  plants: LivePlant[];
  parameters: ParameterInfo[];
  span: Span;
  withPrevious: boolean;
}

export interface ComparedSeries extends ChartSeries {
  parameter: ParameterInfo;
  stats: History['stats'];
}

interface Comparison {
  series: ComparedSeries[];
  /** What could not be compared, in sentences. */
  missing: string[];
}

/** Has data only once every series has come, so that a chart never lacks a line without saying so. */
export function useComparison({ plants, parameters, span, withPrevious }: ComparisonRequest): Resource<Comparison> {
  const lists = useParametersOfPlants(plants.map(({ id }) => id));
  const { tracks, missing } = planTracks(
    parameters,
    plants.map((plant, index) => ({ ...plant, parameters: lists[index]?.data ?? [] })),
  );
  const shifts = withPrevious ? [0, span.to - span.from] : [0];
  const lines = tracks.flatMap((track) => shifts.map((shiftMs) => ({ ...track, shiftMs })));
  const histories = useHistories(
    lines.map(({ parameter: { id, plantId }, shiftMs }) => ({
      plantId,
      parameterId: id,
      from: span.from - shiftMs,
      to: span.to - shiftMs,
      bucket: bucketFor(span),
    })),
  );
  const series = lines.flatMap((line, index) => {
    const history = histories[index]?.data;
    const { unit, intervalMin } = line.parameter;
    const dashed = line.shiftMs > 0;
    const label = dashed ? `${line.label}, previous period` : line.label;
    return history ? { ...line, ...history, unit, intervalMin, dashed, label } : [];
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
