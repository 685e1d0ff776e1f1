import UserMinus from 'lucide-react-native/icons/user-minus';
import { type ReactElement, useState } from 'react';
import { AuthPage, AuthSubmit } from '../components/auth/AuthPage';
import { Banner } from '../components/commons/Banner';
import { Button } from '../components/commons/Button';
import { ConfirmDialog } from '../components/commons/ConfirmDialog';
import { Segments } from '../components/commons/Segments';
import { TextField } from '../components/forms/fields';
import { Row } from '../components/primitives/Row';
import { OrganisationFields } from '../components/settings/OrganisationFields';
import { useJoinForm } from '../hooks/auth/useAuthForms';
import { useMe, useSignOut } from '../hooks/data';
import { useAccountDeletion } from '../hooks/settings/useAccountDeletion';
import { useNewOrganisationForm } from '../hooks/settings/useOrganisationForms';
import { tw } from '../utils/theme';

const CREATE = { value: false, label: 'Create new' };
const JOIN = { value: true, label: 'Join by code' };

export function CreateOrganisationPage(): ReactElement {
  const { user, removedFrom } = useMe() ?? {};
  const [joining, setJoining] = useState(Boolean(removedFrom));
  const [deleting, setDeleting] = useState(false);
  const deletion = useAccountDeletion();
  const create = useNewOrganisationForm();
  const join = useJoinForm();
  const signOut = useSignOut();
  return (
    <AuthPage
      title={joining ? 'Join an organisation' : 'Create organisation'}
      subtitle={`Signed in as ${user?.email ?? ''}`}
    >
      {removedFrom && (
        <Banner tone="warn" icon={UserMinus} title={`You were removed from ${removedFrom}`}>
          You get none of its alerts. To come back, ask one of its administrators for an invite code.
        </Banner>
      )}
      <Segments
        label="Organisation"
        options={removedFrom ? [JOIN, CREATE] : [CREATE, JOIN]}
        value={joining}
        onChange={setJoining}
      />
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
          <OrganisationFields form={create} nameHint="You will be its administrator." />
          <AuthSubmit form={create} label="Create organisation" />
        </>
      )}
      <Row style={tw`flex-wrap justify-center`}>
        <Button variant="quiet" label="Sign out" busy={signOut.isPending} onPress={signOut.mutate} />
        <Button variant="quiet" label="Delete my account" onPress={() => setDeleting(true)} />
      </Row>
      {deleting && <ConfirmDialog danger {...deletion} onClose={() => setDeleting(false)} />}
    </AuthPage>
  );
}
