import * as fc from 'fast-check';
import { acknowledgementStorage } from '../../lib/services/acknowledgementStorage';
import { ApiError } from '../../lib/services/apiError';
import { AcknowledgementQueue } from '../../lib/stores/alerts/acknowledgementQueue';
import { device } from '../support/device';

const never = () => new Promise(() => {});

async function microtasks(count) {
  for (let done = 0; done < count; done++) await undefined;
}

/** A server that applies each `actionId` once, and browser tabs that share one storage and can die at any step. */
function createWorld(fates) {
  const world = { applied: [], denied: new Set(), reported: new Set(), fates };

  async function send({ actionId }) {
    const fate = world.denied.has(actionId) ? 403 : (world.fates.shift() ?? 'ok');
    if (fate === 'unreachable') throw new ApiError(fate);
    if ([401, 429, 503].includes(fate)) throw new ApiError('Not now', fate);
    if ([403, 404].includes(fate) && !world.applied.includes(actionId)) {
      world.denied.add(actionId);
      throw new ApiError('Denied', fate);
    }
    if (!world.applied.includes(actionId)) world.applied.push(actionId);
    if (fate === 'replyLost') throw new ApiError(fate);
    return [];
  }

  world.openTab = () => {
    const tab = { alive: true };
    const mortal = (step) => async (input) => {
      if (!tab.alive) return never();
      const result = await step(input).finally(() => (tab.alive ? undefined : never()));
      return result;
    };
    const report = ({ actionId }) => world.reported.add(actionId);
    tab.queue = new AcknowledgementQueue({
      owner: 'otto',
      storage: Object.fromEntries(Object.entries(acknowledgementStorage).map(([name, step]) => [name, mortal(step)])),
      send: mortal(send),
      onChange: () => {},
      onSent: report,
      onRefused: report,
    });
    return tab;
  };
  return world;
}

const entry = (actionId) => ({
  actionId,
  alertIds: [`alert-${actionId}`],
  title: 'Methane',
  note: actionId,
  tappedAt: null,
});

const steps = fc.array(
  fc.record({
    action: fc.constantFrom('add', 'add', 'addThenDie', 'flush', 'flush', 'kill'),
    tab: fc.nat(1),
    pause: fc.nat(60),
    // Entries must keep their order whichever way their ids sort.
    id: fc.uuid(),
  }),
  { minLength: 5, maxLength: 40 },
);
const fates = fc.array(fc.constantFrom('ok', 'ok', 'replyLost', 'unreachable', 401, 403, 404, 429, 503), {
  size: 'medium',
});

test('through kills, lost replies and refusals, no acknowledgement is lost, repeated or reordered', async () => {
  const property = fc.asyncProperty(steps, fates, async (script, outcomes) => {
    device.storage.clear();
    const world = createWorld([...outcomes]);
    const tabs = [world.openTab(), world.openTab()];
    const confirmed = [];

    for (const [index, { action, tab, pause, id }] of script.entries()) {
      const { queue } = tabs[tab];
      const actionId = `${id}-${index}`;
      if (action === 'flush') void queue.flush();
      if (action === 'add') await queue.add(entry(actionId)).then(() => confirmed.push(actionId));
      if (action === 'addThenDie') void queue.add(entry(actionId)).then(() => confirmed.push(actionId));
      await microtasks(pause);
      if (action === 'kill' || action === 'addThenDie') {
        tabs[tab].alive = false;
        tabs[tab] = world.openTab();
        await microtasks(60);
      }
    }
    tabs.forEach((tab) => (tab.alive = false));
    world.fates = [];
    await world.openTab().queue.flush();

    expect(world.applied.filter((id) => confirmed.includes(id))).toEqual(
      confirmed.filter((id) => !world.denied.has(id)),
    );
    expect(confirmed.filter((id) => !world.reported.has(id))).toEqual([]);
    expect(device.storage.size).toBe(0);
  });
  await fc.assert(property, { seed: 20260203, numRuns: 300 });
});

test('two tabs that add at the same moment keep both entries', async () => {
  const world = createWorld([]);
  await Promise.all([world.openTab().queue.add(entry('a')), world.openTab().queue.add(entry('b'))]);
  await world.openTab().queue.flush();
  expect(world.applied).toEqual(['a', 'b']);
});

test('a damaged entry, or one in a later format, is left alone and holds up no other', async () => {
  const world = createWorld([]);
  const { queue } = world.openTab();
  device.storage.set('biogas.acknowledgement.x', '{"version":1,"own');
  device.storage.set(
    'biogas.acknowledgement.y',
    JSON.stringify({ ...entry('y'), version: 3, owner: 'otto', position: 1 }),
  );
  await queue.add(entry('a'));
  await queue.flush();
  expect(world.applied).toEqual(['a']);
  expect(device.storage.size).toBe(2);
});
