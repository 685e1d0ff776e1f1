import type { Me, Role } from '@biogas/core';

export const PASSWORD = 'correct horse battery';

const ORGANISATION_ID = '00000000-0000-4000-8000-0000000000a0';

function account(digit: number, name: string, role: Role | null): Me {
  const id = `00000000-0000-4000-8000-0000000000a${digit}`;
  const user = { id, name, email: `${role ?? 'newcomer'}@example.test` };
  const preferences = {
    pushToken: null,
    onCall: true,
    alertEmail: null,
    reachable: false,
    notifyLevel: 'all',
    quietStart: null,
    quietEnd: null,
  } as const;
  return {
    user,
    serverSendsMail: false,
    member: role && { ...user, ...preferences, orgId: ORGANISATION_ID, userId: id, role, plantIds: [] },
    organisation: role && {
      id: ORGANISATION_ID,
      name: 'Test Biogas',
      timeZone: 'Europe/Berlin',
      createdAt: '2026-01-01T00:00:00.000Z',
      deletionRequestedAt: null,
    },
  };
}

/** The fixed user list: one account for each role, and one with no organisation. */
export const USERS = {
  admin: account(1, 'Ada Admin', 'admin'),
  operator: account(2, 'Otto Operator', 'operator'),
  viewer: account(3, 'Vera Viewer', 'viewer'),
  newcomer: account(4, 'Nina Newcomer', null),
};

export type UserName = keyof typeof USERS;
