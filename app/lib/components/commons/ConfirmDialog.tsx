import { type ReactElement, useState } from 'react';
import { useLateFailure } from '../../hooks/forms/useLateFailure';
import { tw } from '../../utils/theme';
import { Input } from '../forms/Input';
import { Text } from '../primitives/Text';
import { Banner } from './Banner';
import { Button } from './Button';
import { Dialog } from './Dialog';

export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
  /** A name that must be typed first. */
  typedName?: { label: string; name: string };
  /** The dialog closes when this succeeds, and shows the reason when it fails. */
  onConfirm: () => unknown;
}

export function ConfirmDialog(props: Confirmation & { onClose: () => void }): ReactElement {
  const { title, message, confirmLabel, cancelLabel = 'Cancel', danger, typedName, onConfirm, onClose } = props;
  const [typed, setTyped] = useState('');
  const [busy, setBusy] = useState(false);
  const [failure, setFailure] = useState<string>();
  const showFailure = useLateFailure(({ message }) => setFailure(message));

  async function confirm(): Promise<void> {
    setBusy(true);
    setFailure(undefined);
    try {
      await onConfirm();
      onClose();
    } catch (error) {
      showFailure(error as Error);
      setBusy(false);
    }
  }

  return (
    <Dialog
      title={title}
      // What has been sent cannot be called back, so nothing may look as if it did that.
      onClose={() => busy || onClose()}
      actions={
        <>
          <Button
            compact
            variant="outline"
            label={cancelLabel}
            disabled={busy}
            onPress={onClose}
            style={tw`shrink grow`}
          />
          <Button
            compact
            variant={danger ? 'danger' : 'primary'}
            label={confirmLabel}
            busy={busy}
            disabled={typedName && typed.trim() !== typedName.name}
            onPress={() => void confirm()}
            style={tw`shrink grow`}
          />
        </>
      }
    >
      <Text style={tw`text-center`}>{message}</Text>
      {typedName && (
        <Input
          label={typedName.label}
          hint={`Type “${typedName.name}” to confirm.`}
          verbatim
          value={typed}
          onChangeText={setTyped}
        />
      )}
      {failure && <Banner tone="alarm" title={failure} />}
    </Dialog>
  );
}
