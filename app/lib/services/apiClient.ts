import { SECOND } from '@biogas/core';
import { type AxiosRequestConfig, create } from 'axios';
import { z } from 'zod';
import { ApiError, FOREIGN_ANSWER, toApiError } from './apiError';

/** A server, with the token that it issued. The two travel together, so no other server is ever sent the token. */
export interface Access {
  server: string;
  token: string | null;
}

interface Call extends Pick<AxiosRequestConfig, 'data' | 'params' | 'signal'> {
  /** In place of the signed-in session's. */
  access?: Access;
}

type Method = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';

// zod would otherwise try to compile its checks with eval, which the web app's content policy forbids.
z.config({ jitless: true });

export const REQUEST_TIMEOUT_MS = 15 * SECOND;

export const http = create({ timeout: REQUEST_TIMEOUT_MS, headers: { Accept: 'application/json' } });

let session: (Access & { onRefusal: (error: ApiError) => void }) | null = null;

/** Sets whom calls are made as. `onRefusal` hears of each call that fails while that session lasts. */
export function setApiSession(next: typeof session): void {
  session = next;
}

function currentAccess(): Access {
  if (!session) throw new ApiError('Sign in first.', 401);
  return session;
}

export function bearerHeader(token: string | null): Record<string, string> {
  return token === null ? {} : { Authorization: `Bearer ${token}` };
}

/** A route's full address and headers, for downloads that the platform makes itself. */
export function locate(path: string): { url: string; headers: Record<string, string> } {
  const { server, token } = currentAccess();
  return { url: server + path, headers: bearerHeader(token) };
}

async function exchange(method: Method, url: string, call: Call): Promise<{ status: number; data: unknown }> {
  const { access = currentAccess(), ...config } = call;
  try {
    return await http.request({ ...config, method, url, baseURL: access.server, headers: bearerHeader(access.token) });
  } catch (cause) {
    const error = toApiError(cause);
    if (access === session) session.onRefusal(error);
    throw error;
  }
}

/** Makes a call, and checks that the answer is the server's own. */
export async function request<T>(schema: z.ZodType<T>, method: Method, path: string, call: Call = {}): Promise<T> {
  const answer = schema.safeParse((await exchange(method, path, call)).data);
  if (!answer.success) throw new ApiError(FOREIGN_ANSWER);
  return answer.data;
}

/** Makes a call that is answered with no content. */
export async function command(method: Method, path: string, call: Call = {}): Promise<void> {
  const { status } = await exchange(method, path, call);
  if (status !== 204) throw new ApiError(FOREIGN_ANSWER);
}

/** The same, for work that the server may only have begun. Gives whether it is done. */
export async function commandThatMayLag(method: Method, path: string): Promise<boolean> {
  const { status } = await exchange(method, path, {});
  if (status !== 202 && status !== 204) throw new ApiError(FOREIGN_ANSWER);
  return status === 204;
}

/** A path with its ids escaped, since ids also come from links and notifications. */
export function route(parts: TemplateStringsArray, ...ids: string[]): string {
  return parts.reduce((path, part, index) => path + encodeURIComponent(ids[index - 1] ?? '') + part);
}
