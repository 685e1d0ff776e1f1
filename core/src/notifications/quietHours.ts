import type { Member } from '../schemas/accounts';

/** Whether a member wants to hear of a warning at `time`, as HH:mm in the organisation's zone. The start is quiet and the end is not. */
export function takesWarnings(
  { notifyLevel, quietStart, quietEnd }: Pick<Member, 'notifyLevel' | 'quietStart' | 'quietEnd'>,
  time: string,
): boolean {
  if (notifyLevel !== 'all') return false;
  if (quietStart === null || quietEnd === null) return true;
  return quietStart < quietEnd ? time < quietStart || quietEnd <= time : quietEnd <= time && time < quietStart;
}
