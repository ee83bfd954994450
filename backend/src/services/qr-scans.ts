import type { ErrorCode } from '@batente/domain';
import type { Context } from '../context.ts';

export interface QrScan {
  punchId: string;
  personId: string;
  code: string;
  /** The moment of the scan by the server's clock, in milliseconds. */
  scannedAt: number;
}

export type QrVerdict = { siteId: string } | { error: ErrorCode };

/** Spends the codes of a batch of punches inside the ledger's transaction. Answers in the order asked. */
export async function spendQrCodes(
  context: Context,
  companyId: string,
  scans: QrScan[],
): Promise<QrVerdict[]> {
  void [context, companyId];
  return scans.map(() => ({ error: 'invalid_punch' }));
}
