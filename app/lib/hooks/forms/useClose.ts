import { StackActions, useNavigation, useRoute } from '@react-navigation/native';
import { showNotice } from '../data';
import { leaveUnasked } from './useLeaveGuard';

/**
 * Closes this screen once its work is done, and says `notice`. By the end of a slow save the screen may have been
 * left or covered, so going back would close another.
 */
export function useClose(): (notice?: string) => void {
  const navigation = useNavigation();
  const { key } = useRoute();
  return (notice) => {
    if (notice) showNotice(notice);
    const stack = navigation.getState();
    if (!stack?.routes.some((route) => route.key === key)) return;
    leaveUnasked(() => navigation.dispatch({ ...StackActions.pop(), source: key, target: stack.key }));
  };
}
