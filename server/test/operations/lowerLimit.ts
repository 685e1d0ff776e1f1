import { LIMITS } from '@biogas/core';
import { onTestFinished } from 'vitest';

/** Makes a limit small enough to reach quickly, for the running test. */
export function lowerLimit(name, value) {
  const usual = LIMITS[name];
  LIMITS[name] = value;
  onTestFinished(() => void (LIMITS[name] = usual));
}
