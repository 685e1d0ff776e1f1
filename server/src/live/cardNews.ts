import { MINUTE, type PlantMessage, SECOND, toIso, usableValue } from '@biogas/core';
import type { CardState } from '../monitor/plantState';
import { Pacer } from './pacer';

const PURITY_GAP_MS = 15 * SECOND;
const AGE_GAP_MS = MINUTE;

function isValueNews(message: PlantMessage): boolean {
  return message.type === 'reading' || (message.type === 'changed' && message.topic === 'backlog');
}

/** What followers who do not want a plant's values hear of it: all else, and enough to keep its card true. */
export class CardNews {
  private readonly purity = new Pacer<PlantMessage>(PURITY_GAP_MS);
  private readonly age = new Pacer<PlantMessage>(AGE_GAP_MS);

  constructor(private readonly cardOf: (plantId: string) => CardState | undefined) {}

  /** Given one plant's messages of a commit, those to send now. */
  sift(plantId: string, messages: PlantMessage[], now: number): PlantMessage[] {
    const others = messages.filter((message) => !isValueNews(message));
    const card = others.length < messages.length ? this.cardOf(plantId) : undefined;
    if (card) {
      const lastReadingAt = toIso(card.lastReadingAt);
      const readings = messages.filter((message) => message.type === 'reading');
      const purity = readings.findLast(({ parameterId }) => parameterId === card.purityId);
      if (purity) this.purity.offer(plantId, purity);
      // A usable purity tells the age too.
      if (purity?.ts === lastReadingAt && usableValue(purity) !== null) this.age.drop(plantId);
      else this.age.offer(plantId, { type: 'status', plantId, status: card.status, lastReadingAt });
    }
    if (others.some(({ type }) => type === 'status')) this.age.drop(plantId);
    // An alert must not stand beside a purity from before it.
    return [...this.due(plantId, now, others.length > 0), ...others];
  }

  /** What has been waiting for its turn. */
  due(plantId: string, now: number, purityAtOnce = false): PlantMessage[] {
    return [this.purity.take(plantId, now, purityAtOnce), this.age.take(plantId, now)].filter(
      (one) => one !== undefined,
    );
  }

  forget(plantId: string): void {
    this.purity.forget(plantId);
    this.age.forget(plantId);
  }
}
