import { formatDuration, MINUTE } from '@biogas/core';
import { isSameDay } from 'date-fns/isSameDay';
import { lightFormat } from 'date-fns/lightFormat';

type Instant = number | string;

const MONTHS = ['Jan', 'Feb', 'Mar', 'Apr', 'May', 'Jun', 'Jul', 'Aug', 'Sep', 'Oct', 'Nov', 'Dec'];

/** "14:05", in the device's time zone like every time here. */
export function formatClock(at: Instant): string {
  return lightFormat(at, 'HH:mm');
}

/** "3 Feb" */
export function formatDay(at: Instant): string {
  const date = new Date(at);
  return `${date.getDate()} ${MONTHS[date.getMonth()]}`;
}

/** "3 Feb 2026" */
export function formatDate(at: Instant): string {
  return `${formatDay(at)} ${new Date(at).getFullYear()}`;
}

/** "14:05" today, "3 Feb, 14:05" this year, and with the year before that. */
export function formatMoment(at: Instant, now: number): string {
  if (isSameDay(at, now)) return formatClock(at);
  const thisYear = new Date(at).getFullYear() === new Date(now).getFullYear();
  return `${thisYear ? formatDay(at) : formatDate(at)}, ${formatClock(at)}`;
}

/** "just now" or "6 min ago" */
export function formatAge(at: Instant, now: number): string {
  const age = now - new Date(at).getTime();
  return age < MINUTE ? 'just now' : `${formatDuration(age)} ago`;
}
