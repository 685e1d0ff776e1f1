import { KINDS, naturalBounds, PARAMETER_KINDS } from '@biogas/core';
import type { ReactElement } from 'react';
import { useEquipment } from '../../hooks/data';
import { type ParameterStart, useParameterForm } from '../../hooks/parameters/useParameterForm';
import { Section } from '../commons/Section';
import { FieldPair } from '../forms/Field';
import { NumberField, SelectField, SwitchField, TextField } from '../forms/fields';
import { FormPage } from '../forms/FormPage';
import { RetagChoice } from './RetagChoice';
import { RetagQuestion } from './RetagQuestion';
import { TagChoices } from './TagChoices';

const KIND_OPTIONS = PARAMETER_KINDS.map((value) => ({ value, label: KINDS[value].label }));

export function ParameterEditor(start: ParameterStart): ReactElement {
  const { plantId, parameter } = start;
  const { form, retag, kind, unit, fallbackName, chooseKind, chooseTag, remove } = useParameterForm(start);
  const { control } = form;
  const info = kind && KINDS[kind];
  const equipment = useEquipment(plantId).data ?? [];
  const inUnit = { control, suffix: unit, small: kind && (naturalBounds({ kind, unit }).high ?? Infinity) < 1000 };
  const rangesCaption = [
    'Amber outside optimal, red outside alarm. Leave a side empty for no limit.',
    !parameter && info?.suggested && 'These are suggestions: check them against your own contract.',
    info?.hint,
  ];
  return (
    <FormPage
      title={parameter ? 'Edit parameter' : 'New parameter'}
      form={form}
      deletion={
        parameter && {
          label: 'Delete parameter',
          title: `Delete ${parameter.name}?`,
          message:
            'Its rules go with it, and its values will no longer be shown or watched. Its tag keeps the readings.',
          confirmLabel: 'Delete',
          onConfirm: () => remove(parameter.id),
        }
      }
    >
      {!parameter && start.tag && <RetagChoice plantId={plantId} tag={start.tag} />}
      <SelectField control={control} name="kind" label="Kind" options={KIND_OPTIONS} onChange={chooseKind} />
      <TextField
        verbatim
        control={control}
        name="tag"
        label="Tag"
        hint="As the collector sends it, such as AT101_CH4."
      />
      <RetagQuestion form={form} retag={retag} />
      <TagChoices plantId={plantId} onPick={chooseTag} />
      <FieldPair>
        <TextField control={control} name="name" label="Name (optional)" placeholder={fallbackName} />
        <TextField verbatim control={control} name="unit" label="Unit" />
      </FieldPair>
      <Section title="Ranges" caption={rangesCaption.filter(Boolean).join(' ')}>
        <FieldPair>
          <NumberField {...inUnit} name="optMin" label="Optimal min" />
          <NumberField {...inUnit} name="optMax" label="Optimal max" />
        </FieldPair>
        <FieldPair>
          <NumberField {...inUnit} name="alarmMin" label="Alarm min" />
          <NumberField {...inUnit} name="alarmMax" label="Alarm max" />
        </FieldPair>
      </Section>
      <Section title="Alerts">
        <SwitchField
          control={control}
          name="rangeAlerts"
          label="Alert when outside these ranges"
          hint="A warning outside optimal, a critical alert outside alarm."
        />
        <NumberField
          unsigned
          {...inUnit}
          name="deadband"
          label="Deadband (optional)"
          hint="An alert ends only once the value is this far back inside the limit. It stops a value that hovers there from raising one after another."
        />
        <SwitchField
          control={control}
          name="alwaysNotify"
          label="Always notify"
          hint="For a gas detector and the like. Its alerts are never muted or gathered with others."
        />
      </Section>
      <Section title="Sensor">
        <NumberField
          unsigned
          control={control}
          name="intervalMin"
          label="Reports every (optional)"
          suffix="minutes"
          hint="For a slow analyser, so that it does not turn grey between readings."
        />
        {equipment.length > 0 && (
          <SelectField
            control={control}
            name="equipmentId"
            label="Equipment"
            options={[{ value: null, label: 'None' }, ...equipment.map(({ id, name }) => ({ value: id, label: name }))]}
          />
        )}
      </Section>
    </FormPage>
  );
}
