import { type ReactElement, useState } from 'react';
import { AuthPage, AuthSubmit } from '../components/auth/AuthPage';
import { Button } from '../components/commons/Button';
import { Segments } from '../components/commons/Segments';
import { TextField } from '../components/forms/fields';
import { useJoinForm, useOrganisationForm } from '../hooks/auth/useAuthForms';
import { useMe, useSignOut } from '../hooks/data';

const WAYS_IN = [
  { value: false, label: 'Create new' },
  { value: true, label: 'Join by code' },
];

export function CreateOrganisationPage(): ReactElement {
  const [joining, setJoining] = useState(false);
  const create = useOrganisationForm();
  const join = useJoinForm();
  const signOut = useSignOut();
  return (
    <AuthPage
      title={joining ? 'Join an organisation' : 'Create organisation'}
      subtitle={`Signed in as ${useMe()?.user.email ?? ''}`}
    >
      <Segments label="Organisation" options={WAYS_IN} value={joining} onChange={setJoining} />
      {joining && (
        <>
          <TextField
            verbatim
            control={join.control}
            name="code"
            label="Invite code"
            hint="Your administrator gives you this."
            onSubmitEditing={join.submit}
          />
          <AuthSubmit form={join} label="Join organisation" />
        </>
      )}
      {!joining && (
        <>
          <TextField
            control={create.control}
            name="name"
            label="Organisation name"
            hint="You will be its administrator."
            autoCapitalize="words"
            onSubmitEditing={create.submit}
          />
          <TextField
            verbatim
            control={create.control}
            name="timeZone"
            label="Time zone"
            hint="Such as Europe/Berlin. Days, months and quiet hours follow it."
          />
          <AuthSubmit form={create} label="Create organisation" />
        </>
      )}
      <Button variant="quiet" label="Sign out" busy={signOut.isPending} onPress={signOut.mutate} />
    </AuthPage>
  );
}
