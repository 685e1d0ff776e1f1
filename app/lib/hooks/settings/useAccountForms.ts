import { mePatchSchema, passwordChangeSchema, reportFields } from '@biogas/core';
import { z } from 'zod';
import { reread, useChangePassword, useMe, useUpdateMe } from '../data';
import { useClose } from '../forms/useClose';
import { useEditForm } from '../forms/useEditForm';
import { type SchemaForm, useSchemaForm } from '../forms/useSchemaForm';

const profileSchema = mePatchSchema.pick({ name: true });
const alertAddressSchema = mePatchSchema.pick({ alertEmail: true });

const quietHoursSchema = z
  .object({ on: z.boolean(), quietStart: z.string(), quietEnd: z.string() })
  .superRefine(({ on, quietStart, quietEnd }, context) => {
    if (on && quietStart === quietEnd) reportFields({ quietEnd: 'Must differ from the start' }, context);
  })
  .transform(({ on, ...times }): z.input<typeof mePatchSchema> => (on ? times : { quietStart: null, quietEnd: null }))
  .pipe(mePatchSchema);

export function useProfileForm(): SchemaForm<z.input<typeof profileSchema>> {
  const close = useClose();
  const update = useUpdateMe();
  return useEditForm({
    schema: profileSchema,
    item: useMe(),
    toValues: (me) => ({ name: me?.user.name }),
    reread: reread.me,
    update: (changes) => update.mutateAsync(changes),
    onSaved: () => close('Profile saved'),
  });
}

export function useAlertAddressForm(): SchemaForm<z.input<typeof alertAddressSchema>> {
  const close = useClose();
  const update = useUpdateMe();
  return useEditForm({
    schema: alertAddressSchema,
    item: useMe(),
    toValues: (me) => ({ alertEmail: me?.member?.alertEmail ?? '' }),
    reread: reread.me,
    update: (changes) => update.mutateAsync(changes),
    onSaved: () => close('Alert address saved'),
  });
}

export function usePasswordForm(): SchemaForm<z.input<typeof passwordChangeSchema>> {
  const close = useClose();
  const change = useChangePassword();
  return useSchemaForm(passwordChangeSchema, { currentPassword: '', password: '' }, (input) =>
    change.mutateAsync(input).then(() => close('Password changed')),
  );
}

export function useQuietHoursForm(): SchemaForm<z.input<typeof quietHoursSchema>> {
  const close = useClose();
  const update = useUpdateMe();
  return useEditForm({
    schema: quietHoursSchema,
    item: useMe(),
    toValues(me) {
      const { quietStart, quietEnd, lastQuietStart, lastQuietEnd } = me?.member ?? {};
      return {
        on: Boolean(quietStart && quietEnd),
        quietStart: quietStart ?? lastQuietStart ?? '22:00',
        quietEnd: quietEnd ?? lastQuietEnd ?? '07:00',
      };
    },
    governs: { on: ['quietStart', 'quietEnd'] },
    reread: reread.me,
    update: (changes) => update.mutateAsync(changes),
    onSaved: () => close('Quiet hours saved'),
  });
}
