import type { Member, Role } from './schemas/accounts';
import type { AlertRule } from './schemas/rules';

const ALLOWED_ROLES = {
  view: ['admin', 'operator', 'viewer'],
  /** Acknowledge and resolve alerts, keep personal rules, override equipment, make reports. */
  operate: ['admin', 'operator'],
  /** Change plants, parameters, equipment, plant-wide rules, members and the organisation. */
  administer: ['admin'],
} satisfies Record<string, Role[]>;

export type Permission = keyof typeof ALLOWED_ROLES;

export function can(role: Role, permission: Permission): boolean {
  return (ALLOWED_ROLES[permission] as Role[]).includes(role);
}

/** For a plant of the member's own organisation. Administrators see them all. */
export function seesPlant({ role, plantIds }: Pick<Member, 'role' | 'plantIds'>, plantId: string): boolean {
  return role === 'admin' || plantIds.length === 0 || plantIds.includes(plantId);
}

export function canChangeRule(member: Pick<Member, 'id' | 'role'>, { ownerId }: Pick<AlertRule, 'ownerId'>): boolean {
  if (ownerId === null) return can(member.role, 'administer');
  return ownerId === member.id && can(member.role, 'operate');
}
