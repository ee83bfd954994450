import { addDays } from '../time/calendar.ts';
import type { DocumentFields } from './contract.ts';

export const EXPIRY_WARNING_DAYS = 30;

/** The confirmed expiry date, else the validity counted from the issue date, else from the day of sending. */
export function documentExpiry(
  { issuedOn, expiresOn }: DocumentFields,
  validityDays: number | null,
  submittedOn: string,
): string | null {
  return expiresOn ?? (validityDays === null ? null : addDays(issuedOn ?? submittedOn, validityDays));
}

/** A document is still valid on its expiry date. */
export function hasExpired(expiresOn: string | null, today: string): boolean {
  return expiresOn !== null && expiresOn < today;
}

interface SentFile {
  uploadId: string;
  state: 'submitted' | 'accepted' | 'rejected';
  expiresOn: string | null;
  comment: string | null;
}

/** What a request's files add up to. It holds until `validThrough`, after which the request is expired. */
export interface DocumentStanding {
  state: 'pending' | 'submitted' | 'accepted';
  /** The file under review, or else the accepted one. */
  uploadId: string | null;
  validThrough: string | null;
  comment: string | null;
}

/** Null is never. */
const laterOf = (a: string | null, b: string | null): string | null => a && b && (a > b ? a : b);

/** `files` are latest first. An accepted file that is still valid stands until its renewal is accepted. */
export function documentStanding(files: SentFile[], today: string): DocumentStanding {
  const [latest] = files;
  const accepted = files.find((file) => file.state === 'accepted');
  const valid = accepted && !hasExpired(accepted.expiresOn, today) ? accepted : undefined;
  const current = latest?.state === 'rejected' ? valid : latest;
  const comment = latest?.comment ?? null;

  if (!current) return { state: 'pending', uploadId: null, validThrough: null, comment };
  return {
    state: current === accepted ? 'accepted' : 'submitted',
    uploadId: current.uploadId,
    validThrough: laterOf(current.expiresOn, (valid ?? current).expiresOn),
    comment,
  };
}
