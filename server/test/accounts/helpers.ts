import { randomUUID } from 'node:crypto';
import { client } from '../support';

export const PASSWORD = 'a long enough password';
export const newEmail = () => `${randomUUID()}@example.test`;

export const trySignUp = (server, fields = {}) =>
  client(server).try('POST', '/auth/sign-up', { email: newEmail(), name: 'New', password: PASSWORD, ...fields });

export const trySignIn = ({ server, email, password }, headers = {}) =>
  client(server, headers).try('POST', '/auth/sign-in', { email, password });

export const tryReset = ({ server, email }, code, password = PASSWORD) =>
  client(server).try('POST', '/auth/reset', { email, code, password });

/** The same member on another device. */
export async function signInAgain(member) {
  const { token } = (await trySignIn(member)).body;
  return { ...member, ...client(member.server, { authorization: `Bearer ${token}` }), token };
}

export const statusOf = async (member, path = '/me') => (await member.try('GET', path)).status;
export const refusedField = ({ status, body }) => (status === 422 ? Object.keys(body.error.fields)[0] : status);
