import { AppState } from 'react-native';

/** Hears of the app coming back from the background, or of it leaving the front. Gives the function that stops listening. */
export function onAppState(change: 'foreground' | 'background', listener: () => void): () => void {
  let last = AppState.currentState;
  // On iOS, Control Centre or a system prompt makes the app "inactive" without its having been away.
  let wasOnlyCovered = false;
  const subscription = AppState.addEventListener('change', (state) => {
    const isReturn = state === 'active' && !wasOnlyCovered;
    wasOnlyCovered = state === 'inactive' && last !== 'background';
    last = state;
    if (change === 'foreground' ? isReturn : state !== 'active') listener();
  });
  return () => subscription.remove();
}
