import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useLeaveGuard } from '../../hooks/forms/useLeaveGuard';
import type { FormStatus } from '../../hooks/forms/useSchemaForm';
import { useIsOffline } from '../../hooks/useIsOffline';
import { Button } from '../commons/Button';
import { type Confirmation, ConfirmDialog } from '../commons/ConfirmDialog';
import { FooterPage } from '../commons/FooterPage';
import { OfflineReason } from '../commons/OfflineReason';
import { Text } from '../primitives/Text';

export function FormFailure({ form }: { form: FormStatus }): ReactElement | null {
  if (!form.failure) return null;
  return (
    <Text role="alert" variant="label" colour="alarm">
      {form.failure}
    </Text>
  );
}

type Question = Omit<Confirmation, 'onConfirm'>;

const UNSAVED: Question = {
  title: 'Discard your changes?',
  message: 'What you typed here has not been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
};

const STILL_SAVING: Question = {
  title: 'Still saving',
  message: 'If you leave and the save fails, you will be told, but what you typed will be lost.',
  confirmLabel: 'Leave',
  cancelLabel: 'Wait',
};

/** Asks before the screen is left, `when` that would lose something: typed text, unless `question` says otherwise. */
export function LeaveQuestion({
  when,
  question = UNSAVED,
}: {
  when: boolean;
  question?: Question;
}): ReactElement | null {
  const { asking, leave, stay } = useLeaveGuard(when);
  return asking ? <ConfirmDialog danger {...question} onConfirm={leave} onClose={stay} /> : null;
}

interface Props {
  title: string;
  form: FormStatus;
  submitLabel?: string;
  /** Adds a delete button under the fields, which asks this first. */
  deletion?: Confirmation & { label: string };
  children: ReactNode;
}

/** An editor. It cannot be saved offline, and asks before typed text is lost. */
export function FormPage({ title, form, submitLabel = 'Save', deletion, children }: Props): ReactElement {
  const offline = useIsOffline();
  const [deleting, setDeleting] = useState(false);
  return (
    <FooterPage
      title={title}
      footer={
        <>
          <FormFailure form={form} />
          <OfflineReason />
          <Button label={submitLabel} busy={form.saving} disabled={offline} onPress={form.submit} />
        </>
      }
    >
      {children}
      {deletion && (
        <Button
          compact
          variant="dangerOutline"
          icon={Trash}
          label={deletion.label}
          disabled={offline || form.saving}
          onPress={() => setDeleting(true)}
        />
      )}
      {deletion && deleting && <ConfirmDialog danger {...deletion} onClose={() => setDeleting(false)} />}
      {/* The key ends the question with the save, so that it does not cover a failure. */}
      <LeaveQuestion key={String(form.saving)} when={form.dirty} question={form.saving ? STILL_SAVING : UNSAVED} />
    </FooterPage>
  );
}
