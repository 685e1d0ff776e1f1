import { isIPv6 } from 'node:net';
import { MINUTE } from '@biogas/core';
import type { Clock } from '../clock';
import { ApiError } from '../http/errors';
import { Tally } from './tally';

const WINDOW_MS = 15 * MINUTE;

const FAILURES_ALLOWED = {
  /** From one address, at one account's password or codes. */
  perPair: 10,
  /** From one address, at any accounts. */
  perAddress: 100,
  /** From everywhere, at one account. Past it, each address has `perPairUnderAttack`. */
  perTarget: 50,
  perPairUnderAttack: 2,
} as const;

/** One IPv6 subscriber holds a whole /64. */
function networkOf(ip: string): string {
  if (!isIPv6(ip) || ip.includes('.')) return ip;
  const [head = [], tail = []] = ip.split('::').map((half) => half.split(':').filter(Boolean));
  const zeros = Array<string>(8 - head.length - tail.length).fill('0');
  return [...head, ...zeros, ...tail].slice(0, 4).join(':');
}

/**
 * Slows the guessing of passwords and codes. Only an address's own failures can shut it out,
 * so a stranger elsewhere cannot keep an operator from signing in.
 */
export class Throttle {
  private readonly failures: Tally;
  private readonly lastAttempts = new Map<string, Promise<unknown>>();

  constructor(clock: Clock) {
    this.failures = new Tally(clock, WINDOW_MS);
  }

  /** Runs `check`, and counts an ApiError from it as a failure. An address's attempts take turns, so a burst gains nothing. */
  attempt<Result>(
    ip: string,
    secret: 'password' | 'invite' | 'reset',
    email: string,
    check: () => Promise<Result>,
  ): Promise<Result> {
    const address = networkOf(ip);
    const run = (): Promise<Result> => this.judge(address, `${secret} ${email}`, check);
    const result = (this.lastAttempts.get(address) ?? Promise.resolve()).then(run, run);
    const forget = (): unknown => this.lastAttempts.get(address) === result && this.lastAttempts.delete(address);
    this.lastAttempts.set(address, result);
    result.then(forget, forget);
    return result;
  }

  private async judge<Result>(address: string, target: string, check: () => Promise<Result>): Promise<Result> {
    const { failures } = this;
    const { perPair, perAddress, perTarget, perPairUnderAttack } = FAILURES_ALLOWED;
    const pair = `${address} ${target}`;
    failures.refuseAt(failures.count(target) < perTarget ? perPair : perPairUnderAttack, pair);
    failures.refuseAt(perAddress, address);

    try {
      const result = await check();
      failures.clear(pair);
      return result;
    } catch (error) {
      if (error instanceof ApiError) for (const key of [pair, address, target]) failures.add(key);
      throw error;
    }
  }
}
