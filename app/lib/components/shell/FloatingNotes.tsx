import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsSoundLocked } from '../../hooks/data';
import { useFooterHeight } from '../../hooks/useFooterHeight';
import { tw } from '../../utils/theme';
import { Snackbar } from './Snackbar';
import { SoundHint } from './SoundHint';

const TAB_BAR_HEIGHT = 84;
const GAP = 8;
const touches = StyleSheet.create({ around: { pointerEvents: 'box-none' } });

/** They float, so that nothing moves under a finger, and stay above the tabs, a page's footer and the keyboard. */
export function FloatingNotes({ signedIn }: { signedIn: boolean }): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const soundLocked = useIsSoundLocked() && signedIn;
  const floor = useFooterHeight() ?? (signedIn ? TAB_BAR_HEIGHT : 0);
  return (
    <KeyboardStickyView
      offset={{ opened: bottom }}
      style={[touches.around, tw`absolute inset-x-4 items-center gap-2`, { bottom: bottom + floor + GAP }]}
    >
      {soundLocked && <SoundHint />}
      <Snackbar />
    </KeyboardStickyView>
  );
}
