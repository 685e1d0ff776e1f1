import { useEffect, useRef } from 'react';
import { ApiError, showNotice } from '../data';

/** Passes a failure to `show`, or to the snackbar if the form or dialog that would show it has gone. */
export function useLateFailure(show: (error: Error) => void): (error: Error) => void {
  const isOpen = useRef(false);
  useEffect(() => {
    isOpen.current = true;
    return () => void (isOpen.current = false);
  }, []);
  return (error) => {
    if (isOpen.current) return show(error);
    const { isTemporary = false, fields = {} } = error instanceof ApiError ? error : {};
    const reason = Object.values(fields)[0] ?? error.message;
    showNotice(`Your change ${isTemporary ? 'may not have been' : 'was not'} saved. ${reason}`, 'error');
  };
}
