import { addDays } from '../time/calendar.ts';
import type { DocumentFields } from './contract.ts';

/** `rejected` is a state of the file only, since a rejection asks for the document again. */
export const REQUEST_STATES = ['submitted', 'pending', 'accepted', 'expired'] as const;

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
  state: 'submitted' | 'accepted' | 'rejected' | 'replaced';
  expiresOn: string | null;
  comment: string | null;
}

/** What a request's files add up to. It holds until `validThrough`, after which the request is expired. */
export interface RequestStatus {
  state: 'pending' | 'submitted' | 'accepted';
  /** The file under review, or else the accepted one. */
  uploadId: string | null;
  validThrough: string | null;
  comment: string | null;
}

/** `files` are latest first. An accepted file that is still valid stands again if its renewal is rejected. */
export function requestStatusOf(files: SentFile[], today: string): RequestStatus {
  const [latest] = files;
  const accepted = files.find((file) => file.state === 'accepted');
  const valid = accepted && !hasExpired(accepted.expiresOn, today) ? accepted : undefined;
  const current = latest?.state === 'rejected' ? valid : latest;
  const comment = latest?.comment ?? null;

  if (!current) return { state: 'pending', uploadId: null, validThrough: null, comment };
  return {
    state: current === accepted ? 'accepted' : 'submitted',
    uploadId: current.uploadId,
    validThrough: current.expiresOn,
    comment,
  };
}
