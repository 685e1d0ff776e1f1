import { formatDuration, MINUTE } from '@biogas/core';
import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';
import { isSameYear } from 'date-fns/isSameYear';

type Instant = number | string;

/** "14:05", in the device's time zone like every time here. */
export function formatClock(at: Instant): string {
  return format(at, 'HH:mm');
}

/** "3 Feb" */
export function formatDay(at: Instant): string {
  return format(at, 'd MMM');
}

/** "3 Feb 2026" */
export function formatDate(at: Instant): string {
  return format(at, 'd MMM yyyy');
}

/** "14:05" today, "3 Feb, 14:05" this year, and with the year before that. */
export function formatMoment(at: Instant, now: number): string {
  if (isSameDay(at, now)) return formatClock(at);
  return `${isSameYear(at, now) ? formatDay(at) : formatDate(at)}, ${formatClock(at)}`;
}

/** The same with seconds, which tell a trip's cause from its effects. */
export function formatToSecond(at: Instant, now: number): string {
  return `${formatMoment(at, now)}:${format(at, 'ss')}`;
}

/** "just now" or "6 min ago" */
export function formatAge(at: Instant, now: number): string {
  const age = now - new Date(at).getTime();
  return age < MINUTE ? 'just now' : `${formatDuration(age)} ago`;
}
