import type { Queries, Tables } from '../db/tables';
import { Upsert } from '../db/upsert';
import { encodeSignals } from '../readings/signalStorage';
import { writeMemory } from './plantMemory';
import type { PlantState } from './plantState';

const SAVE_STATES = new Upsert('plantStates', ['plantSeq'], ['memory', 'signals']);
const SAVE_PAGES = new Upsert('signalPages', ['plantSeq', 'page'], ['data']);
const SAVE_RULE_STATES = new Upsert('ruleStates', ['plantSeq'], ['states']);

/** One small row for each plant, and the rest only where it has changed. */
export async function saveStates(trx: Queries, plants: Iterable<PlantState>): Promise<void> {
  const states: Tables['plantStates'][] = [];
  const changedPages: Tables['signalPages'][] = [];
  const ruleStates: Tables['ruleStates'][] = [];
  for (const plant of plants) {
    const plantSeq = plant.row.seq;
    const pages = encodeSignals(plant.channels);
    states.push({ plantSeq, memory: writeMemory(plant.memory), signals: pages[0] ?? Buffer.of() });
    pages.forEach((data, page) => {
      if (page === 0 || plant.savedPages[page]?.equals(data)) return;
      plant.savedPages[page] = data;
      changedPages.push({ plantSeq, page, data });
    });
    if (plant.areRuleStatesSaved) continue;
    plant.areRuleStatesSaved = true;
    ruleStates.push({ plantSeq, states: JSON.stringify(Object.fromEntries(plant.ruleStates)) });
  }
  await SAVE_STATES.execute(trx, states);
  await SAVE_PAGES.execute(trx, changedPages);
  await SAVE_RULE_STATES.execute(trx, ruleStates);
}
