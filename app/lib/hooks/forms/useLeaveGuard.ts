import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';

interface LeaveGuard {
  asking: boolean;
  stay: () => void;
  leave: () => void;
}

let isExcused = false;

/** For a screen whose work is done: the navigation that `go` starts is not held back. */
export function leaveUnasked(go: () => void): void {
  isExcused = true;
  try {
    go();
  } finally {
    isExcused = false;
  }
}

/** While `active`, holds back every way off the screen (button, gesture, Android's and the browser's back) for a question. */
export function useLeaveGuard(active: boolean): LeaveGuard {
  const navigation = useNavigation();
  const [held, setHeld] = useState<NavigationAction | null>(null);
  usePreventRemove(active, ({ data }) => (isExcused ? navigation.dispatch(data.action) : setHeld(data.action)));
  return { asking: held !== null, stay: () => setHeld(null), leave: () => held && navigation.dispatch(held) };
}
