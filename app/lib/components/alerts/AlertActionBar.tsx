import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import type { ReactElement } from 'react';
import type { AlertActions } from '../../hooks/alerts/useAlertActions';
import { useIsOffline } from '../../hooks/useIsOffline';
import { tw } from '../../utils/theme';
import { Button } from '../commons/Button';
import { OfflineReason } from '../commons/OfflineReason';
import { FormDialog } from '../forms/FormDialog';
import { Row } from '../primitives/Row';
import { Text } from '../primitives/Text';
import { NoteField } from './NoteField';

function ResolveDialog({ actions: { form, cancel, resolveWarning } }: { actions: AlertActions }): ReactElement {
  return (
    <FormDialog title="Resolve this alert?" form={form} submitLabel="Resolve" onClose={cancel}>
      <Text style={tw`text-center`}>{resolveWarning}</Text>
      <NoteField form={form} placeholder="What was done" />
    </FormDialog>
  );
}

const MAIN = { flexGrow: 3, flexShrink: 1 };

export function AlertActionBar({ actions, focusNote }: { actions: AlertActions; focusNote: boolean }): ReactElement {
  const { form, action, choose, mayResolve } = actions;
  const offline = useIsOffline();
  const submit = { largestScale: 1.3, busy: form.saving, onPress: form.submit, style: MAIN };
  return (
    <>
      {action === 'acknowledge' && <NoteField form={form} autoFocus={focusNote} />}
      {action === 'note' && <NoteField form={form} label="Note" autoFocus />}
      {action !== 'acknowledge' && (
        <OfflineReason text={mayResolve ? 'Notes and resolving need a connection.' : 'Notes need a connection.'} />
      )}
      {action === 'acknowledge' && mayResolve && <OfflineReason text="Offline, you can acknowledge but not resolve." />}
      <Row style={tw`gap-3`}>
        {mayResolve && (
          <Button
            variant="outline"
            label="Resolve"
            largestScale={1.3}
            disabled={offline || form.saving}
            onPress={() => choose('resolve')}
            style={tw`shrink grow`}
          />
        )}
        {action === 'acknowledge' && <Button label="Acknowledge" {...submit} />}
        {action === 'note' && <Button label="Save note" disabled={offline} {...submit} />}
        {action === null && (
          <Button
            variant="outline"
            icon={MessageSquareText}
            label="Add note"
            largestScale={1.3}
            disabled={offline}
            onPress={() => choose('note')}
            style={tw`shrink grow`}
          />
        )}
      </Row>
      {action === 'resolve' && <ResolveDialog actions={actions} />}
    </>
  );
}
