import { AppState } from 'react-native';

/** Hears of the app coming to the front, or of it leaving. Gives the function that stops listening. */
export function onAppState(change: 'foreground' | 'background', listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', (state) => {
    if ((state === 'active') === (change === 'foreground')) listener();
  });
  return () => subscription.remove();
}
