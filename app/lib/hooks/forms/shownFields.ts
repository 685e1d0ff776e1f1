import { useEffect } from 'react';

const shownByForm = new WeakMap<object, Set<string>>();

/** Tells the form of `control` that this field is on screen to show its own error. */
export function useShownField(control: object, name: string): void {
  useEffect(() => {
    const shown = shownByForm.get(control) ?? new Set();
    shownByForm.set(control, shown.add(name));
    return () => void shown.delete(name);
  }, [control, name]);
}

export function isFieldShown(control: object, name: string): boolean {
  return shownByForm.get(control)?.has(name) ?? false;
}
