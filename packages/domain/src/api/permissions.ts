export const ROLES = ['employee', 'hr', 'candidate'] as const;
export type Role = (typeof ROLES)[number];

export const HR = ['hr'] as const;
export const STAFF = ['employee', 'hr'] as const;

/** Whose records a permission covers. */
export type Reach = 'self' | 'team' | 'company';

/** A supervisor is an employee whom a team names. Whoever is left out is refused. */
type Grants = Partial<Record<Role | 'supervisor', Reach>>;

const HR_ONLY: Grants = { hr: 'company' };
const MANAGERS: Grants = { supervisor: 'team', hr: 'company' };
const OWN_OR_MANAGED: Grants = { employee: 'self', supervisor: 'team', hr: 'company' };
const OWN_OR_HR: Grants = { employee: 'self', supervisor: 'self', hr: 'company' };
const ANY_MEMBER: Grants = { ...OWN_OR_HR, candidate: 'self' };

const GRANTS = {
  'company.read': ANY_MEMBER,
  'documents.own': ANY_MEMBER,
  'profiles.own': ANY_MEMBER,
  'uploads.use': ANY_MEMBER,

  'clock.use': OWN_OR_HR,
  'faces.manage': OWN_OR_HR,
  'justifications.submit': OWN_OR_HR,
  // Receipts and printed timesheets carry the PIS and CPF, which supervisors never see.
  'receipts.read': OWN_OR_HR,
  'timesheets.read': OWN_OR_HR,

  'days.read': OWN_OR_MANAGED,
  'rota.read': OWN_OR_MANAGED,

  'dashboard.read': MANAGERS,
  'justifications.decide': MANAGERS,
  'rota.edit': MANAGERS,
  'tables.export': MANAGERS,
  'teams.read': MANAGERS,

  'audit.read': HR_ONLY,
  'closings.manage': HR_ONLY,
  'company.manage': HR_ONLY,
  'days.correct': HR_ONLY,
  'documents.manage': HR_ONLY,
  'files.manage': HR_ONLY,
  'hiring.manage': HR_ONLY,
  'leaves.manage': HR_ONLY,
  'people.manage': HR_ONLY,
  'punches.review': HR_ONLY,
} satisfies Record<string, Grants>;

export type Permission = keyof typeof GRANTS;

export function isPermission(name: string): name is Permission {
  return Object.hasOwn(GRANTS, name);
}

/** Undefined when the caller does not have the permission. */
export function reachOf(permission: Permission, role: Role, supervises = false): Reach | undefined {
  return GRANTS[permission][role === 'employee' && supervises ? 'supervisor' : role];
}
