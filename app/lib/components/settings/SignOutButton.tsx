import LogOut from 'lucide-react-native/icons/log-out';
import { type ReactElement, useState } from 'react';
import { useSignOut, useWaitingCount } from '../../hooks/data';
import { noticeOutcome } from '../../hooks/noticeOutcome';
import { tw } from '../../utils/theme';
import { counted } from '../../utils/words';
import { Button } from '../commons/Button';
import { ConfirmDialog } from '../commons/ConfirmDialog';

export function SignOutButton(): ReactElement {
  const [asking, setAsking] = useState(false);
  const waiting = useWaitingCount();
  const signOut = useSignOut();
  return (
    <>
      <Button
        variant="outline"
        icon={LogOut}
        label="Sign out"
        busy={signOut.isPending}
        onPress={() => (waiting > 0 ? setAsking(true) : noticeOutcome(signOut.mutateAsync()))}
        style={tw`mt-3`}
      />
      {asking && (
        <ConfirmDialog
          danger
          title="Sign out now?"
          message={
            waiting > 0
              ? `${counted(waiting, 'acknowledgement')} waiting to send will be lost. Stay signed in until you are back online.`
              : 'Your acknowledgements have now been sent.'
          }
          confirmLabel="Sign out anyway"
          cancelLabel="Stay"
          onConfirm={() => signOut.mutateAsync()}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
