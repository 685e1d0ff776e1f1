import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { create } from 'zustand';

const useFooterStore = create<{ footer: { height: number } | null }>(() => ({ footer: null }));

/** How tall the footer of the page on screen is, or null if it has none. */
export function useFooterHeight(): number | null {
  return useFooterStore(({ footer }) => footer?.height ?? null);
}

/** For a page with a footer, so that floating notes stay above it. */
export function useKeepNotesAbove(height: number): void {
  useFocusEffect(
    useCallback(() => {
      const own = { height };
      useFooterStore.setState({ footer: own });
      // The next page may already have given its own.
      return () => useFooterStore.setState(({ footer }) => ({ footer: footer === own ? null : footer }));
    }, [height]),
  );
}
