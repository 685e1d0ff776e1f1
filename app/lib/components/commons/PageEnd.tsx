import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useFailureHeight } from '../../hooks/useFailureHeight';

/** Ends whatever scrolls. A failure stays in the snackbar until it is closed, so the last button has to clear it. */
export function PageEnd(): ReactElement | null {
  const height = useFailureHeight();
  return height > 0 ? <View style={{ height }} /> : null;
}
