import { LIMITS } from '@biogas/core';
import { type ReactElement, useState } from 'react';
import type { AlertActions } from '../../hooks/alerts/useAlertActions';
import { useIsOffline } from '../../hooks/useIsOffline';
import { tw } from '../../utils/theme';
import { Button } from '../commons/Button';
import { ConfirmDialog } from '../commons/ConfirmDialog';
import { OfflineReason } from '../commons/OfflineReason';
import { TextField } from '../forms/fields';
import { FormFailure } from '../forms/FormPage';
import { Row } from '../primitives/Row';

export function AlertActionBar({ actions, focusNote }: { actions: AlertActions; focusNote: boolean }): ReactElement {
  const { form, mayAcknowledge, mayResolve, resolve, resolveWarning } = actions;
  const offline = useIsOffline();
  const [resolving, setResolving] = useState(false);
  return (
    <>
      {mayAcknowledge && (
        <TextField
          control={form.control}
          name="note"
          label="Note (optional)"
          placeholder="What you found, or will do"
          maxLength={LIMITS.noteLength}
          autoFocus={focusNote}
          returnKeyType="send"
          onSubmitEditing={form.submit}
        />
      )}
      <FormFailure form={form} />
      {mayResolve && (
        <OfflineReason
          text={mayAcknowledge ? 'Offline, you can acknowledge but not resolve.' : 'Resolving needs a connection.'}
        />
      )}
      <Row style={tw`gap-3`}>
        {mayResolve && (
          <Button
            variant="outline"
            label="Resolve"
            largestScale={1.3}
            disabled={offline}
            onPress={() => setResolving(true)}
            style={tw`shrink grow`}
          />
        )}
        {mayAcknowledge && (
          <Button
            label="Acknowledge"
            largestScale={1.3}
            busy={form.saving}
            onPress={form.submit}
            style={{ flexGrow: 3, flexShrink: 1 }}
          />
        )}
      </Row>
      {resolving && (
        <ConfirmDialog
          title="Resolve this alert?"
          message={resolveWarning}
          confirmLabel="Resolve"
          onConfirm={resolve}
          onClose={() => setResolving(false)}
        />
      )}
    </>
  );
}
