import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { pushDevice } from '../../services/pushDevice';
import { type PushState, registerDevice, usePushStore } from '../../stores/alerts/pushStore';
import type { Obstacle } from '../../utils/wakeObstacles';
import { showNotice, useCan, useMe, useSendTestNotification, useUpdateMe } from '../data';
import { noticeOutcome } from '../noticeOutcome';

interface WakeCheck {
  state: PushState;
  /** Why push is unavailable, or why registering failed. */
  reason: string | null;
  obstacles: Obstacle[];
  mend: (obstacle: Obstacle) => void;
  sendTest: () => void;
  isTesting: boolean;
}

function reportTest(isConfirmed: boolean): void {
  if (isConfirmed) showNotice('Test sent. It should arrive in a moment.');
  else showNotice('Test sent, but not confirmed yet. If it does not arrive, try again.', 'info');
}

/** What stands between a critical alert and this phone's speaker, as far as the app can see. */
export function useWakeCheck(): WakeCheck {
  const { state, reason, obstacles: onPhone, wasEnded } = usePushStore();
  const isOffCall = useMe()?.member?.onCall === false;
  const mayAnswer = useCan('operate');
  const test = useSendTestNotification();
  const update = useUpdateMe();
  // Do Not Disturb can be changed from the shade, without leaving the app.
  useFocusEffect(
    useCallback(() => {
      if (usePushStore.getState().state === 'on') void registerDevice();
    }, []),
  );

  const obstacles: Obstacle[] = [...onPhone];
  if (state === 'failed') obstacles.push('unregistered');
  if (state === 'on' && wasEnded) obstacles.push('ended');
  if (state !== 'unavailable' && isOffCall && mayAnswer) obstacles.push('offCall');

  const sendTest = (): void => noticeOutcome(test.mutateAsync().then(reportTest));
  function mend(obstacle: Obstacle): void {
    if (obstacle === 'unregistered') void registerDevice();
    else if (obstacle === 'ended') sendTest();
    else if (obstacle === 'offCall') noticeOutcome(update.mutateAsync({ onCall: true }), 'You are on call');
    else noticeOutcome(pushDevice.openSettings(obstacle));
  }
  return { state, reason, obstacles, mend, sendTest, isTesting: test.isPending };
}
