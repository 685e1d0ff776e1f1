import { useWindowDimensions } from 'react-native';
import { BREAKPOINTS } from '../utils/theme';

/** How many cards fit side by side: one on a phone, two on a tablet, three on a desktop. */
export function useColumns(): 1 | 2 | 3 {
  const { width } = useWindowDimensions();
  return width >= BREAKPOINTS.lg ? 3 : width >= BREAKPOINTS.md ? 2 : 1;
}
