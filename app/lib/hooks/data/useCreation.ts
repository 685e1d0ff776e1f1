import type { QueryKey } from '@tanstack/react-query';
import { useState } from 'react';
import { toApiError } from '../../services/apiError';
import { randomUUID } from '../../services/randomId';
import { type Change, useChange } from './resource';

function newAttempt(): { actionId: string; mayExist: boolean } {
  return { actionId: randomUUID(), mayExist: false };
}

/** Adds one thing, however often it is tried: the server answers a repeated `actionId` with what it made. */
export function useCreation<Input, Made extends { id: string }>(
  create: (input: Input, actionId: string) => Promise<Made>,
  update: (id: string, input: NoInfer<Input>) => Promise<unknown>,
  affected: QueryKey[],
): Change<Input, Made> {
  const [attempt, setAttempt] = useState(newAttempt);
  return useChange(async (input: Input) => {
    try {
      const made = await create(input, attempt.actionId);
      // The form may have been changed since the try that made it.
      if (attempt.mayExist) await update(made.id, input);
      setAttempt(newAttempt());
      return made;
    } catch (error) {
      if (toApiError(error).isTemporary) setAttempt({ ...attempt, mayExist: true });
      throw error;
    }
  }, affected);
}
