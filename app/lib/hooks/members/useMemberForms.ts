import { type CreatedInvite, inviteInputSchema, type Member, reportFields, roleSchema } from '@biogas/core';
import { useNavigation } from '@react-navigation/native';
import { z } from 'zod';
import type { RootNavigation } from '../../navigation/routes';
import { reread, useCreateInvite, useMe, useRemoveMember, useUpdateMember } from '../data';
import { useClose } from '../forms/useClose';
import { useEditForm } from '../forms/useEditForm';
import { leaveUnasked } from '../forms/useLeaveGuard';
import { type SchemaForm, useSchemaForm } from '../forms/useSchemaForm';

// The server takes an empty list as every plant, so unticking the last one must not save.
const accessSchema = z
  .object({ role: roleSchema, allPlants: z.boolean(), plantIds: z.array(z.string()) })
  .superRefine(({ role, allPlants, plantIds }, context) => {
    if (role === 'admin' || allPlants || plantIds.length > 0) return;
    reportFields({ plantIds: 'Choose at least one plant' }, context);
  });
const inviteFormSchema = accessSchema.safeExtend({ email: inviteInputSchema.shape.email });
const memberFormSchema = accessSchema
  .safeExtend({ onCall: z.boolean() })
  .transform((values) => ({ ...toAccess(values), onCall: values.onCall }));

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
  form: SchemaForm<z.input<typeof memberFormSchema>>;
  isMe: boolean;
  remove: () => Promise<void>;
}

export function useMemberForm(member: Member): MemberEditing {
  const navigation = useNavigation<RootNavigation>();
  const close = useClose();
  const { id, name } = member;
  const isMe = useMe()?.user.id === id;
  const update = useUpdateMember();
  const removal = useRemoveMember();
  const form = useEditForm({
    schema: memberFormSchema,
    item: member,
    toValues: ({ role, plantIds, onCall }: Member = member) => ({
      role,
      plantIds,
      onCall,
      allPlants: plantIds.length === 0,
    }),
    governs: { allPlants: ['plantIds'] },
    reread: reread.member,
    async update(changes) {
      const { role } = await update.mutateAsync({ id, ...changes });
      // An administrator who steps down can no longer see the list of members.
      if (isMe && role !== 'admin' && navigation.isFocused()) leaveUnasked(navigation.popToTop);
    },
    onSaved: () => close('Member saved'),
  });
  return { form, isMe, remove: () => removal.mutateAsync(id).then(() => close(`${name} was removed`)) };
}
