import { StatusBar } from 'expo-status-bar';
import { type ReactElement, type ReactNode, useMemo } from 'react';
import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { type ShownAlerts, useStrip } from '../../hooks/alerts/useAttention';
import { useContactAlarm } from '../../hooks/data';
import { useIsOffline } from '../../hooks/useIsOffline';
import { SEVERITIES } from '../../utils/alerts';
import { tw } from '../../utils/theme';
import { Announcement } from './Announcement';
import { ContactStrip } from './ContactStrip';
import { FloatingNotes } from './FloatingNotes';

interface Props {
  signedIn: boolean;
  shown: ShownAlerts;
  children: ReactNode;
}

/** What shows on every screen. The strips at the top move the page down, so that they hide none of it. */
export function Shell({ signedIn, shown, children }: Props): ReactElement {
  const insets = useSafeAreaInsets();
  const { lost } = useContactAlarm();
  const outOfTouch = (useIsOffline() && signedIn) || lost !== null;
  const strip = useStrip(shown);
  const ground = outOfTouch ? 'slate' : strip && SEVERITIES[strip.group.lead.severity].tone;
  const pageInsets = useMemo(() => (ground && insets.top > 0 ? { ...insets, top: 0 } : insets), [ground, insets]);
  return (
    <View style={tw`flex-1 bg-white`}>
      <StatusBar style={ground ? 'light' : 'dark'} />
      {ground && (
        <View
          style={[tw`bg-${ground}`, { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }]}
        >
          {outOfTouch && <ContactStrip />}
          {strip && <Announcement strip={strip} />}
        </View>
      )}
      <SafeAreaInsetsContext.Provider value={pageInsets}>{children}</SafeAreaInsetsContext.Provider>
      <FloatingNotes signedIn={signedIn} />
    </View>
  );
}
