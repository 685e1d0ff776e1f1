import { can, type Me, type Member, type Role } from '@biogas/core';
import { counted } from './words';

export const ROLE_WORDS: Record<Role, { label: string; detail: string }> = {
  admin: { label: 'Administrator', detail: 'Sets up every plant, and manages members.' },
  operator: { label: 'Operator', detail: 'Acknowledges alerts, keeps own rules and makes reports.' },
  viewer: { label: 'Viewer', detail: 'Reads dashboards, history and reports. Changes nothing.' },
};

/** "Operator · 2 plants". A deleted plant stays in the list of ids, and is not counted. */
export function describeAccess(
  { role, plantIds }: Pick<Member, 'role' | 'plantIds'>,
  plants: readonly { id: string; name: string }[],
): string {
  const { label } = ROLE_WORDS[role];
  if (role === 'admin') return label;
  if (plantIds.length === 0) return `${label} · All plants`;
  const [first, ...others] = plants.filter(({ id }) => plantIds.includes(id));
  if (!first) return `${label} · No plants`;
  return `${label} · ${others.length === 0 ? first.name : counted(others.length + 1, 'plant')}`;
}

export function waysToBeReached(serverSendsMail: boolean): string {
  const phone = 'sign in to the phone app and allow its notifications';
  return serverSendsMail ? `${phone}, or add an alert address in Settings` : phone;
}

/** What this member can do for a plant that nobody on call would be woken for. */
export function howToGetCover({ member, serverSendsMail }: Me): string {
  if (!member || !can(member.role, 'operate')) return 'Ask an administrator to put someone with a phone on call.';
  const steps = [!member.onCall && 'go on call in Settings', !member.reachable && waysToBeReached(serverSendsMail)];
  return `To be woken, ${steps.filter(Boolean).join(', then ') || 'stay on call'}.`;
}
