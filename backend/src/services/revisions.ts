import { hash } from 'node:crypto';
import { ApiError } from '@batente/domain';

/** `editable` is what a record's form can change, so that a count beside it causes no conflict. */
export function revisionOf(editable: unknown): string {
  return hash('sha256', JSON.stringify(editable), 'base64url').slice(0, 16);
}

/** Call it in the transaction that saves, with the record locked. */
export function requireRevision(current: string | undefined, basedOn: string | undefined): void {
  if (basedOn !== undefined && basedOn !== current) throw new ApiError('edit_conflict');
}
