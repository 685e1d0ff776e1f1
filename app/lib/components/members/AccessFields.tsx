import { ROLES } from '@biogas/core';
import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { usePlants } from '../../hooks/data';
import type { AccessValues } from '../../hooks/members/useMemberForms';
import { ROLE_WORDS } from '../../utils/members';
import { Loaded } from '../commons/States';
import { Bound } from '../forms/Bound';
import { CheckList } from '../forms/CheckList';
import { Field } from '../forms/Field';
import { SegmentsField, SwitchField } from '../forms/fields';

const ROLE_OPTIONS = ROLES.map((value) => ({ value, label: ROLE_WORDS[value].label }));

/** A role and its plants, for the form of the `FormProvider` above. */
export function AccessFields(): ReactElement {
  const { control } = useFormContext<AccessValues>();
  const [role, allPlants] = useWatch({ control, name: ['role', 'allPlants'] });
  const plants = usePlants();
  const nameAll = (ids: string[]): string | undefined =>
    plants.data?.flatMap(({ id, name }) => (ids.includes(id) ? name : [])).join(', ');
  return (
    <>
      <SegmentsField control={control} name="role" label="Role" hint={ROLE_WORDS[role].detail} options={ROLE_OPTIONS} />
      {role !== 'admin' && (
        <SwitchField control={control} name="allPlants" label="All plants" hint="Also those that are added later." />
      )}
      {role !== 'admin' && !allPlants && (
        <Bound control={control} name="plantIds" describe={nameAll}>
          {({ error, ...field }) => (
            <Field label="Plants" error={error}>
              <Loaded resource={plants}>{(items) => <CheckList label="Plants" items={items} {...field} />}</Loaded>
            </Field>
          )}
        </Bound>
      )}
    </>
  );
}
