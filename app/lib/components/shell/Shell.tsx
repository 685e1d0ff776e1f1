import { StatusBar } from 'expo-status-bar';
import { type ReactElement, type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement, useContactAlarm, useIsSoundLocked } from '../../hooks/data';
import { useIsOffline } from '../../hooks/useIsOffline';
import { SEVERITIES } from '../../utils/alerts';
import { tw } from '../../utils/theme';
import { Announcement } from './Announcement';
import { ContactStrip } from './ContactStrip';
import { Snackbar } from './Snackbar';
import { SoundHint } from './SoundHint';

const ABOVE_TAB_BAR = 92;
const touches = StyleSheet.create({ around: { pointerEvents: 'box-none' } });

interface Props {
  signedIn: boolean;
  /** The alert whose detail is open, which needs no announcing. */
  shownAlertId: string | undefined;
  children: ReactNode;
}

/** What shows on every screen. The strips at the top move the page down, so that they hide none of it. */
export function Shell({ signedIn, shownAlertId, children }: Props): ReactElement {
  const insets = useSafeAreaInsets();
  const { lost } = useContactAlarm();
  const outOfTouch = (useIsOffline() && signedIn) || lost !== null;
  const soundLocked = useIsSoundLocked() && signedIn;
  const { alerts, dismiss } = useAnnouncement();
  const [first, ...others] = signedIn ? alerts.filter(({ id }) => id !== shownAlertId) : [];
  const ground = outOfTouch ? 'slate' : first && SEVERITIES[first.severity].tone;
  const pageInsets = useMemo(() => (ground ? { ...insets, top: 0 } : insets), [ground, insets]);
  return (
    <View style={tw`flex-1 bg-white`}>
      <StatusBar style={ground ? 'light' : 'dark'} />
      {ground && (
        <View
          style={[tw`bg-${ground}`, { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }]}
        >
          {outOfTouch && <ContactStrip />}
          {first && <Announcement key={first.id} alert={first} others={others.length} onDismiss={dismiss} />}
        </View>
      )}
      <SafeAreaInsetsContext.Provider value={pageInsets}>{children}</SafeAreaInsetsContext.Provider>
      {/* These float, so that nothing moves under a finger as they come and go. */}
      <View
        style={[touches.around, tw`absolute inset-x-4 items-center gap-2`, { bottom: insets.bottom + ABOVE_TAB_BAR }]}
      >
        {soundLocked && <SoundHint />}
        <Snackbar />
      </View>
    </View>
  );
}
