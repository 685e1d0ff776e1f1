import { reportInputSchema } from '@biogas/core';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import type { z } from 'zod';
import { periodAround, periodName, type PeriodUnit, type ReportPeriod } from '../../utils/reports';
import { useCreateReport } from '../data';
import { type SchemaForm, useSchemaForm } from '../forms/useSchemaForm';
import { useToday } from '../useTimeZone';

export type PeriodKind = PeriodUnit | 'custom';

// Three years of each.
const OFFERED: Record<PeriodKind, number> = { month: 36, quarter: 12, custom: 0 };

interface ReportRequest {
  form: SchemaForm<z.input<typeof reportInputSchema>>;
  kind: PeriodKind;
  chooseKind: (kind: PeriodKind) => void;
  /** The months or quarters on offer, newest first, each by its first day. */
  periods: { value: string; label: string; detail?: string }[];
  periodStart: string;
  choosePeriod: (start: string) => void;
}

/** Starts on last month's compliance log, and goes on to the report while it is being made. */
export function useReportForm(plantId: string): ReportRequest {
  const navigation = useNavigation();
  const today = useToday();
  const create = useCreateReport();
  const [kind, setKind] = useState<PeriodKind>('month');
  const form = useSchemaForm(
    reportInputSchema,
    { plantId, type: 'compliance', csv: false, ...periodAround(today, 'month', 1) },
    async (input) => navigation.navigate('Report', { reportId: (await create.mutateAsync(input)).id }),
  );
  const unit = kind === 'custom' ? 'month' : kind;

  function setPeriod({ periodStart, periodEnd }: ReportPeriod): void {
    form.setValue('periodStart', periodStart);
    form.setValue('periodEnd', periodEnd);
    form.clearErrors();
  }

  return {
    form,
    kind,
    chooseKind(chosen) {
      setKind(chosen);
      if (chosen !== 'custom' && chosen !== kind) setPeriod(periodAround(today, chosen, 1));
    },
    periods: Array.from({ length: OFFERED[kind] }, (_, back) => {
      const period = periodAround(today, unit, back);
      return { value: period.periodStart, label: periodName(period), detail: back === 0 ? 'Not over yet' : undefined };
    }),
    periodStart: useWatch({ control: form.control, name: 'periodStart' }),
    choosePeriod: (start) => setPeriod(periodAround(start, unit)),
  };
}
