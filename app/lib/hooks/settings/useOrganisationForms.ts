import { organisationInputSchema } from '@biogas/core';
import type { z } from 'zod';
import { deviceZone } from '../../utils/timeZones';
import { reread, useCreateOrganisation, useMe, useUpdateOrganisation } from '../data';
import { useClose } from '../forms/useClose';
import { useEditForm } from '../forms/useEditForm';
import { type SchemaForm, useSchemaForm } from '../forms/useSchemaForm';

export type OrganisationForm = SchemaForm<z.input<typeof organisationInputSchema>>;

export function useNewOrganisationForm(): OrganisationForm {
  const defaults = { name: '', timeZone: deviceZone() };
  return useSchemaForm(organisationInputSchema, defaults, useCreateOrganisation().mutateAsync);
}

export function useOrganisationForm(): OrganisationForm {
  const close = useClose();
  const update = useUpdateOrganisation();
  return useEditForm({
    schema: organisationInputSchema,
    item: useMe(),
    toValues: (me) => ({ name: me?.organisation?.name ?? '', timeZone: me?.organisation?.timeZone ?? '' }),
    reread: reread.me,
    update: (changes) => update.mutateAsync(changes),
    onSaved: () => close('Organisation saved'),
  });
}
