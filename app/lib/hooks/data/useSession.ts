import { can, type Me, type Permission, type SignUpStatus } from '@biogas/core';
import { accountService, type ResetInput, type SignInInput, type SignUpInput } from '../../services/accountService';
import { parseServerAddress } from '../../services/serverAddress';
import { keys } from '../../stores/cache/queryClient';
import { beginSession, useSessionStore } from '../../stores/session/sessionStore';
import { signOut } from '../../stores/session/signOut';
import { type Change, type Resource, useAction, useResource } from './resource';

type SessionStage = 'starting' | 'signedOut' | 'noOrganisation' | 'ready';

/** The address as typed. A wrong one fails with `fields.server`. */
type AtServer<Input> = Input & { server: string };

/** Which set of screens to show. `starting` waits for storage, never for the network. */
export function useSessionStage(): SessionStage {
  return useSessionStore(({ restored, session }) => {
    if (!restored) return 'starting';
    if (!session) return 'signedOut';
    return session.me.member ? 'ready' : 'noOrganisation';
  });
}

/** Null when signed out. */
export function useMe(): Me | null {
  return useSessionStore(({ session }) => session?.me ?? null);
}

export function useCan(permission: Permission): boolean {
  return useSessionStore(({ session }) => !!session?.me.member && can(session.me.member.role, permission));
}

/** The server in use, or the one for Sign-in to offer. */
export function useServerAddress(): string {
  return useSessionStore(({ server }) => server);
}

/** Who may sign up at a typed address. */
export function useSignUpStatus(server: string): Resource<SignUpStatus> {
  return useResource({
    queryKey: keys.signUpStatus(server),
    queryFn: async ({ signal }) => accountService.signUpStatus(parseServerAddress(server), signal),
    enabled: server.trim() !== '',
    staleTime: 0,
  });
}

export function useSignIn(): Change<AtServer<SignInInput>> {
  return useAction(({ server, ...input }) => beginSession(server, (at) => accountService.signIn(at, input)));
}

export function useSignUp(): Change<AtServer<SignUpInput>> {
  return useAction(({ server, ...input }) => beginSession(server, (at) => accountService.signUp(at, input)));
}

export function useResetPassword(): Change<AtServer<ResetInput>> {
  return useAction(({ server, ...input }) => beginSession(server, (at) => accountService.resetPassword(at, input)));
}

/** Works offline. It discards waiting acknowledgements, so ask first when `useWaitingCount` is above 0. */
export function useSignOut(): Change {
  return useAction(signOut);
}
