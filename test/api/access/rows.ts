import type { Member, TestCompany } from '../../support/company.ts';
import type { TestServer } from '../../support/server.ts';

export interface World extends TestCompany {
  server: TestServer;
  /** Whose records the row asks for. The employee and the candidate who ask are their colleagues. */
  owner: Member;
  /** The owner's. */
  team: { id: string };
  supervisor: Member;
}

/** "ok" is any 2xx. */
type Status = number | 'ok';

export interface AccessRow {
  /** Signed out, an employee, a candidate, another company's HR, and last the company's own HR. */
  statuses: [Status, Status, Status, Status, Status];
  /** The supervisor of another team, then of the owner's. By default both get what any employee gets. */
  supervisors?: [Status, Status];
  /** It is not a GET, yet has nothing to put in the audit log. */
  changesNothing?: true;
  /** Its input or its call would spoil the company that the other rows share. */
  ownCompany?: true;
  /** Makes whatever the call needs, and returns its params, query and body. */
  input?(world: World): object | Promise<object>;
}

export type AccessRows = Record<string, AccessRow>;

export const OPEN: AccessRow['statuses'] = ['ok', 'ok', 'ok', 'ok', 'ok'];
/** The caller's own data. */
export const ANY_MEMBER: AccessRow['statuses'] = [401, 'ok', 'ok', 'ok', 'ok'];
export const ANY_STAFF: AccessRow['statuses'] = [401, 'ok', 403, 'ok', 'ok'];
export const ANY_HR: AccessRow['statuses'] = [401, 403, 403, 'ok', 'ok'];
/** One record of the company. */
export const ITS_HR: AccessRow['statuses'] = [401, 403, 403, 404, 'ok'];

export const ANY_SUPERVISOR: AccessRow['supervisors'] = ['ok', 'ok'];
export const ITS_SUPERVISOR: AccessRow['supervisors'] = [403, 'ok'];
