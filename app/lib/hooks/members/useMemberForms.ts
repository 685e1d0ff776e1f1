import { type CreatedInvite, inviteInputSchema, type Member, reportFields, roleSchema } from '@biogas/core';
import { useNavigation } from '@react-navigation/native';
import { z } from 'zod';
import type { RootNavigation } from '../../navigation/routes';
import { showNotice, useCreateInvite, useMe, useRemoveMember, useUpdateMember } from '../data';
import { type SchemaForm, useSchemaForm } from '../forms/useSchemaForm';

// The server takes an empty list as every plant, so unticking the last one must not save.
const accessSchema = z
  .object({ role: roleSchema, allPlants: z.boolean(), plantIds: z.array(z.string()) })
  .superRefine(({ role, allPlants, plantIds }, context) => {
    if (role === 'admin' || allPlants || plantIds.length > 0) return;
    reportFields({ plantIds: 'Choose at least one plant' }, context);
  });
const inviteFormSchema = accessSchema.safeExtend({ email: inviteInputSchema.shape.email });

export type AccessValues = z.input<typeof accessSchema>;

function toAccess({ role, allPlants, plantIds }: AccessValues): Pick<Member, 'role' | 'plantIds'> {
  return { role, plantIds: allPlants ? [] : plantIds };
}

export function useInviteForm(
  onCreated: (invite: CreatedInvite) => void,
): SchemaForm<z.input<typeof inviteFormSchema>> {
  const create = useCreateInvite();
  return useSchemaForm(inviteFormSchema, { email: '', role: 'operator', allPlants: true, plantIds: [] }, (values) =>
    create.mutateAsync({ email: values.email, ...toAccess(values) }).then(onCreated),
  );
}

interface MemberEditing {
  form: SchemaForm<AccessValues>;
  isMe: boolean;
  remove: () => Promise<void>;
}

export function useMemberForm({ id, name, role, plantIds }: Member): MemberEditing {
  const navigation = useNavigation<RootNavigation>();
  const isMe = useMe()?.user.id === id;
  const update = useUpdateMember();
  const removal = useRemoveMember();
  const form = useSchemaForm(accessSchema, { role, plantIds, allPlants: plantIds.length === 0 }, async (values) => {
    await update.mutateAsync({ id, ...toAccess(values) });
    showNotice('Member saved');
    // An administrator who steps down can no longer see the list of members.
    if (isMe && values.role !== 'admin') navigation.popToTop();
    else navigation.goBack();
  });
  return {
    form,
    isMe,
    async remove() {
      await removal.mutateAsync(id);
      showNotice(`${name} was removed`);
      navigation.goBack();
    },
  };
}
