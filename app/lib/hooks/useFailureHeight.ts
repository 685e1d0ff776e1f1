import { create } from 'zustand';

const useFailureStore = create<{ height: number }>(() => ({ height: 0 }));

/** How tall the failure in the snackbar is, or 0 if there is none. */
export function useFailureHeight(): number {
  return useFailureStore(({ height }) => height);
}

export function setFailureHeight(height: number): void {
  useFailureStore.setState({ height });
}
