import { dateIn } from '../utils/calendar';
import { useMe, useNow } from './data';

/** The organisation's, which its days, months and quiet hours follow. */
export function useTimeZone(): string {
  return useMe()?.organisation?.timeZone ?? 'UTC';
}

export function useToday(): string {
  return dateIn(useNow(), useTimeZone());
}
