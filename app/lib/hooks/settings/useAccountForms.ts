import { mePatchSchema, passwordChangeSchema, reportFields } from '@biogas/core';
import { useNavigation } from '@react-navigation/native';
import { z } from 'zod';
import { showNotice, useChangePassword, useMe, useUpdateMe } from '../data';
import { type SchemaForm, useSchemaForm } from '../forms/useSchemaForm';

const profileSchema = mePatchSchema.pick({ name: true });

const quietHoursSchema = z
  .object({ on: z.boolean(), quietStart: z.string(), quietEnd: z.string() })
  .superRefine(({ on, quietStart, quietEnd }, context) => {
    if (on && quietStart === quietEnd) reportFields({ quietEnd: 'Must differ from the start' }, context);
  })
  .transform(({ on, ...times }): z.input<typeof mePatchSchema> => (on ? times : { quietStart: null, quietEnd: null }))
  .pipe(mePatchSchema);

/** Saves, says so and goes back to Settings. */
function useSaveAndReturn<Input>(save: (input: Input) => Promise<unknown>, notice: string): typeof save {
  const navigation = useNavigation();
  return async (input) => {
    await save(input);
    showNotice(notice);
    navigation.goBack();
  };
}

export function useProfileForm(): SchemaForm<z.input<typeof profileSchema>> {
  const save = useSaveAndReturn(useUpdateMe().mutateAsync, 'Profile saved');
  return useSchemaForm(profileSchema, { name: useMe()?.user.name }, save);
}

export function usePasswordForm(): SchemaForm<z.input<typeof passwordChangeSchema>> {
  const save = useSaveAndReturn(useChangePassword().mutateAsync, 'Password changed');
  return useSchemaForm(passwordChangeSchema, { currentPassword: '', password: '' }, save);
}

export function useQuietHoursForm(): SchemaForm<z.input<typeof quietHoursSchema>> {
  const { quietStart, quietEnd } = useMe()?.member ?? {};
  const save = useSaveAndReturn(useUpdateMe().mutateAsync, 'Quiet hours saved');
  const defaults = {
    on: Boolean(quietStart && quietEnd),
    quietStart: quietStart ?? '22:00',
    quietEnd: quietEnd ?? '07:00',
  };
  return useSchemaForm(quietHoursSchema, defaults, save);
}
