import { onTestFinished } from 'vitest';
import { newMember, newOrganisation, newWatchedPlant, ownServer, registerDevice, startPushService } from '../support';

/** A server with a push stand-in, and a plant with the rule "CH4 below 96", whose administrator has a phone. */
export async function pushScene({ rule = {}, env = {}, at = undefined, timeZone = undefined } = {}) {
  const push = await startPushService();
  onTestFinished(() => push.stop());
  const server = await ownServer({ at, env: { PUSH_URL: push.url, ...env } });
  const withPhone = async (member, pushToken = undefined) => {
    const phone = await registerDevice(member, pushToken);
    return { ...member, phone, pushes: () => push.sentTo(phone) };
  };
  const admin = await withPhone(await newOrganisation(server, { timeZone }));
  const { plant, ch4 } = await newWatchedPlant(admin, rule);
  return {
    push,
    server,
    admin,
    plant,
    ch4,
    withPhone,
    join: async (role, options = {}) => withPhone(await newMember(admin, role, options)),
    /** Lets `ms` pass, posts a CH4 value, and waits for what that makes due. */
    async post(value, ms = 0) {
      await server.advance(ms);
      await plant.send({ CH4: value });
      await server.advance();
    },
  };
}

export const CRITICAL = { rule: { severity: 'critical' } };
export const counts = (...members) => members.map((member) => member.pushes().length);
