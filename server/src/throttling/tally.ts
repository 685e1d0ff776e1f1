import { formatDuration, SECOND } from '@biogas/core';
import type { Clock } from '../clock';
import { ApiError } from '../http/errors';

export const MAX_KEYS = 50_000;

/** Counts events by key. A key's count lapses `windowMs` after its first event, and the oldest make room. */
export class Tally {
  private readonly entries = new Map<string, { count: number; endsAt: number }>();

  constructor(
    private readonly clock: Clock,
    private readonly windowMs: number,
  ) {}

  count(key: string): number {
    const entry = this.entries.get(key);
    if (entry && entry.endsAt <= this.clock.now()) this.entries.delete(key);
    return this.entries.get(key)?.count ?? 0;
  }

  add(key: string): void {
    const count = this.count(key) + 1;
    this.entries.set(key, { count, endsAt: this.entries.get(key)?.endsAt ?? this.clock.now() + this.windowMs });
    if (this.entries.size <= MAX_KEYS) return;
    const [oldest = key] = this.entries.keys();
    this.entries.delete(oldest);
  }

  clear(key: string): void {
    this.entries.delete(key);
  }

  clearWhere(matches: (key: string) => boolean): void {
    for (const key of this.entries.keys()) if (matches(key)) this.clear(key);
  }

  refuseAt(limit: number, key: string, reason = 'Too many attempts'): void {
    if (this.count(key) < limit) return;
    const waitMs = (this.entries.get(key)?.endsAt ?? 0) - this.clock.now();
    throw new ApiError(429, 'too_many_attempts', `${reason}. Try again in ${formatDuration(waitMs)}.`, {
      retryAfterSec: Math.ceil(waitMs / SECOND),
    });
  }
}
