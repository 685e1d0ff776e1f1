import type { Member } from '@biogas/core';
import { useNavigation } from '@react-navigation/native';
import Mail from 'lucide-react-native/icons/mail';
import Send from 'lucide-react-native/icons/send';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useMe, useSendTestMail, useUpdateMe } from '../../hooks/data';
import { noticeOutcome } from '../../hooks/noticeOutcome';
import { useIsOffline } from '../../hooks/useIsOffline';
import { tw } from '../../utils/theme';
import { Banner } from '../commons/Banner';
import { ListGroup, ListRow } from '../commons/ListRow';
import { Section } from '../commons/Section';
import { Switch } from '../forms/Switch';

const ON_CALL = 'You are told of alerts as they come.';
const OFF_CALL =
  'You are told only of your own rules, and of a critical alert that goes unanswered for 15 minutes or finds nobody on call.';

export function OnCallSettings({ member }: { member: Member }): ReactElement {
  const { onCall, alertEmail, reachable } = member;
  const navigation = useNavigation();
  const offline = useIsOffline();
  const hasMail = useMe()?.serverSendsMail ?? false;
  const update = useUpdateMe();
  const test = useSendTestMail();
  const setOnCall = (value: boolean): void =>
    noticeOutcome(update.mutateAsync({ onCall: value }), value ? 'You are on call' : 'You are off call');
  return (
    <Section title="Being reached">
      <ListGroup>
        <View style={tw`py-2`}>
          <Switch
            label="On call"
            hint={onCall ? ON_CALL : OFF_CALL}
            value={onCall}
            disabled={offline || update.isPending}
            onChange={setOnCall}
          />
        </View>
        <ListRow
          icon={Mail}
          title="Alert address"
          detail={hasMail ? (alertEmail ?? 'Get critical alerts by mail or SMS') : 'This server sends no mail'}
          disabled={offline}
          onPress={hasMail ? () => navigation.navigate('AlertAddress') : undefined}
        />
        {hasMail && alertEmail && (
          <ListRow
            icon={Send}
            title="Send a test mail"
            disabled={offline || test.isPending}
            onPress={() => noticeOutcome(test.mutateAsync(), 'The mail server took the test. Check that it arrives.')}
          />
        )}
      </ListGroup>
      {!reachable && (
        <Banner tone="warn" title="Nothing would wake you">
          {`Sign in on the phone app and allow its notifications${hasMail ? ', or set an alert address' : ''}.`}
        </Banner>
      )}
    </Section>
  );
}
