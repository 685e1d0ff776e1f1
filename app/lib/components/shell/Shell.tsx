import { StatusBar } from 'expo-status-bar';
import { type ReactElement, type ReactNode, useMemo } from 'react';
import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement, useIsSoundLocked } from '../../hooks/data';
import { useIsOffline } from '../../hooks/useIsOffline';
import { SEVERITIES } from '../../utils/alerts';
import { tw } from '../../utils/theme';
import { Announcement } from './Announcement';
import { OfflineStrip } from './OfflineStrip';
import { Snackbar } from './Snackbar';
import { SoundStrip } from './SoundStrip';

interface Props {
  signedIn: boolean;
  /** The alert whose detail is open, which needs no announcing. */
  shownAlertId: string | undefined;
  children: ReactNode;
}

/** What shows on every screen. The strips at the top move the page down, so that they hide none of it. */
export function Shell({ signedIn, shownAlertId, children }: Props): ReactElement {
  const insets = useSafeAreaInsets();
  const offline = useIsOffline() && signedIn;
  const soundLocked = useIsSoundLocked() && signedIn;
  const { alerts, dismiss } = useAnnouncement();
  const [first, ...others] = signedIn ? alerts.filter(({ id }) => id !== shownAlertId) : [];
  const ground = offline ? 'slate' : first && SEVERITIES[first.severity].tone;
  const pageInsets = useMemo(() => (ground ? { ...insets, top: 0 } : insets), [ground, insets]);
  return (
    <View style={tw`flex-1 bg-white`}>
      <StatusBar style={ground ? 'light' : 'dark'} />
      {soundLocked && <SoundStrip />}
      {ground && (
        <View
          style={[tw`bg-${ground}`, { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }]}
        >
          {offline && <OfflineStrip />}
          {first && <Announcement key={first.id} alert={first} others={others.length} onDismiss={dismiss} />}
        </View>
      )}
      <SafeAreaInsetsContext.Provider value={pageInsets}>{children}</SafeAreaInsetsContext.Provider>
      <Snackbar />
    </View>
  );
}
