import { describeBounds } from '@biogas/core';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { useCan } from '../../hooks/data';
import { type RuleEditing, type RuleStart, useRuleForm } from '../../hooks/rules/useRuleForm';
import { SEVERITIES, SEVERITY_OPTIONS } from '../../utils/alerts';
import { ruleDetail } from '../../utils/rules';
import { Banner } from '../commons/Banner';
import { Field, FieldPair } from '../forms/Field';
import { NumberField, SegmentsField, SelectField, SwitchField } from '../forms/fields';
import { FormPage } from '../forms/FormPage';
import { Text } from '../primitives/Text';

const CONDITIONS = [
  { value: 'below', label: 'Below' },
  { value: 'above', label: 'Above' },
  { value: 'outside', label: 'Outside range' },
] as const;

function Limits({ editing }: { editing: RuleEditing }): ReactElement {
  const { form, parameter, condition, chooseCondition, covering } = editing;
  const unit = parameter?.unit ?? '';
  const low = <NumberField key="low" control={form.control} name="low" label="Lower limit" suffix={unit} />;
  const high = <NumberField key="high" control={form.control} name="high" label="Upper limit" suffix={unit} />;
  return (
    <>
      <SegmentsField
        control={form.control}
        name="condition"
        label="Condition"
        options={CONDITIONS}
        onChange={chooseCondition}
      />
      {condition === 'outside' ? <FieldPair>{[low, high]}</FieldPair> : condition === 'below' ? low : high}
      {covering && (
        <Banner tone="idle" icon={Info} title="A rule already covers this limit">
          {SEVERITIES[covering.severity].label} {describeBounds(covering, unit)} ({ruleDetail(covering)}). Each rule
          raises an alert of its own.
        </Banner>
      )}
      <SegmentsField
        control={form.control}
        name="severity"
        label="Severity"
        options={SEVERITY_OPTIONS}
        hint="A critical alert ignores quiet hours, and repeats until it is acknowledged."
      />
    </>
  );
}

export function RuleEditor(start: RuleStart): ReactElement {
  const { rule, parameters } = start;
  const editing = useRuleForm(start);
  const { form, parameter, chooseParameter, remove } = editing;
  const { control } = form;
  const mayShare = useCan('administer');
  const ownLimits = rule && !rule.fromRange;
  return (
    <FormPage
      title={rule ? 'Edit rule' : 'New rule'}
      form={form}
      deletion={
        ownLimits
          ? {
              label: 'Delete rule',
              title: 'Delete this rule?',
              message: 'Its live alert, if it has one, will be resolved.',
              confirmLabel: 'Delete',
              onConfirm: () => remove(rule.id),
            }
          : undefined
      }
    >
      {rule ? (
        <Field label="Parameter">
          <Text variant="strong">{parameter?.name}</Text>
        </Field>
      ) : (
        <SelectField
          control={control}
          name="parameterId"
          label="Parameter"
          options={parameters.map(({ id, name, tag }) => ({ value: id, label: name, detail: tag }))}
          onChange={chooseParameter}
        />
      )}
      {rule?.fromRange ? (
        <Banner
          tone="idle"
          icon={Info}
          title={`${SEVERITIES[rule.severity].label} ${describeBounds(rule, parameter?.unit ?? '')}`}
        >
          This rule follows the parameter’s {rule.fromRange} range. To change its limits, edit the parameter in the
          plant’s set-up.
        </Banner>
      ) : (
        <Limits editing={editing} />
      )}
      <NumberField
        unsigned
        small
        control={control}
        name="delayMin"
        label="Delay"
        suffix="minutes"
        hint="How long the condition must hold first, from 0 to 60."
      />
      {!rule && mayShare && (
        <SwitchField
          control={control}
          name="plantWide"
          label="Plant-wide"
          hint="Notifies everyone at this plant, not only you."
        />
      )}
      {!rule && !mayShare && (
        <Text variant="caption">Only you are notified. Your colleagues see its alerts in the inbox.</Text>
      )}
      {ownLimits && (
        <SwitchField
          control={control}
          name="enabled"
          label="Enabled"
          hint="Switching it off resolves its open alert."
        />
      )}
    </FormPage>
  );
}
