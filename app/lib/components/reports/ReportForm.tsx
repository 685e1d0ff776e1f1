import { REPORT_TITLES, reportTypeSchema } from '@biogas/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { LivePlant } from '../../hooks/data';
import { type PeriodKind, useReportForm } from '../../hooks/reports/useReportForm';
import { useColumns } from '../../hooks/useColumns';
import { useIsOffline } from '../../hooks/useIsOffline';
import { tw } from '../../utils/theme';
import { capitalised } from '../../utils/words';
import { Button } from '../commons/Button';
import { OfflineReason } from '../commons/OfflineReason';
import { type Segment, Segments } from '../commons/Segments';
import { DateTimeField } from '../forms/DateTimeField';
import { Field, FieldPair } from '../forms/Field';
import { SelectField, SwitchField } from '../forms/fields';
import { FormFailure } from '../forms/FormPage';
import { Select } from '../forms/Select';
import { Card } from '../primitives/Card';
import { Grid } from '../primitives/Grid';

const TYPES = reportTypeSchema.options.map((value) => ({ value, label: REPORT_TITLES[value] }));
const KINDS: Segment<PeriodKind>[] = [
  { value: 'month', label: 'Month' },
  { value: 'quarter', label: 'Quarter' },
  { value: 'custom', label: 'Custom' },
];

export function ReportForm({ plants, firstId }: { plants: LivePlant[]; firstId: string }): ReactElement {
  const { form, kind, chooseKind, periods, periodStart, choosePeriod } = useReportForm(firstId);
  const { control } = form;
  const offline = useIsOffline();
  return (
    <Card role="form" aria-label="New report" tone="tint" style={tw`p-3`}>
      <Grid columns={Math.min(2, useColumns())}>
        <SelectField
          control={control}
          name="plantId"
          label="Plant"
          options={plants.map(({ id, name }) => ({ value: id, label: name }))}
        />
        <SelectField control={control} name="type" label="Type" options={TYPES} />
        <Field label="Period">
          <Segments kind="radio" label="Period" options={KINDS} value={kind} onChange={chooseKind} />
        </Field>
        {kind === 'custom' ? (
          <FieldPair>
            <DateTimeField control={control} name="periodStart" mode="date" label="First day" />
            <DateTimeField control={control} name="periodEnd" mode="date" label="Last day" />
          </FieldPair>
        ) : (
          <Select label={capitalised(kind)} options={periods} value={periodStart} onChange={choosePeriod} />
        )}
        <SwitchField control={control} name="csv" label="Also make a CSV" />
        <View style={tw`gap-2`}>
          <FormFailure form={form} />
          <Button label="Generate" busy={form.saving} disabled={offline} onPress={form.submit} />
          <OfflineReason text="Generating a report needs a connection." />
        </View>
      </Grid>
    </Card>
  );
}
