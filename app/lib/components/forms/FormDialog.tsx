import type { ReactElement, ReactNode } from 'react';
import { Keyboard } from 'react-native';
import type { FormStatus } from '../../hooks/forms/useSchemaForm';
import { useIsOffline } from '../../hooks/useIsOffline';
import { tw } from '../../utils/theme';
import { Button } from '../commons/Button';
import { Dialog } from '../commons/Dialog';
import { OfflineReason } from '../commons/OfflineReason';

interface Props {
  title: string;
  form: FormStatus;
  submitLabel: string;
  onClose: () => void;
  children: ReactNode;
}

/** A short form in a dialog. It cannot be sent offline, nor closed while it is being sent. */
export function FormDialog({ title, form, submitLabel, onClose, children }: Props): ReactElement {
  const offline = useIsOffline();
  const shared = { compact: true, style: tw`shrink grow` };
  return (
    <Dialog
      title={title}
      // A tap beside it is often meant for the keyboard, so only Cancel discards what was typed.
      onClose={form.saving || form.dirty ? Keyboard.dismiss : onClose}
      actions={
        <>
          <Button variant="outline" label="Cancel" disabled={form.saving} onPress={onClose} {...shared} />
          <Button label={submitLabel} busy={form.saving} disabled={offline} onPress={form.submit} {...shared} />
        </>
      }
    >
      {children}
      <OfflineReason />
    </Dialog>
  );
}
