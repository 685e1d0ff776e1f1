import type { Member } from '@biogas/core';
import Hourglass from 'lucide-react-native/icons/hourglass';
import KeyRound from 'lucide-react-native/icons/key-round';
import MailCheck from 'lucide-react-native/icons/mail-check';
import type { ReactElement } from 'react';
import { useCreateResetCode, useRevokeResetCode } from '../../hooks/data';
import { noticeOutcome } from '../../hooks/noticeOutcome';
import { useIsOffline } from '../../hooks/useIsOffline';
import { tw } from '../../utils/theme';
import { Banner } from '../commons/Banner';
import { Button } from '../commons/Button';
import { CopyBox } from '../commons/CopyBox';
import { Section } from '../commons/Section';
import { Row } from '../primitives/Row';

export function ResetCode({ member: { id, email } }: { member: Member }): ReactElement {
  const offline = useIsOffline();
  const creation = useCreateResetCode();
  const revocation = useRevokeResetCode();
  const { code, mailPending } = creation.data ?? {};
  return (
    <Section
      title="Forgotten password"
      caption="A reset code works once, within an hour. It is entered under “Forgot password?” at sign-in."
    >
      {code && <CopyBox name="reset code" text={code} />}
      {mailPending && (
        <Banner tone="warn" icon={Hourglass} title={`A code is being mailed to ${email}`}>
          The mail server is slow. If nothing arrives, make another.
        </Banner>
      )}
      {code === null && !mailPending && <Banner tone="ok" icon={MailCheck} title={`A code was mailed to ${email}`} />}
      <Row style={tw`flex-wrap`}>
        <Button
          compact
          variant="outline"
          icon={KeyRound}
          label="Make reset code"
          busy={creation.isPending}
          disabled={offline}
          onPress={() => noticeOutcome(creation.mutateAsync(id))}
          style={tw`shrink grow`}
        />
        <Button
          compact
          variant="outline"
          label="Revoke code"
          busy={revocation.isPending}
          disabled={offline}
          onPress={() => noticeOutcome(revocation.mutateAsync(id).then(creation.reset), 'No reset code is valid now')}
          style={tw`shrink grow`}
        />
      </Row>
    </Section>
  );
}
