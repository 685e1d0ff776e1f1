import { MINUTE, Turns } from '@biogas/core';
import { networkOf } from '../addresses';
import type { Clock } from '../clock';
import { ApiError } from '../http/errors';
import { Tally } from './tally';

const WINDOW_MS = 15 * MINUTE;

type Secret = 'password' | 'invite' | 'reset';

const FAILURES_ALLOWED = {
  /** From one address, at one account's password or codes. */
  perPair: 10,
  /** From one address, at any accounts. */
  perAddress: 100,
  /** From everywhere, at one account. Past it, each address has `perPairUnderAttack`. */
  perTarget: 50,
  perPairUnderAttack: 2,
} as const;

/**
 * Slows the guessing of passwords and codes. Only an address's own failures can shut it out,
 * so a stranger elsewhere cannot keep an operator from signing in.
 */
export class Throttle {
  private readonly failures: Tally;
  private readonly turnsByAddress = new Map<string, Turns>();

  constructor(clock: Clock) {
    this.failures = new Tally(clock, WINDOW_MS);
  }

  /** Runs `check`, and counts an ApiError from it as a failure. An address's attempts take turns, so a burst gains nothing. */
  attempt<Result>(ip: string, secret: Secret, email: string, check: () => Promise<Result>): Promise<Result> {
    const address = networkOf(ip);
    const turns = this.turnsByAddress.get(address) ?? new Turns();
    this.turnsByAddress.set(address, turns);
    return turns
      .take(() => this.judge(address, `${secret} ${email}`, check))
      .finally(() => turns.isIdle && this.turnsByAddress.delete(address));
  }

  /** For a secret that has been replaced: guesses at the old one say nothing of the new, wherever they came from. */
  forgive(secret: Secret, email: string): void {
    const target = `${secret} ${email}`;
    this.failures.clearWhere((key) => key === target || key.endsWith(` ${target}`));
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
