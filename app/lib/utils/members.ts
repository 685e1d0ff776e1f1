import type { Member, Role } from '@biogas/core';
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
