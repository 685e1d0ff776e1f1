import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Monitor from 'lucide-react-native/icons/monitor';
import Send from 'lucide-react-native/icons/send';
import type { ReactElement } from 'react';
import { Platform, View } from 'react-native';
import { useScreenChoice } from '../../hooks/settings/useScreenChoice';
import { useWakeCheck } from '../../hooks/settings/useWakeCheck';
import { useIsOffline } from '../../hooks/useIsOffline';
import { tw } from '../../utils/theme';
import { OBSTACLES } from '../../utils/wakeObstacles';
import { Banner } from '../commons/Banner';
import { ListGroup, ListRow } from '../commons/ListRow';
import { Section } from '../commons/Section';
import { Switch } from '../forms/Switch';
import { Icon } from '../primitives/Icon';
import { Row } from '../primitives/Row';

const UNSEEN = Platform.select({
  ios: 'The app cannot see the silent switch, the volume or a Focus. At night, leave the ringer on and allow this app in each Focus.',
  default:
    'The app cannot see the ringer, the volume or battery saving. At night, leave the ringer on: a phone on silent or vibrate may not sound.',
});

function KeepScreenOn(): ReactElement {
  const { staysOn, isPossible, choose } = useScreenChoice();
  return (
    <Row style={tw`gap-3 py-1.5`}>
      <Icon glyph={Monitor} />
      <View style={tw`flex-1`}>
        <Switch
          label="Keep the screen on"
          hint={
            isPossible
              ? 'For a control room: the open app goes on showing and sounding alerts.'
              : 'This browser cannot. It needs a recent version, and an https address.'
          }
          value={staysOn && isPossible}
          disabled={!isPossible}
          onChange={choose}
        />
      </View>
    </Row>
  );
}

export function WakeCheck(): ReactElement {
  const { state, reason, obstacles, mend, sendTest, isTesting } = useWakeCheck();
  const offline = useIsOffline();
  const testHint = state === 'on' ? 'It sounds like a critical alert.' : 'Needs push on this phone.';
  const hasPush = state !== 'unavailable';
  return (
    <Section title={Platform.OS === 'web' ? 'This browser' : 'Will this phone wake you?'}>
      {obstacles.map((obstacle) => {
        const { title, detail, mend: label } = OBSTACLES[obstacle];
        return (
          <Banner key={obstacle} tone="warn" title={title} action={{ label, onPress: () => mend(obstacle) }}>
            {obstacle === 'unregistered' ? `${detail} The reason given: ${reason}` : detail}
          </Banner>
        );
      })}
      <ListGroup>
        {!hasPush && <ListRow icon={BellOff} title="Alerts only while the app is open" detail={reason ?? undefined} />}
        {state === 'checking' && <ListRow icon={BellRing} title="Checking" detail="Registering needs the internet." />}
        {hasPush && state !== 'checking' && (
          <ListRow
            icon={BellRing}
            title={obstacles.length > 0 ? 'Also check by hand' : 'Nothing found in the way'}
            detail={UNSEEN}
          />
        )}
        {hasPush && (
          <ListRow
            icon={Send}
            title="Send a test notification"
            detail={isTesting ? 'Waiting for the push service…' : testHint}
            disabled={offline || state !== 'on' || isTesting}
            onPress={sendTest}
          />
        )}
        <KeepScreenOn />
      </ListGroup>
    </Section>
  );
}
